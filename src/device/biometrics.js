import ReactNativeBiometrics from 'react-native-biometrics';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

/** The device's own lock: a fingerprint, a face or its passcode. */
export const biometrics = {
  isAvailable: () =>
    sensor.isSensorAvailable().then(
      ({ available }) => available,
      () => false
    ),
  // Cancelling resolves with `success: false`, and a lockout rejects.
  confirm: promptMessage =>
    sensor.simplePrompt({ promptMessage }).then(
      ({ success }) => success,
      () => false
    ),
};
