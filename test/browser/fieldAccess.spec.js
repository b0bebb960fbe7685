import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { expect, test } from '../support/browser.js';

const SMALL_DARK_PHONE = { viewport: { width: 360, height: 640 }, colorScheme: 'dark' };

test("a representative's remaining screens pass the access checks", async ({
  backend,
  openHost,
}) => {
  const phone = await openHost(backend.hostUrl, SMALL_DARK_PHONE);
  const checkAfter = async (...taps) => {
    for (const name of taps) await phone.button(name).first().click();
    await phone.checkAccess();
  };

  await checkAfter('Sign in');
  await checkAfter('Forgot password, or have a code?');
  await phone.tap('Back to sign-in');
  await phone.signIn(emailOf('rep'), PASSWORD);

  await checkAfter('Unplanned');
  await checkAfter('Close', /^1 Dr/);
  await checkAfter('Not met');
  await checkAfter('Close', 'Check in', 'New entry', 'Save');
  await checkAfter('Back', 'Add an order or request', 'Save');
  await phone.tap('Pharmacy', 'radio');
  await checkAfter('Add a pharmacy');

  await phone.field('Name').fill('Corner Pharmacy');
  await checkAfter('Close');
  await phone.tap('Keep editing');
  await expect(phone.field('Name')).toHaveValue('Corner Pharmacy');
  for (const name of ['Close', 'Discard', 'Back', 'Discard']) await phone.tap(name);

  await phone.tap('Corvanta', 'checkbox');
  await phone.tap('4', 'radio');
  await checkAfter('Submit', /Submitted/);
  await checkAfter('Back', 'Orders');
  await checkAfter(/^Sync status/, 'Change password');

  await phone.page.evaluate(() => sessionStorage.setItem('refusesBiometrics', true));
  await phone.page.reload();
  await checkAfter('Unlock');
  await phone.tap('Sign in as someone else');
  await expect(phone.text('You will need a connection to sign in again.')).toBeVisible();
});
