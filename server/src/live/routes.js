export const liveRoutes = async () => {};
