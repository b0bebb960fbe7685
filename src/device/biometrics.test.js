import { NativeModules } from 'react-native';

const sensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = sensor;

const { biometrics } = require('./biometrics');

const answer = reply => () =>
  reply instanceof Error ? Promise.reject(reply) : Promise.resolve(reply);

test.each([
  [{ available: true, biometryType: 'FaceID' }, true],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, false],
  [new Error('Error detecting biometrics availability'), false],
])('after %p the device lock is available: %p', async (reply, isAvailable) => {
  sensor.isSensorAvailable.mockImplementation(answer(reply));
  expect(await biometrics.isAvailable()).toBe(isAvailable);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'User cancellation' }, false],
  [new Error('Too many attempts. Try again later.'), false],
])('after %p the owner is confirmed: %p', async (reply, isOwner) => {
  sensor.simplePrompt.mockImplementation(answer(reply));
  expect(await biometrics.confirm('Unlock')).toBe(isOwner);
  expect(sensor.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock', allowDeviceCredentials: true })
  );
});
