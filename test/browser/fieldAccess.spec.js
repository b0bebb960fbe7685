import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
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

test('a stalled first sync and a refused change pass the access checks', async ({
  backend,
  openHost,
}) => {
  const phone = await openHost(backend.hostUrl, SMALL_DARK_PHONE);
  const cutSync = () => phone.page.route('**/api/sync*', route => route.abort());
  await cutSync();
  await phone.signIn(emailOf('rep'), PASSWORD);
  await expect(phone.text('The first sync needs a connection')).toBeVisible();
  await phone.checkAccess();
  await phone.page.unrouteAll();

  await phone.openTab('Physicians');
  await phone.tap(/Dr Amal Haddad/);
  await phone.tap('Edit');
  await phone.field('Clinic').fill('New wing');
  await cutSync();
  await phone.tap('Save');
  await backend
    .as('manager')
    .change('physician', sampleId('physician 0'), { ownerRepId: sampleId('rep2') });
  await phone.page.unrouteAll();
  await phone.tap('Sync status: 1 refused');
  await expect(phone.text('You entered: New wing')).toBeVisible();
  await phone.checkAccess();
});
