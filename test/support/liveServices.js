import { socketsOver } from '../../dev/standIns/socket.js';

/** A socket to a server in this process. */
export const injectSocket = async app => {
  await app.ready();
  return app.injectWS('/live', { socket: { remoteAddress: '127.0.0.1' } });
};

export const createLiveServices = ({ backend, connection }) => ({
  openSocket: socketsOver(connection, () => injectSocket(backend.app)),
});
