import 'react-native-get-random-values';

import { APP_SENTRY_DSN, APP_SERVER_URL } from '@env';
import { AppRegistry, Linking } from 'react-native';

import { name as appName, version as appVersion } from '../app.json';
import { App } from './App';
import { createSession } from './authentication';
import * as device from './device';
import { openWorkspace } from './Workspace';

const services = {
  appVersion,
  serverUrl: APP_SERVER_URL ?? '',
  allowsPlainHttp: __DEV__,
  clock: Date,
  crashReporter: device.startCrashReporter(APP_SENTRY_DSN),
  openStorage: device.openStorage,
  secrets: device.secrets,
  biometrics: device.biometrics,
  network: device.network,
  appState: device.appState,
  location: device.location,
  MapView: device.GoogleMap,
  openLink: url => Linking.openURL(url),
  ...device.liveServices,
  ...device.fileServices,
  ...device.pickerServices,
};

const session = createSession(services, openWorkspace);

const Dayround = () => <App services={services} session={session} />;

AppRegistry.registerComponent(appName, () => Dayround);
