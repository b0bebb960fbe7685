import { Share } from 'react-native';

import { startAlerts } from './alerts';
import { photoFiles } from './photoFiles';
import { pickPhotos } from './photoPicker';

export { scheduleBackgroundTask } from './backgroundTask';

export const startLiveServices = crashReporter => ({
  openSocket: url => new global.WebSocket(url),
  alerts: startAlerts(crashReporter),
  pickPhotos,
  photoFiles,
  shareText: message => Share.share({ message }),
});
