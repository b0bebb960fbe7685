export const importsRoutes = async () => {};
