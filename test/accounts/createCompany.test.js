import { startMailSink } from '../../dev/backend/mailSink.js';
import { STORES, startBackend } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { codeIn, visitorAt } from '../support/accounts.js';
import { runCreateCompany } from '../support/createCompanyCommand.js';

const FLAGS = {
  name: 'Lusa Pharma',
  'time-zone': 'Europe/Lisbon',
  'admin-name': 'Ana Sousa',
  'admin-email': 'Ana@Lusa.test',
};

const startEmptyServer = async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL, seed: null });
  const sink = await startMailSink();
  const env = { DATABASE_URL: backend.store.databaseUrl, SMTP_URL: sink.url };
  return { backend, sink, run: flags => runCreateCompany(env, flags) };
};

const failure = words => ({ exitCode: 1, output: expect.stringContaining(words) });

test('the command creates a company and invites its admin, or names what is wrong', async () => {
  const { backend, sink, run } = await startEmptyServer();
  afterTest(sink.close);
  expect(await run(FLAGS)).toEqual({
    exitCode: 0,
    output: 'Created Lusa Pharma, and mailed an invitation to ana@lusa.test.\n',
  });
  const joined = await visitorAt(backend).enterCode('ana@lusa.test', codeIn(sink.messages[0]));
  expect(joined.json().user).toMatchObject({ name: 'Ana Sousa', role: 'admin' });

  const badZone = { ...FLAGS, 'time-zone': 'Lisbon', 'admin-email': 'rui@lusa.test' };
  expect(await Promise.all([FLAGS, badZone, { name: 'Lusa' }].map(run))).toEqual([
    failure('ana@lusa.test already has an account'),
    failure('Time zone must be a name such as Europe/Lisbon'),
    failure('--time-zone is required\nUsage:'),
  ]);
  expect(await backend.store.find('company', {})).toMatchObject([{ timeZone: 'Europe/Lisbon' }]);
});

test('with mail down the company is kept, and its admin gets a code later', async () => {
  const { backend, sink, run } = await startEmptyServer();
  await sink.close();
  expect(await run(FLAGS)).toEqual(failure('the invitation could not be mailed'));

  const visitor = visitorAt(backend);
  const code = await visitor.getCode('ana@lusa.test');
  expect((await visitor.enterCode('ana@lusa.test', code)).statusCode).toBe(200);
});
