import { DAY_MS, newId, toIso } from '@dayround/domain';

import { runSql } from '../../dev/backend/database.js';
import { emailOf } from '../../dev/sample/company.js';
import { createTestDatabase } from '../support/backend.js';
import { physicianFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { post, signInTo, startDatabase, until } from './remote.js';

const WAITING_FOR_A_LOCK =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

test('processes that start together on an empty database all come up, with no account', async () => {
  const databaseUrl = await createTestDatabase();
  const servers = await Promise.all([1, 2].map(() => startServerProcess({ databaseUrl })));

  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
  expect((await runSql(databaseUrl, 'SELECT FROM users')).rowCount).toBe(0);
});

test('with only a database, it warns that it cannot mail, prunes, and serves', async () => {
  const { backend, databaseUrl } = await startDatabase();
  backend.clock.advance(-DAY_MS);
  await backend.as('rep').pull();
  const settings = { SMTP_URL: undefined, MAIL_FROM: undefined, LOG_LEVEL: 'warn' };
  const server = await startServerProcess({ databaseUrl, settings });

  await until(async () => !(await backend.store.find('token', { kind: 'access' })).length);
  expect((await post(server, '/auth/code', { email: emailOf('rep') })).status).toBe(202);
  await until(() => server.output().includes('NO_SMTP_URL'));
  expect(await server.stop()).toBe(0);
  expect(server.output()).toContain('SMTP_URL is not set');
  expect(server.output()).not.toContain('Answered');
});

test('missing and malformed settings are all named, and their values are not', async () => {
  const settings = { SMTP_URL: 'mail://crm:hunter2@localhost', MAIL_FROM: undefined, PORT: 'web' };
  const { message } = await startServerProcess({ settings }).catch(error => error);

  expect(message).toContain('ended with code 1');
  expect(message.match(/\w+ is not \w+/g).sort()).toEqual([
    'DATABASE_URL is not set',
    'MAIL_FROM is not set',
    'PORT is not valid',
    'SMTP_URL is not valid',
  ]);
  expect(message).not.toContain('hunter2');
});

test('a server that is told to stop first finishes the push under way', async () => {
  const { backend, databaseUrl } = await startDatabase();
  const server = await startServerProcess({ databaseUrl });
  const { headers } = await signInTo(server, 'rep');
  const at = toIso(Date.now());
  const change = { id: 'a', type: 'physician', recordId: newId(), at, fields: physicianFields() };

  const [clock] = await backend.store.find('clock', {});
  const { pushing, stopping } = await backend.store.withLock('clock', clock, async () => {
    const reply = post(server, '/sync', { sentAt: at, changes: [change] }, headers);
    await until(async () => (await runSql(databaseUrl, WAITING_FOR_A_LOCK)).rowCount);
    const exit = server.stop();
    await until(() => fetch(`${server.url}/health`).then(() => false, Boolean));
    return { pushing: reply, stopping: exit };
  });

  expect((await (await pushing).json()).results).toMatchObject([{ status: 200 }]);
  expect(await stopping).toBe(0);
  expect(await backend.store.find('physician', {})).toHaveLength(1);
});
