import { startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';

test('an untouched phone gets a change at once', async () => {
  const backend = await startBackend();
  const phone = await signedInPhone(backend, 'manager', { isAutomatic: true });
  await new Promise(r => {
    setTimeout(r, 500);
  });
  const { id } = await backend.as('rep').create('physician', physicianFields());
  await new Promise(r => {
    setTimeout(r, 500);
  });
  expect(phone.get('physician', id)).toBeDefined();
});
