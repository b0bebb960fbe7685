export const newsRoutes = async () => {};
