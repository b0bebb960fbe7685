import { openPostgresStore } from '@dayround/server';

import { startMailSink } from '../../dev/backend/mailSink.js';
import { TERRITORIES } from '../../dev/sample/company.js';
import { NEW_PASSWORD, codeIn } from '../support/accounts.js';
import { createTestDatabase, middayZone } from '../support/backend.js';
import { expect, serveHost, test } from '../support/browser.js';
import { afterTest } from '../support/cleanup.js';
import { runCreateCompany } from '../support/createCompanyCommand.js';
import { startServerProcess } from '../support/serverProcess.js';

// Where the browser's stand-in GPS is on a day without visits.
const { lat, lng } = TERRITORIES.south;

const PHYSICIANS = `Name,Class,Representative,Latitude,Longitude
Dr Inês Brandão,A,Rui Matos,${lat},${lng}`;

const importFile = async (phone, csv) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await phone.tap('Preview');
  await phone.tap(/^Import \d/);
  await phone.tap('Done');
};

/** The production server on an empty database, with one company made by its command. */
const startCompany = async openHost => {
  const databaseUrl = await createTestDatabase();
  const sink = await startMailSink();
  afterTest(sink.close);
  const [server, command] = await Promise.all([
    startServerProcess({ databaseUrl, smtpUrl: sink.url }),
    runCreateCompany(
      { DATABASE_URL: databaseUrl, SMTP_URL: sink.url },
      {
        name: 'Lusa Pharma',
        'time-zone': middayZone(),
        'admin-name': 'Ana Sousa',
        'admin-email': 'ana@lusa.test',
      }
    ),
  ]);
  expect(command.exitCode).toBe(0);
  const hostUrl = await serveHost(server.url);
  const store = await openPostgresStore(databaseUrl);
  afterTest(store.close);

  const acceptInvitation = async email => {
    const phone = await openHost(hostUrl);
    const invitation = () => sink.messages.find(({ to }) => to === email);
    await expect.poll(invitation).toBeDefined();
    await phone.field('E-mail').fill(email);
    await phone.tap('Forgot password, or have a code?');
    await phone.field('Code').fill(codeIn(invitation()));
    await phone.field('New password').fill(NEW_PASSWORD);
    await phone.tap('Save and sign in');
    await phone.untilSynced();
    return phone;
  };
  return { store, acceptInvitation };
};

test('from an empty database, a representative reports on an imported physician, then hands over', async ({
  openHost,
}) => {
  const { store, acceptInvitation } = await startCompany(openHost);
  const admin = await acceptInvitation('ana@lusa.test');
  await admin.checkAccess();
  await admin.tap('Set up your company');
  await admin.tap(/^Set targets/);
  await expect(admin.text('Targets need a cycle first')).toBeVisible();
  await admin.checkAccess();
  await admin.tap('Add cycle');
  await admin.field('Name').fill('First round');
  await admin.tap('Save');
  await admin.tap('Set targets');
  await expect(admin.text('Targets need a representative first')).toBeVisible();
  await admin.checkAccess();
  await admin.tap('Add user');
  await admin.field('Name').fill('Rui Matos');
  await admin.field('E-mail').fill('Rui@Lusa.test');
  await admin.tap(/^Territory/);
  await admin.tap('New territory');
  await admin.field('Territory name').fill('Porto');
  await admin.checkAccess();
  await admin.tap('Add territory');
  await admin.tap('Save');

  await expect(admin.text('Targets need a product first')).toBeVisible();
  await admin.checkAccess();
  await admin.tap('Add product');
  await admin.field('Name').fill('Lusavix');
  await admin.checkAccess();
  await admin.tap('Save');
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tap(/^Import your physicians/);
  await importFile(admin, PHYSICIANS);
  await expect(admin.text('4 of 5 done')).toBeVisible();
  await admin.checkAccess();

  const rep = await acceptInvitation('rui@lusa.test');
  await rep.tap('Unplanned');
  await rep.tap(/Dr Inês Brandão/);
  await rep.tap('Lusavix', 'checkbox');
  await rep.tap('5', 'radio');
  await rep.tap('Submit');
  await expect(rep.button(/Dr Inês Brandão.*Submitted/)).toBeVisible();
  await rep.untilSynced();
  const [physician] = await store.find('physician', { name: 'Dr Inês Brandão' });
  expect(await store.find('visit', {})).toMatchObject([
    {
      state: 'submitted',
      physicianId: physician.id,
      repId: physician.ownerRepId,
      feedback: [{ rating: 5 }],
    },
  ]);

  await admin.tap(/^Users/);
  await admin.tap(/^Rui Matos/);
  await admin.tap('Hand over');
  await expect(admin.text('Nobody can take over yet')).toBeVisible();
  await admin.checkAccess();
  await admin.tap('Add user');
  await admin.field('Name').fill('Eva Lima');
  await admin.field('E-mail').fill('eva@lusa.test');
  await admin.tap(/^Territory/);
  await admin.tap('New territory');
  await admin.field('Territory name').fill('Braga');
  await admin.tap('Add territory');
  await admin.tap('Save');
  await admin.tap(/^Eva Lima/);
  await admin.tap('Hand over');

  await rep.openTab('Physicians');
  await expect(rep.text('No physicians yet')).toBeVisible();
  const successor = await acceptInvitation('eva@lusa.test');
  await successor.openTab('Physicians');
  await successor.tap(/Dr Inês Brandão/);
  await expect(successor.button(/Rui Matos.*Submitted/)).toBeVisible();
});

test('a territory is handed over, with its history, to a successor', async ({ openPhone }) => {
  const [admin, rep, successor] = await Promise.all(
    ['admin', 'otherrep', 'newrep'].map(account => openPhone(account))
  );
  await Promise.all([rep, successor].map(phone => phone.openTab('Physicians')));
  await expect(successor.text('No physicians yet')).toBeVisible();

  await admin.openTab('Admin');
  await admin.tap(/^Users/);
  await admin.checkAccess();
  await admin.tap(/^Pavel Horák/);
  await admin.checkAccess();
  await admin.tap('Hand over');
  await expect(admin.text('Who takes over?')).toBeVisible();
  await admin.checkAccess();
  await admin.tap(/^Iris Moreau/);
  await admin.checkAccess();
  await admin.tap('Hand over');

  await expect(rep.text('No physicians yet')).toBeVisible();
  await successor
    .button(/^A Dr /)
    .first()
    .click();
  await successor
    .button(/Submitted/)
    .first()
    .click();
  await expect(successor.text(/Pavel Horák/).first()).toBeVisible();

  await admin.tap('Deactivate');
  const question = admin.page.getByRole('dialog');
  await expect(question.getByText(/^Last synced/)).toBeVisible();
  await admin.checkAccess();
  await question.getByRole('button', { name: 'Deactivate' }).click();
  await expect(rep.text('This account has been deactivated')).toBeVisible();
  await rep.tap('Forgot password, or have a code?');
  await rep.checkAccess();
});
