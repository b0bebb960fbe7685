import { DAY_MS, isValidVisit, newId, toIso } from '@dayround/domain';
import range from 'lodash/range.js';

import { sampleId } from '../../dev/sample/company.js';
import { RecordActions, SyncActions } from '../../src/actions';
import { selectOutbox, selectRefusals } from '../../src/selectors';
import { STORES } from '../support/backend.js';
import { inTheField, signedInPhone } from '../support/phone.js';
import { orderFor, physicianFields, submittedVisitFields } from '../support/records.js';

const { create, update } = RecordActions;

/** Queues changes without the phone's own check, as a version with laxer rules would. */
const queueUnchecked = (phone, changes) =>
  phone.dispatch(
    SyncActions.queued({
      changes: changes.map(change => ({
        id: newId(),
        recordId: newId(),
        at: toIso(Date.now()),
        ...change,
      })),
    })
  );

test('a physician who moves takes their visits along, and the old owner is told of their edit', async () => {
  const { backend, as, physician, phone } = await inTheField();
  const visit = await as('rep').create(
    'visit',
    submittedVisitFields(physician, {}, Date.now() - DAY_MS)
  );
  const successor = await signedInPhone(backend, 'rep2');
  await phone.sync();

  phone.dispatch(update('physician', physician.id, { clinic: 'Edited offline' }));
  await as('manager').change('physician', physician.id, { ownerRepId: sampleId('rep2') });
  await phone.sync();
  await successor.sync();

  expect(phone.all('physician')).toEqual([]);
  expect(phone.all('visit')).toMatchObject([{ id: visit.id, physicianName: physician.name }]);
  expect(phone.select(selectRefusals)).toMatchObject([
    { change: { fields: { clinic: 'Edited offline' } }, error: { code: 'notYours' } },
  ]);
  expect(successor.all('physician')).toMatchObject([{ id: physician.id }]);
  expect(successor.all('visit')).toMatchObject([{ id: visit.id, repId: sampleId('rep') }]);
});

test('a refused visit shows its reason, and counts on neither phone', async () => {
  const { backend, physician, phone } = await inTheField();
  phone.dispatch(create('visit', submittedVisitFields(physician, {}, Date.now() - DAY_MS)));
  queueUnchecked(phone, [
    { type: 'visit', fields: submittedVisitFields(physician, { feedback: [] }) },
  ]);
  await phone.sync();

  const manager = await signedInPhone(backend, 'manager');
  expect(phone.select(selectRefusals)).toMatchObject([
    { error: { message: 'Add a feedback rating for Corvanta' } },
  ]);
  expect(phone.all('visit').filter(isValidVisit)).toHaveLength(1);
  expect(phone.all('visit')).toEqual(manager.all('visit'));
});

test.each([
  ['U+0000', { note: 'a\u0000b' }, 'Note holds a character that cannot be stored'],
  ['half an emoji', { note: '\ud83d' }, 'Note holds a character that cannot be stored'],
  [
    'a quantity of 3e9',
    { lines: [{ productId: sampleId('corvanta'), qty: 3e9 }] },
    'Quantity must be at most 100000000',
  ],
])('one change with %s is named, and the other 19 sync', async (_, poison, message) => {
  const { store, physician, phone } = await inTheField({ openStore: STORES.PostgreSQL });
  queueUnchecked(
    phone,
    range(1, 21).map(number => ({
      type: 'orderRequest',
      fields: { ...orderFor(physician.id), ...(number === 7 && poison) },
    }))
  );
  const seventh = phone.select(selectOutbox)[6];
  await phone.sync();

  expect(await store.find('orderRequest', {})).toHaveLength(19);
  expect(phone.select(selectRefusals)).toMatchObject([{ id: seventh.id, error: { message } }]);
});

test('a new physician, visit and order, pushed one at a time, outlive their product', async () => {
  const { as, store, phone } = await inTheField({ openStore: STORES.PostgreSQL });
  const id = phone.dispatch(create('physician', physicianFields({ name: 'Dr New' })));
  phone.dispatch(create('visit', submittedVisitFields(phone.get('physician', id))));
  phone.dispatch(create('orderRequest', orderFor(id)));

  for (const change of phone.select(selectOutbox)) {
    await as('admin').remove('product', sampleId('corvanta'));
    expect(await as('rep').push([change])).toMatchObject([{ status: 200 }]);
  }
  await phone.sync();
  expect(phone.select(selectOutbox)).toEqual([]);
  expect(await store.find('visit', {})).toMatchObject([{ physicianId: id, state: 'submitted' }]);
  expect(phone.get('product', sampleId('corvanta'))).toMatchObject({
    name: 'Corvanta',
    retired: true,
  });
});

test('a pull during a push that has yet to commit misses nothing', async () => {
  let beforeCommit;
  const openStore = async () => {
    const store = await STORES.PostgreSQL();
    const holding =
      work =>
      (...args) =>
        work(...args).finally(() => beforeCommit?.());
    return {
      ...store,
      withLock: (type, row, work) =>
        store.withLock(type, row, type === 'clock' ? holding(work) : work),
    };
  };
  const { as, phone } = await inTheField({ openStore });

  let secondPush;
  beforeCommit = () => {
    beforeCommit = null;
    secondPush = as('rep').create('pharmacy', { name: 'Second' });
    return phone.sync();
  };
  await as('rep').create('pharmacy', { name: 'Held' });
  await secondPush;
  await phone.sync();
  expect(phone.all('pharmacy')).toMatchObject([{ name: 'Held' }, { name: 'Second' }]);
});

test('an edit to half of a pair is never mixed with the other half from someone else', async () => {
  const { as, clock, physician, phone } = await inTheField();
  const { id } = await as('rep').create('marketShareEntry', {
    physicianId: physician.id,
    productId: sampleId('corvanta'),
    cycleId: phone.all('cycle')[0].id,
    ownRx: 30,
    categoryRx: 120,
  });
  await phone.sync();
  await as('manager').change('marketShareEntry', id, { ownRx: 10, categoryRx: 50 });
  clock.advance(1000);

  phone.dispatch(update('marketShareEntry', id, { ownRx: 40, categoryRx: 120 }));
  await phone.sync();
  expect(phone.get('marketShareEntry', id)).toMatchObject({ ownRx: 40, categoryRx: 120 });
});

test('the phone drops what ages out, and keeps what is unfinished', async () => {
  const { as, clock, physician, phone } = await inTheField();
  const lastCycle = Date.now() - 30 * DAY_MS;
  await as('rep').create('visit', submittedVisitFields(physician, {}, lastCycle));
  const pending = await as('rep').create(
    'visit',
    submittedVisitFields(physician, { state: 'pending' }, lastCycle)
  );
  await phone.sync();
  expect(phone.all('visit')).toHaveLength(2);

  clock.advance(28 * DAY_MS);
  await phone.sync();
  expect(phone.all('visit')).toEqual([pending]);
});
