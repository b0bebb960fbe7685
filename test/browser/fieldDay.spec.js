import { MINUTE_MS, PIN_NEEDED } from '@dayround/domain';
import axios from 'axios';

import { PASSWORD, cyclesAround, emailOf, sampleId } from '../../dev/sample/company.js';
import { expect, serveHost, test } from '../support/browser.js';
import { startServerProcess } from '../support/serverProcess.js';

test('check 1: a first physician, added by GPS, is in the list and on the map', async ({
  openPhone,
}) => {
  const phone = await openPhone('newrep', { viewport: { width: 360, height: 640 } });
  await phone.checkAccess();
  await phone.openTab('Physicians');
  await expect(phone.text('No physicians yet — add your first')).toBeVisible();

  await phone.tap('Add physician');
  await phone.tap('Save');
  await expect(phone.text('Name is required')).toBeInViewport();
  await phone.field('Name').fill('Dr Zoë Quintero');
  await phone.field('Specialty').fill('Cardiology');
  await phone.tap('A', 'radio');
  await phone.tap('Save');
  await expect(phone.text(PIN_NEEDED)).toBeInViewport();
  await phone.tap('Use my location');
  await phone.checkAccess();
  await phone.tap('Save');

  await expect(phone.button(/Dr Zoë Quintero/)).toBeVisible();
  await phone.checkAccess();
  await phone.tap('Show the map');
  await expect(phone.page.getByRole('img', { name: 'Dr Zoë Quintero' })).toBeVisible();
  await phone.checkAccess();
});

test('check 3: a report made offline in four taps reaches PostgreSQL by itself', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone('rep');
  await phone.checkAccess();
  await phone.setOffline(true);

  await phone.tap('Check in');
  await phone.tap('Corvanta', 'checkbox');
  await phone.tap('4', 'radio');
  await phone.checkAccess();
  // Offline, the panel reaches only the phone's clock.
  backend.clock.advance(5 * MINUTE_MS);
  await phone.letFiveMinutesPass();
  await expect(phone.text(/5\smin ago/)).toBeVisible();
  await phone.tap('Submit');

  const row = phone.button(/Submitted$/);
  await expect(row.getByRole('img', { name: 'Unsynced' })).toBeVisible();
  await expect(phone.button('Sync status: Offline · 1 unsynced')).toBeVisible();

  await phone.setOffline(false);
  await expect(row.getByRole('img', { name: 'Unsynced' })).toBeHidden({ timeout: 30000 });
  const stored = await backend.store.find('visit', {
    repId: sampleId('rep'),
    day: backend.today(),
    state: 'submitted',
  });
  expect(stored).toMatchObject([
    { flag: 'none', durationMin: 5, feedback: [{ productId: sampleId('corvanta'), rating: 4 }] },
  ]);
});

test('check 5: submitting without products names what is missing', async ({ openPhone }) => {
  const phone = await openPhone('rep', { viewport: { width: 360, height: 640 } });
  await phone.tap('Check in');
  await phone.tap('Submit');
  await expect(phone.text('Add at least one product you detailed')).toBeInViewport();

  await phone.tap('Corvanta', 'checkbox');
  await phone.tap('4', 'radio');
  await phone.tap('Lipexa', 'checkbox');
  await phone.tap('Submit');
  await expect(phone.text('Add a feedback rating for Lipexa')).toBeInViewport();
});

test('check 11: deleting a physician who has a submitted visit archives them', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone('rep');
  await phone.openTab('Physicians');
  await phone.tap(/Dr Amal Haddad/);
  await phone.checkAccess();
  await phone.tap('Delete');
  await phone.checkAccess();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(phone.text('Dr Amal Haddad has history, so was archived instead')).toBeVisible();
  await phone.checkAccess();
  await phone.untilSynced();
  expect(await backend.store.find('physician', { name: 'Dr Amal Haddad' })).toMatchObject([
    { archived: true },
  ]);
});

test('a half-written report is still there after a restart', async ({ openPhone }) => {
  const phone = await openPhone('rep');
  await phone.page.route('**/api/sync*', route => route.abort());
  await phone.tap('Check in');
  await phone.field('Next steps').fill('Bring the study');
  await phone.tap(/^Sync status/);
  await phone.checkAccess();

  await phone.page.reload();
  await phone.tap('Continue report');
  await expect(phone.field('Next steps')).toHaveValue('Bring the study');
});

test("dates and numbers are shown and typed as in the phone's locale", async ({ openPhone }) => {
  const phone = await openPhone('rep', { locale: 'de-DE' });
  await expect(phone.text(/^\w\w\., \d+\. \S+ · 0 of \d+ done$/)).toBeVisible();
  await expect(phone.text(/about \d+,\d\skm/)).toBeVisible();

  await phone.tap('Check in');
  await phone.tap('New entry');
  await phone.tap('Corvanta', 'checkbox');
  await phone.field('Own prescriptions').fill('300');
  await phone.field('Category prescriptions').fill('1.200');
  await phone.tap('Save');
  await expect(phone.button(/300 of 1\.200.*25\s%/)).toBeVisible();
});

test('days survive two round trips between a server in Cairo and a phone in Los Angeles', async ({
  backend,
  openHost,
}) => {
  const { url } = await startServerProcess({
    databaseUrl: backend.store.databaseUrl,
    settings: { TZ: 'Africa/Cairo' },
  });
  const phone = await openHost(await serveHost(url), { timezoneId: 'America/Los_Angeles' });
  const { start, end } = cyclesAround(backend.today()).thisCycle;
  const inWords = day =>
    new Date(day).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });
  await phone.signIn(emailOf('rep'), PASSWORD);

  await phone.tap(/^1 Dr/);
  await expect(
    phone.text(new RegExp(`Planned for \\w+ ${inWords(backend.today())}`))
  ).toBeVisible();
  await phone.tap('Check in');
  await phone.untilSynced();
  await phone.tap('Corvanta', 'checkbox');
  await phone.tap('4', 'radio');
  await phone.tap('Submit');
  await expect
    .poll(() =>
      backend.store.find('visit', {
        repId: sampleId('rep'),
        day: backend.today(),
        state: 'submitted',
      })
    )
    .toMatchObject([{ plannedDate: backend.today(), planId: expect.any(String) }]);

  const api = axios.create({ baseURL: url, proxy: false });
  const { token } = (await api.post('/auth/login', { email: emailOf('admin'), password: PASSWORD }))
    .data;
  for (const name of ['Renamed', 'Renamed again']) {
    const change = {
      id: name,
      type: 'cycle',
      recordId: sampleId('thisCycle'),
      at: new Date(),
      fields: { name },
    };
    const { data } = await api.post(
      '/sync',
      { sentAt: new Date(), changes: [change] },
      { headers: { authorization: `Bearer ${token}` } }
    );
    expect(data.results[0].record).toMatchObject({ name, start, end });
  }
});
