import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const DAY_MS = 86400000;
const DENIED = { code: 1, message: 'User denied access to location services.' };
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const phone = { answer: null, watch: null, hasAnswered: false };

// The library's JavaScript runs as it is, over this likeness of its native module.
NativeModules.RNCGeolocation = {
  setConfiguration: () => {},
  addListener: () => {},
  removeListeners: () => {},
  startObserving: watch => Object.assign(phone, { watch }),
  stopObserving: () => Object.assign(phone, { watch: null }),
  requestAuthorization: async (onAllowed, onDenied) => {
    if (phone.hasAnswered) return;
    phone.hasAnswered = true;
    if ((await phone.answer) === 'denied') onDenied(DENIED);
    else onAllowed();
  },
  getCurrentPosition: async (_options, _onPosition, onError) =>
    onError((await phone.answer) === 'denied' ? DENIED : { code: 3, message: 'Timed out.' }),
};
jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => ({
  [ACCESS_FINE_LOCATION]: (await phone.answer) === 'precise' ? 'granted' : 'never_ask_again',
  [ACCESS_COARSE_LOCATION]: (await phone.answer) === 'denied' ? 'denied' : 'granted',
}));

const { location } = require('./location');

const pass = ms => jest.advanceTimersByTimeAsync(ms);

const startReading = async (answer = 'precise') => {
  phone.answer = answer;
  const onRead = jest.fn();
  location.read().then(onRead);
  await pass(0);
  return onRead;
};

const send = (event, body) => {
  DeviceEventEmitter.emit(event, body);
  return pass(0);
};
const sendFix = ({ latitude = 30, accuracy = 12, ageMs = 0, mocked = false } = {}) =>
  send('geolocationDidChange', {
    coords: { latitude, longitude: 31, accuracy, altitude: 0, heading: 0, speed: 0 },
    timestamp: Date.now() - ageMs,
    mocked,
  });
const sendError = message => send('geolocationError', { code: 2, message });

const fixWith = parts => ({ fix: { lat: 30, lng: 31, accuracyM: 12, mocked: false, ...parts } });

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  expect(phone.watch).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('a minute spent reading the permission prompt does not cost the fix', async () => {
  const onRead = await startReading(
    new Promise(resolve => {
      setTimeout(resolve, 60000, 'precise');
    })
  );
  await pass(69000);
  await sendFix();
  expect(onRead).toHaveBeenCalledWith(fixWith());
});

test('a refusal is known at once, and a later change of mind is seen', async () => {
  expect(await startReading('denied')).toHaveBeenCalledWith({ problem: 'denied' });
  const onRead = await startReading();
  await sendFix({ mocked: true });
  expect(onRead).toHaveBeenCalledWith(fixWith({ mocked: true }));
});

test('it gives up after ten seconds without a valid fix', async () => {
  const onRead = await startReading();
  await sendFix({ accuracy: -1 });
  await pass(9999);
  expect(onRead).not.toHaveBeenCalled();
  await pass(1);
  expect(onRead).toHaveBeenCalledWith({ problem: 'unavailable' });
});

test('it waits through "no fix yet", for every caller', async () => {
  const callers = [await startReading(), await startReading()];
  await sendError('Location not available (FusedLocationProvider).');
  await sendError('Unable to retrieve location.');
  await sendFix();
  callers.forEach(onRead => expect(onRead).toHaveBeenCalledWith(fixWith()));
});

test('a rough fix gets three seconds to sharpen, and the best one is kept', async () => {
  const onRead = await startReading();
  for (const accuracy of [1400, 180, 600]) {
    expect(onRead).not.toHaveBeenCalled();
    await sendFix({ accuracy });
    await pass(1000);
  }
  expect(onRead).toHaveBeenCalledWith(fixWith({ accuracyM: 180 }));
});

test.each([DAY_MS, -DAY_MS])('a clock that is out by %d ms does not cost the fix', async ageMs => {
  const onRead = await startReading();
  await sendFix({ ageMs });
  await pass(1000);
  await sendFix({ ageMs });
  expect(onRead).toHaveBeenCalledWith(fixWith());
});

if (Platform.OS === 'ios') {
  test('the stored fix from the last clinic is passed over', async () => {
    const onRead = await startReading();
    await sendFix({ latitude: 29, ageMs: 600000 });
    await sendFix();
    expect(onRead).toHaveBeenCalledWith(fixWith());
  });
} else {
  test('approximate permission gives a new, approximate fix', async () => {
    const onRead = await startReading('approximate');
    expect(phone.watch).toMatchObject({ enableHighAccuracy: false, maximumAge: 0 });
    await sendFix({ accuracy: 2000 });
    expect(onRead).toHaveBeenCalledWith(fixWith({ accuracyM: 2000 }));
  });

  test.each([
    'Location not available (FusedLocationProvider/settings).',
    'No location provider available.',
  ])('with location switched off it does not wait: %s', async message => {
    const onRead = await startReading();
    await sendError(message);
    expect(onRead).toHaveBeenCalledWith({ problem: 'unavailable' });
  });
}
