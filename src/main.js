import 'react-native-get-random-values';

import { APP_SENTRY_DSN, APP_SERVER_URL } from '@env';
import { AppRegistry, Linking, Share } from 'react-native';

import { name as appName, version as appVersion } from '../app.json';
import { App } from './App';
import { createSession } from './authentication';
import * as device from './device';
import { syncInBackground } from './sync';
import { openWorkspace } from './Workspace';

const crashReporter = device.startCrashReporter(APP_SENTRY_DSN);

const services = {
  appVersion,
  serverUrl: APP_SERVER_URL ?? '',
  allowsPlainHttp: __DEV__,
  clock: Date,
  crashReporter,
  openStorage: device.openStorage,
  secrets: device.secrets,
  biometrics: device.biometrics,
  network: device.network,
  appState: device.appState,
  location: device.location,
  MapView: device.GoogleMap,
  DayPicker: device.DayPicker,
  alerts: device.startAlerts(crashReporter),
  files: device.files,
  photoFiles: device.photoFiles,
  pickPhotos: device.pickPhotos,
  openLink: url => Linking.openURL(url),
  openSocket: url => new global.WebSocket(url),
  shareText: message => Share.share({ message }),
};

const session = createSession(services, openWorkspace);

device.scheduleBackgroundTask(() => syncInBackground(session), crashReporter);
// Launched in the background on a locked phone, the session may have found its storage shut.
device.appState.subscribe(isActive => isActive && session.start());

const Dayround = () => <App services={services} session={session} />;

AppRegistry.registerComponent(appName, () => Dayround);
