import { createPhotoFiles } from './photoFiles.js';
import { pickPhotos } from './photoPicker.js';
import { opened, socketsOver } from './socket.js';

export const createLiveServices = ({ connection, alerts }, openStorage) => ({
  openSocket: socketsOver(connection, url => opened(new WebSocket(url))),
  alerts,
  pickPhotos,
  photoFiles: createPhotoFiles(openStorage('photos'), async uri => (await fetch(uri)).blob()),
  // The share sheet is an entry in the panel's tray.
  shareText: async body => alerts.show({ id: 'shared', title: 'Shared', body, subject: {} }),
});
