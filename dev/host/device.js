import { dayIn, pinOf } from '@dayround/domain';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { version as appVersion } from '../../app.json';
import { selectCompany, selectStopsOn } from '../../src/selectors';
import { TERRITORIES } from '../sample/company.js';
import { createAlerts } from '../standIns/alerts.js';
import { createClock } from '../standIns/clock.js';
import { fileServices } from '../standIns/fileServices.js';
import { GridMap } from '../standIns/GridMap.js';
import { createLiveServices } from '../standIns/liveServices.js';
import { pickerServices } from '../standIns/pickerServices.js';
import { failIfStaged } from '../standIns/stagedFault.js';
import { createSwitch } from '../standIns/switch.js';

const nextStopOf = (state, nowMs) => {
  const stops = selectStopsOn(state, state.userId, dayIn(nowMs, selectCompany(state).timeZone));
  return (
    pinOf(stops.find(({ visit }) => visit.state !== 'submitted')?.physician) ?? TERRITORIES.south
  );
};

const north =
  (metres, mocked = false) =>
  ({ lat, lng }) => ({ fix: { lat: lat + metres / 111195.08, lng, accuracyM: 12, mocked } });

const browserPosition = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          fix: {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            mocked: false,
          },
        }),
      ({ code }) => resolve({ problem: code === 1 ? 'denied' : 'unavailable' }),
      { timeout: 10000 }
    );
  });

/** What the GPS can be set to read, given the pin of today's next visit. */
export const GPS_MODES = {
  'At the next visit': north(40),
  '500 m from it': north(500),
  'Mock location': north(0, true),
  "This browser's position": browserPosition,
  Denied: () => ({ problem: 'denied' }),
  'No signal': () =>
    new Promise(resolve => {
      setTimeout(resolve, 3000, { problem: 'unavailable' });
    }),
};

/** One browser tab as a phone: the app's `services`, and the `controls` that the panel works. */
export const createBrowserDevice = getState => {
  // Session storage is the tab's own, so two tabs are two phones and a reload is a restart.
  sessionStorage.phoneId ??= crypto.randomUUID();
  const controls = {
    connection: createSwitch(),
    foreground: createSwitch(),
    clock: createClock(),
    alerts: createAlerts(),
    gps: { mode: Object.keys(GPS_MODES)[0] },
  };
  const { connection, foreground, clock, gps } = controls;

  connection.turn(navigator.onLine && sessionStorage.isOffline !== 'true');
  ['online', 'offline'].forEach(event =>
    window.addEventListener(event, () => connection.turn(navigator.onLine))
  );

  const openStorage = name => createAsyncStorage(`${sessionStorage.phoneId}-${name}`);
  const services = {
    appVersion,
    serverUrl: `${window.location.origin}/api`,
    allowsPlainHttp: true,
    httpAdapter: config =>
      connection.isOn() ? axios.getAdapter('xhr')(config) : Promise.reject(new Error('Offline')),
    clock,
    crashReporter: {
      report: (error, area) =>
        (error.name === 'ApiError' ? console.info : console.error)(`Reported (${area}):`, error),
    },
    openStorage,
    secrets: {
      getItem: async key => {
        failIfStaged('failsToRead');
        return sessionStorage.getItem(key);
      },
      setItem: async (key, value) => sessionStorage.setItem(key, value),
    },
    biometrics: {
      isAvailable: async () => true,
      confirm: async () => sessionStorage.refusesBiometrics !== 'true',
    },
    network: connection,
    appState: { isActive: foreground.isOn, subscribe: foreground.subscribe },
    location: { read: async () => GPS_MODES[gps.mode](nextStopOf(getState(), clock.now())) },
    MapView: GridMap,
    openLink: async url => window.open(url, '_blank', 'noopener'),
    ...createLiveServices(controls, openStorage),
    ...fileServices,
    ...pickerServices,
  };
  return { services, controls };
};
