export const liveServices = {
  openSocket: url => new global.WebSocket(url),
};
