export const createFileServices = () => ({});
