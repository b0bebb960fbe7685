export const messagesRoutes = async () => {};
