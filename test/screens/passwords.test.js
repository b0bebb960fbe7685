import { act, screen, waitFor } from '@testing-library/react-native';

import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { NEW_PASSWORD, codeIn } from '../support/accounts.js';
import { startBackend } from '../support/backend.js';
import { createPhone, signedInPhone } from '../support/phone.js';
import { openApp, showApp, tap, type } from '../support/screens.js';

test('a forgotten password is replaced with a mailed code', async () => {
  const backend = await startBackend();
  showApp(createPhone(backend, { isAutomatic: true }));
  await type('E-mail', `${emailOf('rep')} `);
  await tap('Forgot password, or have a code?');
  await tap('Mail me a code');
  expect(await screen.findByText(/^If rep@dayround.test has an account/)).toBeOnTheScreen();

  await type('Code', 'BBBB-BBBB-BBBB');
  await type('New password', NEW_PASSWORD);
  await tap('Save and sign in');
  expect(await screen.findByText(/^This code is wrong, used or expired/)).toBeOnTheScreen();

  await type('Code', codeIn(backend.mailbox[0]));
  await tap('Save and sign in');
  expect(await screen.findByLabelText(/^Sync status/)).toBeOnTheScreen();
});

test('a changed password is the one that unlocks the app offline', async () => {
  const { session } = await openApp(await startBackend(), 'rep');
  await tap(/^Sync status/);
  await tap('Change password');
  await type('Current password', 'not the one');
  await type('New password', NEW_PASSWORD);
  await tap('Save');
  expect(await screen.findByText('That is not your current password')).toBeOnTheScreen();

  await type('Current password', PASSWORD);
  await tap('Save');
  expect(await screen.findByText('Your password was changed')).toBeOnTheScreen();
  await expect(session.unlockWithPassword(PASSWORD)).rejects.toThrow('not right');
  await expect(session.unlockWithPassword(NEW_PASSWORD)).resolves.toBeUndefined();
});

test('an app launched in the background asks for biometrics once, when it comes forward', async () => {
  const biometrics = { isAvailable: async () => true, confirm: jest.fn(async () => false) };
  const phone = await signedInPhone(await startBackend(), 'rep', { biometrics });
  phone.foreground.turn(false);
  await phone.restart();
  showApp(phone);
  await screen.findByLabelText('Unlock with biometrics or passcode');
  expect(biometrics.confirm).not.toHaveBeenCalled();

  for (const isActive of [true, false, true])
    await act(async () => phone.foreground.turn(isActive));
  await waitFor(() => expect(biometrics.confirm).toHaveBeenCalledTimes(1));
});
