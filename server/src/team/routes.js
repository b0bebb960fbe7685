export const teamRoutes = async () => {};
