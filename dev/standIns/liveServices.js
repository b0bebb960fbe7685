export const liveServices = {};
