import { newId } from '@dayround/domain';

const ACCOUNT_KEY = 'account';
const DEVICE_ID_KEY = 'deviceId';

/** Opens the encrypted store that holds the last `account`: its server, e-mail and tokens. */
export const openVault = async ({ secrets, openStorage }) => {
  const keep = account => secrets.setItem(ACCOUNT_KEY, JSON.stringify(account));
  const installation = openStorage('installation');

  let deviceId = await installation.getItem(DEVICE_ID_KEY);
  if (!deviceId) {
    // The iOS Keychain outlives an uninstall, and a new installation must not inherit a sign-in.
    await keep({});
    deviceId = newId();
    await installation.setItem(DEVICE_ID_KEY, deviceId);
  }
  return { deviceId, account: JSON.parse((await secrets.getItem(ACCOUNT_KEY)) ?? '{}'), keep };
};
