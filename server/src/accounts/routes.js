export const accountsRoutes = async () => {};
