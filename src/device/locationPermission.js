import Geolocation from '@react-native-community/geolocation';
import once from 'lodash/once';
import { PermissionsAndroid, Platform } from 'react-native';

const PERMISSION_DENIED = 1;

const askAndroid = async () => {
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([fine, coarse]);
  if (answers[fine] === 'granted') return 'precise';
  return answers[coarse] === 'granted' ? 'approximate' : 'denied';
};

// On iOS the library answers the first request after launch, and never a later one.
const promptIos = once(
  () =>
    new Promise(resolve => {
      Geolocation.requestAuthorization(resolve, resolve);
    })
);

const askIos = async () => {
  await promptIos();
  // A read with no time to succeed is the only way to learn how the permission stands now.
  const { code } = await new Promise(resolve => {
    Geolocation.getCurrentPosition(resolve, resolve, { timeout: 1 });
  });
  return code === PERMISSION_DENIED ? 'denied' : 'precise';
};

/** Prompts if it has to, and resolves to what may be asked for: precise, approximate or denied. */
export const askForLocation = Platform.select({ android: askAndroid, ios: askIos });
