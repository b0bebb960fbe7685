export const routingRoutes = async () => {};
