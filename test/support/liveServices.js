export const createLiveServices = () => ({});
