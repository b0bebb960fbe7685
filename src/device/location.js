import Geolocation from '@react-native-community/geolocation';
import minBy from 'lodash/minBy';
import { Platform } from 'react-native';

import { askForLocation } from './locationPermission';

const TIMEOUT_MS = 10000;
const SHARPEN_MS = 3000;
const SHARP_M = 100;
const OLDEST_FIX_MS = 30000;
// Its other errors only mean that there is no fix yet.
const SWITCHED_OFF = /FusedLocationProvider\/settings|No location provider/;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Play services also use Wi-Fi, which is all there is inside a hospital.
  locationProvider: 'playServices',
});

// Android sends no stored fix, and its stamps may be satellite time, which the phone's clock can be
// far from. iOS may start with a stored one, and any fix after that is new.
const isFresh = ({ timestamp }, first) =>
  Platform.OS === 'android' ||
  timestamp > first.timestamp ||
  Math.abs(Date.now() - timestamp) <= OLDEST_FIX_MS;

const fixOf = ({ coords, mocked = false }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked,
});

// A watch can be stopped. Play's getCurrentPosition cannot, and crashes when two calls overlap.
const watchForFix = enableHighAccuracy =>
  new Promise(resolve => {
    const fixes = [];
    const timers = [];
    let first;

    const finish = () => {
      timers.forEach(clearTimeout);
      Geolocation.clearWatch(watch);
      resolve(minBy(fixes, 'accuracyM'));
    };
    const onPosition = position => {
      first ??= position;
      if (!isFresh(position, first) || position.coords.accuracy < 0) return;
      fixes.push(fixOf(position));
      if (position.coords.accuracy <= SHARP_M || !enableHighAccuracy) finish();
      else timers.push(setTimeout(finish, SHARPEN_MS));
    };
    const watch = Geolocation.watchPosition(
      onPosition,
      ({ message }) => SWITCHED_OFF.test(message) && finish(),
      { enableHighAccuracy, maximumAge: 0, distanceFilter: 0, interval: 1000 }
    );
    timers.push(setTimeout(finish, TIMEOUT_MS));
  });

const takeReading = async () => {
  // Android rejects when the app has no screen to prompt on.
  const access = await askForLocation().catch(() => 'denied');
  if (access === 'denied') return { problem: 'denied' };
  const fix = await watchForFix(access === 'precise');
  return fix ? { fix } : { problem: 'unavailable' };
};

let reading = null;

/**
 * `read()` resolves to `{ fix: { lat, lng, accuracyM, mocked } }`, or to `{ problem }` with 'denied'
 * or 'unavailable'. It never rejects, and never gives an old fix.
 */
export const location = {
  // Callers share a reading, because the library can give two watches the same id.
  read: () => {
    reading ??= takeReading().finally(() => {
      reading = null;
    });
    return reading;
  },
};
