import { setTimeout } from 'node:timers/promises';

import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';

import { FAULTS } from '../../dev/backend/link.js';
import { sampleId } from '../../dev/sample/company.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { RecordActions } from '../../src/actions';
import { createPagedStorage } from '../../src/database';
import { selectIsSaveFailing, selectOutbox } from '../../src/selectors';
import { startBackend } from '../support/backend.js';
import { phoneViewOf, serverViewFor } from '../support/convergence.js';
import { createPhone, signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';

const diskOf = phone => phone.services.openStorage(`user-${sampleId('rep')}`);

const withVisits = async count => {
  const backend = await startBackend();
  const physician = await backend.as('rep').create('physician', physicianFields());
  const visit = {
    type: 'visit',
    fields: { physicianId: physician.id, plannedDate: backend.today() },
  };
  for (const changes of chunk(Array(count).fill(visit), 1000))
    await backend.as('rep').push(changes);
  return {
    backend,
    editClinic: clinic => RecordActions.update('physician', physician.id, { clinic }),
  };
};

test('a phone killed after any write of a three-page pull catches up after a restart', async () => {
  const { backend } = await withVisits(280);
  const phone = createPhone(backend);
  phone.link.fault = async (deliver, { params = {} }) => {
    Object.assign(params, { limit: 100 });
    // The page before is taken in once this request has left.
    await setTimeout(10);
    await phone.workspace()?.save();
    return deliver();
  };
  const disk = diskOf(phone);
  const { setMany } = disk;
  const snapshots = [];
  disk.setMany = entries => setMany(entries).then(() => snapshots.push(new Map(disk.rows)));
  await phone.signIn('rep');
  await phone.sync();
  disk.setMany = setMany;
  expect(snapshots.length).toBeGreaterThanOrEqual(3);

  for (const snapshot of snapshots) {
    await phone.workspace().close();
    await disk.clear();
    await disk.setMany(Object.fromEntries(snapshot));
    await phone.restart();
    await phone.sync();
    expect(phoneViewOf(phone)).toEqual(await serverViewFor(backend, sampleId('rep')));
  }
});

test('a page is kept when the request for the next one, sent ahead of it, fails', async () => {
  const { backend } = await withVisits(280);
  const phone = createPhone(backend);
  await phone.signIn('rep');
  phone.link.next('GET /sync', (deliver, { params }) =>
    deliver(Object.assign(params, { limit: 100 }))
  );
  phone.link.next('GET /sync', FAULTS.fail());

  expect(await phone.sync()).toMatchObject({ code: 'unreachable' });
  expect(phone.all('visit')).toHaveLength(100);
  await phone.sync();
  expect(phoneViewOf(phone)).toEqual(await serverViewFor(backend, sampleId('rep')));
});

test('5,000 visits and a queued edit survive the row limit and a failed read', async () => {
  const { backend, editClinic } = await withVisits(5000);
  const phone = await signedInPhone(backend, 'rep');
  const setMany = jest.spyOn(diskOf(phone), 'setMany');
  phone.dispatch(editClinic('Queued'));

  jest.spyOn(diskOf(phone), 'getMany').mockRejectedValueOnce(new Error('database is locked'));
  await phone.restart();
  expect(phone.session.getState().phase).toBe('failed');

  await phone.session.start();
  expect(phone.all('visit')).toHaveLength(5000);
  expect(phone.all('physician')).toMatchObject([{ clinic: 'Queued', syncState: 'local' }]);
  await phone.workspace().save();
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['outbox/0']]);
});

test('a failed save is shown, and the next one writes what it missed', async () => {
  const { backend, editClinic } = await withVisits(0);
  const phone = await signedInPhone(backend, 'rep');
  const fullDisk = jest.spyOn(diskOf(phone), 'setMany').mockRejectedValue(new Error('disk full'));
  phone.dispatch(editClinic('Not saved yet'));
  await phone.workspace().save();
  expect(phone.select(selectIsSaveFailing)).toBe(true);

  fullDisk.mockRestore();
  await phone.workspace().save();
  expect(phone.select(selectIsSaveFailing)).toBe(false);
  await phone.restart();
  expect(phone.select(selectOutbox)).toMatchObject([{ fields: { clinic: 'Not saved yet' } }]);
});

test('the outbox keeps its order across pages and a restart', async () => {
  const { backend, editClinic } = await withVisits(0);
  const phone = await signedInPhone(backend, 'rep');
  const clinics = range(300).map(String);
  clinics.forEach(clinic => phone.dispatch(editClinic(clinic)));
  await phone.restart();
  expect(phone.select(selectOutbox).map(({ fields }) => fields.clinic)).toEqual(clinics);
});

test('a save too large for one call leaves no cursor if it is cut short', async () => {
  const disk = createMemoryStorage();
  const storage = createPagedStorage(disk, () => {});
  const tableOf = ids => new Map(ids.map(id => [id, { id }]));
  const state = {
    _persist: { version: 1 },
    cursor: tableOf(['cursor']),
    outbox: tableOf(['edit']),
  };
  await storage.getItem();
  await storage.setItem('', state);

  const { setMany } = disk;
  disk.setMany = jest
    .fn()
    .mockImplementationOnce(setMany)
    .mockImplementationOnce(setMany)
    .mockRejectedValue(new Error('killed'));
  await storage.setItem('', { ...state, visit: tableOf(range(30000)) });
  const reopen = () => createPagedStorage(disk, () => {}).getItem();
  expect(Object.keys(await reopen()).sort()).toEqual(['_persist', 'outbox', 'visit']);

  disk.setMany = setMany;
  await storage.save();
  const { visit, cursor } = await reopen();
  expect([visit.size, cursor.size]).toEqual([30000, 1]);
});
