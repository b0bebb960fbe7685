import { createAlerts } from '../../dev/standIns/alerts.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createPhotoFiles } from '../../dev/standIns/photoFiles.js';
import { socketsOver } from '../../dev/standIns/socket.js';

/** A socket to a server in this process. */
export const injectSocket = async app => {
  await app.ready();
  return app.injectWS('/live', { socket: { remoteAddress: '127.0.0.1' } });
};

/** A test that picks photos or shares hands in its own `pickPhotos` or `shareText`. */
export const createLiveServices = ({ backend, connection }) => ({
  openSocket: socketsOver(connection, () => injectSocket(backend.app)),
  alerts: createAlerts(),
  photoFiles: createPhotoFiles(createMemoryStorage(), uri =>
    Buffer.from(uri.split(',')[1], 'base64')
  ),
});
