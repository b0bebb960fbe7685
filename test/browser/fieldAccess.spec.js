import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { expect, test } from '../support/browser.js';

const SMALL_DARK_PHONE = { viewport: { width: 360, height: 640 }, colorScheme: 'dark' };

/** Returns a function that taps buttons, each in the topmost sheet that has it, and checks access. */
const checkerOf =
  phone =>
  async (...taps) => {
    for (const name of taps) await phone.button(name).last().click();
    await phone.checkAccess();
  };

test("a visit's screens and sheets pass the access and keyboard checks", async ({
  backend,
  openPhone,
}) => {
  await backend
    .as('admin')
    .push([...'ABCDEF'].map(name => ({ type: 'product', fields: { name, line: 'Other' } })));
  const phone = await openPhone('rep', SMALL_DARK_PHONE);
  const checkAfter = checkerOf(phone);

  await checkAfter('Unplanned');
  await checkAfter('Close', /^1 Dr/);
  await checkAfter('Not met');
  await checkAfter('Close', 'Check in', 'More…');
  await checkAfter('Close', 'New entry', 'Save');
  await phone.checkKeyboard('Category prescriptions', 'Save');
  await checkAfter(/^Cycle:/);

  await checkAfter('Close', 'Back', 'Add an order or request', 'Save');
  await phone.checkKeyboard('Note', 'Save');
  await phone.tap('Request', 'radio');
  await phone.tap('Pharmacy', 'radio');
  await checkAfter(/^Pharmacy:/);
  await checkAfter(/^Harbour Pharmacy/, 'Edit pharmacy');
  await phone.checkKeyboard('Phone', 'Save');
  await checkAfter('Delete');
  await checkAfter('Cancel', 'Close', 'Add a pharmacy', 'Add pharmacy');
  await checkAfter('Close', 'Back');
  await phone.tap('Discard');

  await phone.tap('Corvanta', 'checkbox');
  await phone.tap('4', 'radio');
  await phone.checkKeyboard('Note for your manager', 'Submit');
  await checkAfter('Submit', /Submitted/);
  await checkAfter('Back', 'Orders');
  await checkAfter(/Open$/);
});

test("the physicians' sheets and a refused change pass the access and keyboard checks", async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone('rep', SMALL_DARK_PHONE);
  const checkAfter = checkerOf(phone);
  await phone.openTab('Physicians');
  await phone.field('Name, clinic or specialty').fill('amal haddad');
  await checkAfter('Class: Any');
  await checkAfter('Class B');
  await phone.tap('Show all');

  await phone.page.route('**/api/physicians/**', route => route.abort());
  await checkAfter(/Dr Amal Haddad/, 'Show older history', 'Archive');
  await expect(phone.text('This history is kept on the server.')).toBeVisible();
  await checkAfter('Cancel');
  await checkAfter(/ of \d+ \d+%$/);
  await checkAfter('Delete the entry');
  await checkAfter('Cancel', 'Back', 'Edit');
  await phone.checkKeyboard('Phone', 'Save');
  await phone.field('Clinic').fill('New wing');
  await phone.page.route('**/api/sync*', route => route.abort());
  await phone.tap('Save');

  await backend
    .as('manager')
    .change('physician', sampleId('physician 0'), { ownerRepId: sampleId('rep2') });
  await phone.page.unrouteAll();
  await expect(phone.text('This is no longer on your phone')).toBeVisible();
  await phone.checkAccess();
  await checkAfter('Sync status: 1 refused');
  await expect(phone.text('You entered: New wing')).toBeVisible();
  await checkAfter('Discard');
  await checkAfter('Cancel', 'Sign out');
  await checkAfter('Cancel', 'Change password', 'Save');
  await phone.checkKeyboard('New password', 'Save');
});

test('the screens before the app pass the access and keyboard checks', async ({
  backend,
  openHost,
}) => {
  const phone = await openHost(backend.hostUrl, SMALL_DARK_PHONE);
  const checkAfter = checkerOf(phone);
  const restartWith = async setting => {
    await phone.page.evaluate(key => sessionStorage.setItem(key, true), setting);
    await phone.page.reload();
  };

  await checkAfter('Sign in');
  await phone.checkKeyboard('Password', 'Sign in');
  await checkAfter('Forgot password, or have a code?');
  await phone.checkKeyboard('New password', 'Save and sign in');
  await phone.tap('Back to sign-in');

  await phone.page.route('**/api/sync*', () => {});
  await phone.signIn(emailOf('rep'), PASSWORD);
  await expect(phone.text('0 records received')).toBeVisible();
  await phone.checkAccess();

  await phone.page.route('**/api/sync*', route => route.abort());
  await restartWith('refusesBiometrics');
  await checkAfter('Unlock');
  await phone.checkKeyboard('Password', 'Unlock');
  await checkAfter('Sign in as someone else');

  await restartWith('failsToRead');
  await expect(phone.text('Your records could not be opened')).toBeVisible();
  await phone.checkAccess();
  await phone.page.evaluate(() => sessionStorage.removeItem('failsToRead'));
  await phone.tap('Try again');
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Unlock');
  await expect(phone.text('The first sync needs a connection')).toBeVisible();
  await phone.checkAccess();
});

test("an order's decisions and a crashed page pass the access checks", async ({ openPhone }) => {
  const phone = await openPhone('manager', SMALL_DARK_PHONE);
  const checkAfter = checkerOf(phone);
  await checkAfter(/^Orders & requests/, /Open$/, 'Reject', 'Reject');
  await phone.checkKeyboard('Reason', 'Reject');
  await checkAfter('Close', 'Approve with a note');
  await checkAfter('Approve', 'Mark delivered');
  for (const name of ['Close', 'Back', 'Back']) await phone.tap(name);

  await phone.openTab('Physicians');
  await phone.page.evaluate(() => sessionStorage.setItem('crashesMap', true));
  await phone.tap(/Dr Amal Haddad/);
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.button('Back')).toBeVisible();
  await phone.checkAccess();

  await phone.page.evaluate(() => sessionStorage.removeItem('crashesMap'));
  await phone.tap('Try again');
  await expect(phone.text('Visit history')).toBeVisible();
  await checkAfter('Edit', /^Representative:/);
});
