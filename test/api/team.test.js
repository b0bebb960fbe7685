import { DAY_MS, addDays, newId, toIso } from '@dayround/domain';

import { cyclesAround, sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { northOfClinic, physicianFields, submittedVisitFields } from '../support/records.js';

const idsOf = records => records.map(({ id }) => id).sort();

/** A physician with a visit, an order and a market share entry, both now and 200 days ago. */
const addHistory = async backend => {
  const rep = backend.as('rep');
  const physician = await rep.create('physician', physicianFields());
  const ofProduct = { physicianId: physician.id, productId: sampleId('corvanta') };
  const workAt = async (time, cycleId) => {
    const order = await rep.create('orderRequest', {
      kind: 'request',
      type: 'samples',
      physicianId: physician.id,
      createdAt: toIso(time),
    });
    await backend
      .as('manager')
      .change('orderRequest', order.id, { status: 'rejected', note: 'No' });
    return [
      await rep.create('visit', submittedVisitFields(physician, {}, time)),
      order,
      await rep.create('marketShareEntry', { ...ofProduct, cycleId, ownRx: 3, categoryRx: 9 }),
    ];
  };
  const oldCycle = await backend.as('admin').create('cycle', {
    name: 'Cycle 5',
    start: addDays(backend.today(), -210),
    end: addDays(backend.today(), -190),
  });
  return {
    physician,
    old: await workAt(Date.now() - 200 * DAY_MS, oldCycle.id),
    recent: await workAt(Date.now(), sampleId('thisCycle')),
  };
};

describe.each(Object.entries(STORES))('on %s', (_, openStore) => {
  test("last syncs are those of the caller's team", async () => {
    const backend = await startBackend({ openStore });
    const startedAt = Date.now();
    await backend.as('rep').pull();
    await backend.as('otherrep').pull();
    const read = account => backend.as(account).call('GET', '/team/last-syncs');

    const { lastSyncAt } = (await read('manager')).json();
    expect(lastSyncAt).toEqual({
      [sampleId('rep')]: expect.any(String),
      [sampleId('rep2')]: null,
      [sampleId('newrep')]: null,
      [sampleId('manager')]: null,
    });
    expect(Date.parse(lastSyncAt[sampleId('rep')])).toBeGreaterThanOrEqual(startedAt);
    expect((await read('admin')).json().lastSyncAt[sampleId('otherrep')]).toEqual(
      expect.any(String)
    );
    expect((await read('rep')).statusCode).toBe(403);
  });

  test("a physician's history is whole, or just what the phone has dropped", async () => {
    const backend = await startBackend({ openStore });
    const { physician, old, recent } = await addHistory(backend);
    const far = { checkInLat: northOfClinic(900).lat };
    const stillOpen = await backend
      .as('rep')
      .create('visit', submittedVisitFields(physician, far, Date.now() - 199 * DAY_MS));
    const read = async query =>
      (
        await backend.as('rep').call('GET', `/physicians/${physician.id}/history`, { query })
      ).json();

    expect(idsOf(Object.values(await read()).flat())).toEqual(
      idsOf([...old, ...recent, stillOpen])
    );
    const older = await read({ before: cyclesAround(backend.today()).lastCycle.start });
    expect(idsOf(Object.values(older).flat())).toEqual(idsOf(old));
    expect(older.visit).toEqual([old[0]]);
  });
});

test('a record opens for its territory, its managers and admins, and is missing for anyone else', async () => {
  const backend = await startBackend();
  const { physician, old } = await addHistory(backend);
  const read = async (account, url) => (await backend.as(account).call('GET', url)).json();
  const urls = {
    [physician.id]: `/records/physician/${physician.id}`,
    [old[0].id]: `/records/visit/${old[0].id}`,
    [old[1].id]: `/records/orderRequest/${old[1].id}`,
  };

  for (const account of ['rep', 'manager', 'admin']) {
    for (const [id, url] of Object.entries(urls)) {
      const { record } = await read(account, url);
      expect(record.id).toBe(id);
      expect(record).not.toHaveProperty('fieldTimes');
    }
  }

  const missing = await read('rep', `/records/visit/${newId()}`);
  expect(missing.error.code).toBe('notFound');
  for (const account of ['rep2', 'otherrep', 'othermanager']) {
    for (const url of [...Object.values(urls), `/physicians/${physician.id}/history`])
      expect(await read(account, url)).toEqual(missing);
  }
});

test('a bad type, id or day is refused by name', async () => {
  const backend = await startBackend();
  const messageFor = async url => (await backend.as('admin').call('GET', url)).json().error.message;
  expect(await messageFor(`/records/account/${sampleId('rep')}`)).toMatch(/^Type must be one of/);
  expect(await messageFor('/records/visit/7')).toBe('Id must be a lower-case UUID');
  expect(await messageFor(`/physicians/${newId()}/history?before=2027-02-30`)).toMatch(
    /^Before must be a real date/
  );
});
