import Geolocation from '@react-native-community/geolocation';

const TIMEOUT_MS = 10000;
const OLDEST_FIX_MS = 30000;
const PERMISSION_DENIED = 1;

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Play services also use Wi-Fi, which is all there is inside a hospital.
  locationProvider: 'playServices',
});

/**
 * `read()` resolves to `{ fix: { lat, lng, accuracyM, mocked } }`, or to `{ problem }` with 'denied'
 * or 'unavailable'. It never rejects, and never gives an old fix.
 */
export const location = {
  read: () =>
    new Promise(resolve => {
      const askedAt = Date.now();
      // The Play provider ignores the library's timeout.
      const timer = setTimeout(() => resolve({ problem: 'unavailable' }), TIMEOUT_MS);
      const finish = reading => {
        clearTimeout(timer);
        resolve(reading);
      };
      Geolocation.getCurrentPosition(
        ({ coords, timestamp, mocked = false }) => {
          const fix = {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            mocked,
          };
          const isUsable = askedAt - timestamp <= OLDEST_FIX_MS && coords.accuracy >= 0;
          finish(isUsable ? { fix } : { problem: 'unavailable' });
        },
        ({ code }) => finish({ problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, maximumAge: 0, timeout: TIMEOUT_MS }
      );
    }),
};
