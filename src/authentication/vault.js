import { derivedId, newId, normaliseEmail } from '@dayround/domain';

const ACCOUNT_KEY = 'account';
const DEVICE_ID_KEY = 'deviceId';

const userKeyOf = ({ serverUrl, email }) => derivedId(serverUrl, normaliseEmail(email));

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
  return {
    deviceId,
    account: JSON.parse((await secrets.getItem(ACCOUNT_KEY)) ?? '{}'),
    keep,
    // A refused sign-in names no user, so the phone notes whose store goes with each address.
    noteUser: account => installation.setItem(userKeyOf(account), account.userId),
    userIdOf: account => installation.getItem(userKeyOf(account)),
  };
};
