import { newId, toIso } from '@dayround/domain';

import { runSql } from '../../dev/backend/database.js';
import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { createLog } from '../../server/src/log.js';
import { NEW_PASSWORD } from '../support/accounts.js';
import { physicianFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { post, signInTo, startDatabase, until } from './remote.js';

const WORDS = 'Meet me at noon';
const LATITUDE = 40.123456;

// PostgreSQL quotes the row in the first error's detail, and the text in the second one's message.
const BREAK_TABLES = `
  ALTER TABLE physicians ADD CONSTRAINT never CHECK (lat < 0);
  ALTER TABLE messages ADD CHECK (text::integer > 0)`;

test('the log says who did what and what failed, but holds nothing that they sent', async () => {
  const { databaseUrl } = await startDatabase();
  await runSql(databaseUrl, BREAK_TABLES);
  const server = await startServerProcess({ databaseUrl });
  const email = emailOf('rep');

  const { token, refreshToken, headers } = await signInTo(server, 'rep');
  await post(server, '/auth/refresh', { refreshToken });
  await post(server, '/auth/login', `{"email":"${email}","password":${PASSWORD}}`);
  for (const path of ['/sync?token=', '/nowhere/', '/%zz']) await fetch(server.url + path + token);

  const at = toIso(Date.now());
  const threadId = newId();
  const changes = [
    ['physician', newId(), physicianFields({ lat: LATITUDE })],
    ['thread', threadId, { managerId: sampleId('manager') }],
    ['message', newId(), { threadId, text: WORDS }],
  ].map(([type, recordId, fields]) => ({ id: type, type, recordId, at, fields }));
  await post(server, '/sync', { sentAt: at, changes }, headers);

  await post(server, '/auth/code', { email });
  await until(() => server.mailbox.length);
  const [code] = server.mailbox[0].text.match(/\w{4}-\w{4}-\w{4}/);
  const reset = await post(server, '/auth/code/login', { email, code, password: NEW_PASSWORD });
  expect(reset.status).toBe(200);
  await server.stop();

  const secrets = [PASSWORD, NEW_PASSWORD, token, refreshToken, code, email, WORDS, LATITUDE];
  expect(secrets.filter(secret => server.output().includes(secret))).toEqual([]);
  const lines = server.output().trim().split('\n').map(JSON.parse);
  expect(lines.filter(({ err }) => err)).toMatchObject([
    { err: { code: '23514', table: 'physicians', constraint: 'never' } },
    { err: { code: '22P02' } },
  ]);
  expect(lines.findLast(({ req }) => req?.route === '/sync')).toMatchObject({
    req: { method: 'POST', userId: sampleId('rep') },
    status: 200,
  });
});

test("an error's own words stay out, however it is logged", () => {
  const lines = [];
  const log = createLog({ write: line => lines.push(line) });
  const err = new SyntaxError(`Unexpected "${WORDS}\n    at ${WORDS}"`);

  log.error(err);
  log.error({ err });
  log.child({}).error({ err }, err.message);

  expect(lines.map(line => JSON.parse(line).err.name)).toEqual(Array(3).fill('SyntaxError'));
  expect(lines.join()).not.toContain(WORDS);
});
