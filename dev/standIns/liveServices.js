import { opened, socketsOver } from './socket.js';

export const createLiveServices = ({ connection }) => ({
  openSocket: socketsOver(connection, url => opened(new WebSocket(url))),
});
