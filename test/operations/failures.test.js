import { setTimeout as sleep } from 'node:timers/promises';

import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { runSql, urlOfDatabase } from '../../dev/backend/database.js';
import { RecordActions } from '../../src/actions';
import { selectOutbox } from '../../src/selectors';
import { afterTest } from '../support/cleanup.js';
import { CLINIC, submittedVisitFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { addPhysician, nameOf, phoneOn, samePortAs, startDatabase, until } from './remote.js';

const WRITERS = 16;

/** Reports a visit and syncs, over and over. It reads every other writer's visits too. */
const keepReporting = (phone, name) => {
  const physician = { id: addPhysician(phone, name), ...CLINIC };
  const writer = { phone, visitIds: [], failures: [], syncs: 0 };
  let isWorking = true;
  const work = (async () => {
    while (isWorking) {
      const report = RecordActions.create('visit', submittedVisitFields(physician));
      if (phone.select(selectOutbox).length < 3) writer.visitIds.push(phone.dispatch(report));
      const failure = await phone.sync();
      if (failure) writer.failures.push(await sleep(100, failure.code));
      else writer.syncs += 1;
    }
  })();
  writer.stop = () => {
    isWorking = false;
    return work;
  };
  afterTest(writer.stop);
  return writer;
};

const untilAllSyncAgain = writers => {
  const before = map(writers, 'syncs');
  return until(() => writers.every(({ syncs }, index) => syncs > before[index]));
};

test('no report is lost or missed when a server is killed and the database is cut off', async () => {
  const { backend, databaseUrl } = await startDatabase();
  const database = nameOf(databaseUrl);
  const administer = sql => runSql(urlOfDatabase('postgres'), sql);
  const connectionsOf = pattern =>
    `pg_stat_activity WHERE datname = '${database}' AND application_name ~ '${pattern}'`;
  const untilWriting = pattern =>
    until(
      async () =>
        (await administer(`SELECT FROM ${connectionsOf(pattern)} AND backend_xid IS NOT NULL`))
          .rowCount
    );
  const cutConnections = () =>
    administer(`SELECT pg_terminate_backend(pid) FROM ${connectionsOf('server')}`);
  const start = (name, settings) =>
    startServerProcess({ databaseUrl, settings: { PGAPPNAME: name, ...settings } });

  const servers = await Promise.all([start('server0'), start('server1')]);
  const health = () =>
    Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));
  const phones = [];
  for (const index of range(WRITERS))
    phones.push(await phoneOn(servers[index % 2], backend, 'rep'));
  const writers = phones.map((phone, index) => keepReporting(phone, `Dr ${index}`));
  await untilAllSyncAgain(writers);

  await untilWriting('server0');
  await servers[0].stop('SIGKILL');
  await untilAllSyncAgain(writers.filter((_, index) => index % 2));
  servers[0] = await start('server0', samePortAs(servers[0]));
  await untilAllSyncAgain(writers);

  await untilWriting('server');
  await cutConnections();
  await untilAllSyncAgain(writers);

  await administer(`ALTER DATABASE "${database}" ALLOW_CONNECTIONS false`);
  await cutConnections();
  await until(() => writers.every(({ failures }) => failures.includes('unavailable')));
  expect(await health()).toEqual([503, 503]);
  await administer(`ALTER DATABASE "${database}" ALLOW_CONNECTIONS true`);
  await untilAllSyncAgain(writers);
  expect(await health()).toEqual([200, 200]);

  await Promise.all(writers.map(writer => writer.stop()));
  const reported = writers.flatMap(({ visitIds }) => visitIds).sort();
  const stored = await backend.store.find('visit', {});
  expect(map(stored, 'id').sort()).toEqual(reported);
  expect(stored.filter(visit => !visit.products.length || !visit.feedback.length)).toEqual([]);
  for (const phone of phones) {
    expect(await phone.sync()).toBeNull();
    expect(map(phone.all('visit'), 'id').sort()).toEqual(reported);
    expect(phone.select(({ database: { outbox, refused } }) => outbox.size + refused.size)).toBe(0);
  }
  expect(new Set(writers.flatMap(({ failures }) => failures))).toEqual(
    new Set(['unreachable', 'unavailable'])
  );
});
