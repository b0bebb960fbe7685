import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import map from 'lodash/map.js';

import { RecordActions } from '../../src/actions';
import { createTestDatabase } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { CLINIC, orderFor, submittedVisitFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { addPhysician, phoneOn, samePortAs, startDatabase } from './remote.js';

/** Resolves to a function that runs the manual's command for a program. */
const openManual = async () => {
  const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const cwd = await mkdtemp(join(tmpdir(), 'dayround-backup-'));
  afterTest(() => rm(cwd, { recursive: true }));
  return (program, variables) =>
    promisify(exec)(
      manual.split('\n').find(line => line.startsWith(`${program} `)),
      { cwd, env: { PATH: process.env.PATH, ...variables } }
    );
};

test('after a restore, phones notice, resync and resend what they did since the backup', async () => {
  const run = await openManual();
  const { backend, databaseUrl } = await startDatabase();
  const server = await startServerProcess({ databaseUrl });
  const rep = await phoneOn(server, backend, 'rep');
  const manager = await phoneOn(server, backend, 'manager');
  const lostPhone = await phoneOn(server, backend, 'newrep');
  addPhysician(rep, 'Dr Before');
  await rep.sync();

  await run('pg_dump', { DATABASE_URL: databaseUrl });

  const physicianId = addPhysician(rep, 'Dr After');
  const report = submittedVisitFields({ id: physicianId, ...CLINIC });
  const visitId = rep.dispatch(RecordActions.create('visit', report));
  const orderId = rep.dispatch(RecordActions.create('orderRequest', orderFor(physicianId)));
  const latecomer = await phoneOn(server, backend, 'rep2');
  addPhysician(latecomer, 'Dr Late');
  addPhysician(lostPhone, 'Dr Lost');
  for (const phone of [rep, latecomer, lostPhone, manager]) await phone.sync();
  manager.dispatch(RecordActions.update('orderRequest', orderId, { status: 'approved' }));
  await manager.sync();
  addPhysician(rep, 'Dr Unsent');

  await server.stop();
  const restoredUrl = await createTestDatabase();
  await run('pg_restore', { NEW_DATABASE_URL: restoredUrl });
  await startServerProcess({ databaseUrl: restoredUrl, settings: samePortAs(server) });

  // Its sign-in is newer than the backup.
  await latecomer.sync();
  await latecomer.signIn('rep2');
  for (const phone of [latecomer, rep, manager, rep]) expect(await phone.sync()).toBeNull();

  const newPhone = await phoneOn(server, backend, 'manager');
  for (const phone of [manager, newPhone]) {
    expect(map(phone.all('physician'), 'name').sort()).toEqual([
      'Dr After',
      'Dr Before',
      'Dr Late',
      'Dr Unsent',
    ]);
  }
  for (const phone of [rep, manager, newPhone]) {
    expect(phone.all('visit')).toMatchObject([{ id: visitId, ...report, flag: 'none' }]);
    expect(map(phone.get('orderRequest', orderId).history, 'status')).toEqual(['open', 'approved']);
    expect(phone.select(({ database }) => database.refused.size)).toBe(0);
  }
});
