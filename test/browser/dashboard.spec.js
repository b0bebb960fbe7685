import { expect, test } from '../support/browser.js';
import { northOfClinic, physicianFields, submittedVisitFields } from '../support/records.js';

test('check 6: valid visits to two of four active physicians show 50% coverage', async ({
  openPhone,
  backend,
}) => {
  const rep = backend.as('newrep');
  const add = fields => rep.create('physician', physicianFields(fields));
  const visit = (physician, fields) => rep.create('visit', submittedVisitFields(physician, fields));
  await visit(await add({ name: 'Dr Amal Haddad' }));
  await visit(await add({ name: 'Dr Hana Novak' }));
  await visit(await add({ name: 'Dr Jonas Weber' }), { checkInLat: northOfClinic(500).lat });
  await add({ name: 'Dr Luca Bianchi', clinic: 'Harbour Practice' });
  await add({ name: 'Dr Mei Tanaka', archived: true });

  const phone = await openPhone('newrep');
  await phone.openTab('Dashboard');
  await expect(phone.button(/^Coverage/)).toContainText('50%');
  await phone.checkAccess();

  await phone.tap('Coverage: 50%, 2 of 4 active physicians');
  await phone.tap('Left out 3', 'radio');
  await expect(phone.button(/Dr Jonas Weber/)).toContainText('Awaiting review');
  await expect(phone.button(/Dr Mei Tanaka/)).toContainText('Archived');
  await phone.checkAccess();
  await phone.tap(/Dr Luca Bianchi Not visited/);
  await expect(phone.text(/Harbour Practice/)).toBeVisible();
});

test("a manager traces an ended cycle's missed visits", async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await phone.openTab('Dashboard');
  await phone.tap('Cycle: Cycle 12');
  await phone.tap(/^Cycle 11/);
  await expect(phone.text(/^From the server/)).toBeVisible();
  await expect(phone.text('who are in this team today')).toBeVisible();
  await phone.checkAccess();

  await phone.tap('Read the comments');
  await expect(phone.text(/^the average of/)).toBeVisible();
  await phone.checkAccess();
  await phone.tap('Back');

  await phone.tap(/^Missed: [1-9]/);
  await phone
    .button(/Lena Fischer Missed/)
    .first()
    .click();
  await expect(phone.page.getByRole('heading', { name: 'Visit', exact: true })).toBeVisible();
});
