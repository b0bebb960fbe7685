import { MINUTE_MS, derivedId, newId, toIso } from '@dayround/domain';
import range from 'lodash/range.js';
import pg from 'pg';

import { runSql } from '../../dev/backend/database.js';
import { sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';
import { withPhysician } from './withPhysician.js';

const minutesAgo = minutes => toIso(Date.now() - minutes * MINUTE_MS);

const withEditors = async options => {
  const backend = await withPhysician(options);
  const { physician } = backend;
  const edit = async (account, minutes, fields, rest) =>
    (
      await backend
        .as(account)
        .push([
          { type: 'physician', recordId: physician.id, at: minutesAgo(minutes), fields, ...rest },
        ])
    )[0];
  return { ...backend, edit };
};

describe('merging', () => {
  test('the later write wins field by field, whichever arrives first', async () => {
    const { edit } = await withEditors();
    await edit('manager', 5, { clinic: 'Later' });
    const { record } = await edit('rep', 10, { clinic: 'Earlier', phone: '0123' });
    expect(record).toMatchObject({ clinic: 'Later', phone: '0123' });
  });

  test('latitude and longitude win or lose together', async () => {
    const { edit } = await withEditors();
    await edit('manager', 5, { lat: 41 });
    expect((await edit('rep', 10, { lat: 42, lng: 2 })).record).toMatchObject({
      lat: 41,
      lng: -3.7,
    });
  });

  test('an edit of the current copy wins even from a clock that is a little slow', async () => {
    const { edit } = await withEditors();
    const seen = (await edit('manager', 0, { clinic: 'Seen' })).record;
    expect(
      (await edit('rep', 1.5, { clinic: 'Corrected' }, { after: seen.updatedAt })).record.clinic
    ).toBe('Corrected');
  });

  test('lists are replaced whole, and null clears a field', async () => {
    const { as, physician, edit } = await withEditors();
    const [corvanta, lipexa] = ['corvanta', 'lipexa'].map(name => ({
      productId: sampleId(name),
      qty: 5,
    }));
    const order = await as('rep').create('orderRequest', {
      kind: 'order',
      physicianId: physician.id,
      lines: [corvanta, lipexa],
    });
    expect(
      (await as('rep').change('orderRequest', order.id, { lines: [lipexa] })).record.lines
    ).toEqual([lipexa]);
    await edit('rep', 2, { phone: '0123' });
    expect((await edit('rep', 1, { phone: null })).record.phone).toBeNull();
  });

  test('a record is validated after the merge', async () => {
    const { as, physician } = await withEditors();
    const entry = await as('rep').create('marketShareEntry', {
      physicianId: physician.id,
      productId: sampleId('corvanta'),
      cycleId: sampleId('thisCycle'),
      ownRx: 30,
      categoryRx: 120,
    });
    expect(await as('rep').change('marketShareEntry', entry.id, { ownRx: 130 })).toMatchObject({
      status: 422,
      error: { field: 'ownRx' },
    });
  });
});

describe('natural keys', () => {
  const plan = { cycleId: sampleId('thisCycle') };

  test('two ids for one plan lead to one record, for later changes and references too', async () => {
    const { as, store, physician, today } = await withEditors({ openStore: STORES.PostgreSQL });
    const first = await as('rep').create('cyclePlan', plan);
    const otherId = newId();
    await as('rep').change('cyclePlan', otherId, plan);
    await as('rep').change('cyclePlan', otherId, { daysOff: [today()] });

    expect(await store.find('cyclePlan', {})).toMatchObject([{ id: first.id, daysOff: [today()] }]);
    expect(
      await as('rep').create('visit', {
        physicianId: physician.id,
        planId: otherId,
        plannedDate: today(),
      })
    ).toMatchObject({ planId: first.id });
  });

  test("nobody can occupy the id that a colleague's phone will derive", async () => {
    const { as } = await startBackend();
    const id = derivedId('cyclePlan', sampleId('rep2'), plan.cycleId);
    expect((await as('rep').change('cyclePlan', id, plan)).status).toBe(403);
    expect((await as('rep2').change('cyclePlan', id, plan)).status).toBe(200);
  });
});

describe('pulling', () => {
  test('a deletion arrives as a removal, and then there is nothing more', async () => {
    const { as, physician } = await withEditors();
    const first = await as('manager').pull();
    await as('rep').remove('physician', physician.id);
    const second = await as('manager').pull(first);

    expect(second).toMatchObject({ removed: { physician: [physician.id] }, reset: false });
    const third = await as('manager').pull(second);
    expect([third.records, third.removed, third.until]).toEqual([{}, {}, second.until]);
  });

  test('a physician who moves within the team is not removed from the manager', async () => {
    const { as, edit } = await withEditors();
    const first = await as('manager').pull();
    await edit('manager', 0, { ownerRepId: sampleId('rep2') });
    expect(await as('manager').pull(first)).toMatchObject({
      records: { physician: [{ territoryId: sampleId('north') }] },
      removed: { physician: [] },
    });
  });

  test('a change of team resets both managers', async () => {
    const { as, physician } = await withEditors();
    const before = [await as('manager').pull(), await as('othermanager').pull()];
    await as('admin').change('user', sampleId('rep'), { managerId: sampleId('othermanager') });

    const lost = await as('manager').pull(before[0]);
    expect([lost.reset, lost.records.physician]).toEqual([true, undefined]);
    expect(await as('othermanager').pull(before[1])).toMatchObject({
      reset: true,
      records: { physician: [{ id: physician.id }] },
    });
  });

  test('over 15 territories, a phone carries only the team that was picked', async () => {
    const { as, physician } = await withEditors();
    await as('admin').push(
      range(12).map(number => ({ type: 'territory', fields: { name: `T${number}` } }))
    );
    const physiciansOf = async team =>
      (await as('admin').pull(null, team && { team: sampleId(team) })).records.physician;

    expect(await physiciansOf()).toBeUndefined();
    expect(await physiciansOf('othermanager')).toBeUndefined();
    expect(await physiciansOf('manager')).toMatchObject([{ id: physician.id }]);
  });
});

test('a batch costs the same statements whatever its length', async () => {
  const { as } = await startBackend({ openStore: STORES.PostgreSQL });
  const statementsFor = async count => {
    const created = await as('rep').push(
      range(count).map(() => ({ type: 'physician', fields: physicianFields() }))
    );
    const query = jest.spyOn(pg.Client.prototype, 'query');
    const results = await as('rep').push(
      created.map(({ record }) => ({ type: 'visit', fields: submittedVisitFields(record) }))
    );
    const { length } = query.mock.calls;
    query.mockRestore();
    expect(results.map(({ status }) => status)).toEqual(Array(count).fill(200));
    return length;
  };
  expect(await statementsFor(150)).toBe(await statementsFor(2));
});

test('a change that only PostgreSQL refuses holds up no other', async () => {
  const { as, store } = await startBackend({ openStore: STORES.PostgreSQL });
  await runSql(store.databaseUrl, "ALTER TABLE physicians ADD CHECK (name <> 'Dr 3')");
  const results = await as('rep').push(
    range(5).map(number => ({
      type: 'physician',
      fields: physicianFields({ name: `Dr ${number}` }),
    }))
  );
  expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 422, 200]);
});
