import { act, screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/backend/link.js';
import { PASSWORD, sampleId } from '../../dev/sample/company.js';
import { RecordActions } from '../../src/actions';
import { startBackend } from '../support/backend.js';
import { createPhone, signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';
import { openApp, showApp, tap, type } from '../support/screens.js';
import { expectText } from '../support/screenSteps.js';

test('sign-in explains a wrong password, no server and a stalled first sync, then opens Today', async () => {
  const phone = createPhone(await startBackend(), { isAutomatic: true });
  showApp(phone);
  await type('E-mail', ' Rep@Dayround.test ');
  await type('Password', 'not it');
  await tap('Sign in');
  await expectText('The e-mail or password is not right.');

  await type('Password', PASSWORD);
  phone.link.next('POST /auth/login', FAULTS.fail());
  await tap('Sign in');
  await expectText(/^The server cannot be reached/);

  phone.link.next('GET /sync', FAULTS.fail());
  await tap('Sign in');
  await expectText(/^The first sync needs a connection/);
  await expectText('No visits planned for today');
});

test.each([
  ['biometrics', { isAvailable: async () => true, confirm: async () => true }, async () => {}],
  [
    'the password, where the device has no lock',
    { isAvailable: async () => false },
    async () => {
      await type('Password', 'not it');
      await tap('Unlock');
      await expectText('That password is not right.');
      expect(screen.queryByText('No visits planned for today')).toBeNull();
      await type('Password', PASSWORD);
      await tap('Unlock');
    },
  ],
])('offline re-entry works with %s', async (_, biometrics, unlock) => {
  const phone = await signedInPhone(await startBackend(), 'rep', { biometrics });
  phone.connection.turn(false);
  await phone.restart();
  showApp(phone);
  await unlock();
  await expectText('No visits planned for today');
});

test('a refused change stays, with its reason and its text, until it is discarded', async () => {
  const backend = await startBackend();
  const { id } = await backend.as('rep').create('physician', physicianFields());
  const phone = await openApp(backend, 'rep', { isAutomatic: false });
  await act(async () =>
    phone.dispatch(RecordActions.update('physician', id, { clinic: 'New wing' }))
  );
  await backend.as('manager').change('physician', id, { ownerRepId: sampleId('rep2') });

  await tap('Sync status: 1 unsynced');
  await expectText('Waiting to be sent');
  await tap('Sync now');
  await expectText('This record is not in your territory or team.');
  await expectText('Dr Amal Haddad');
  await expectText('You entered: New wing');

  await tap('Discard');
  await tap('Discard it');
  await expectText('Everything is synced');
});
