export const figuresRoutes = async () => {};
