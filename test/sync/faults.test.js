import { DAY_MS, isValidVisit, newId, toIso } from '@dayround/domain';
import range from 'lodash/range.js';

import { FAULTS } from '../../dev/backend/link.js';
import { sampleId } from '../../dev/sample/company.js';
import { RecordActions, SyncActions, VisitActions } from '../../src/actions';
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

/** A fault that runs `work` after the server has answered and before the phone hears it. */
const beforeTheReply = work => deliver => deliver().finally(work);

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

test('after a lost reply, the retry lands a later edit and doubles nothing', async () => {
  const { store, physician, phone } = await inTheField();
  phone.dispatch(create('visit', submittedVisitFields(physician)));
  const orderId = phone.dispatch(create('orderRequest', orderFor(physician.id)));
  phone.link.next('POST /sync', FAULTS.loseReply());
  expect(await phone.sync()).toMatchObject({ code: 'unreachable' });

  phone.dispatch(update('orderRequest', orderId, { note: 'Edited since' }));
  await phone.sync();
  expect(phone.select(selectRefusals)).toEqual([]);
  expect(await store.find('visit', {})).toMatchObject([{ flag: 'none' }]);
  expect(await store.find('orderRequest', {})).toMatchObject([{ note: 'Edited since' }]);
});

test('a reply clears only what it answers, and an edit made meanwhile keeps its badge', async () => {
  const { physician, phone } = await inTheField();
  phone.dispatch(update('physician', physician.id, { clinic: 'In flight' }));
  phone.link.next(
    'POST /sync',
    beforeTheReply(() => phone.dispatch(update('physician', physician.id, { phone: '0123' })))
  );
  phone.link.next('POST /sync', FAULTS.fail());
  await phone.sync();

  expect(phone.select(selectOutbox).map(({ fields }) => fields)).toEqual([{ phone: '0123' }]);
  expect(phone.get('physician', physician.id)).toMatchObject({
    clinic: 'In flight',
    phone: '0123',
    syncState: 'local',
  });
});

test('an approval made while the reply is on its way is not overwritten by it', async () => {
  const { as, physician, phone } = await inTheField();
  const orderId = phone.dispatch(create('orderRequest', orderFor(physician.id)));
  phone.link.next(
    'POST /sync',
    beforeTheReply(() => as('manager').change('orderRequest', orderId, { status: 'approved' }))
  );
  await phone.sync();
  expect(phone.get('orderRequest', orderId).status).toBe('approved');
});

test("a captive portal's page acknowledges nothing", async () => {
  const { physician, phone } = await inTheField();
  phone.dispatch(update('physician', physician.id, { clinic: 'Waiting' }));
  phone.link.fault = FAULTS.portal();
  expect(await phone.sync()).toMatchObject({ code: 'unreachable' });
  expect(phone.select(selectOutbox)).toHaveLength(1);
});

test('a change that always fails holds up neither those before it nor the pull', async () => {
  const { as, store, phone } = await inTheField();
  ['Sound', 'Cursed'].forEach(name => phone.dispatch(create('pharmacy', { name })));
  phone.link.fault = (deliver, { data }) =>
    data?.includes('Cursed') ? FAULTS.refuse(500, 'serverError')() : deliver();
  const { id } = await as('admin').create('territory', { name: 'West' });

  for (let tries = 0; tries < 5; tries += 1)
    expect(await phone.sync()).toMatchObject({ code: 'serverError' });
  expect(phone.get('territory', id)).toBeDefined();
  expect(await store.find('pharmacy', {})).toMatchObject([{ name: 'Sound' }]);
  expect(phone.select(selectOutbox)).toMatchObject([{ fields: { name: 'Cursed' } }]);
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

test('typing makes one change, until that change may have been sent', async () => {
  const { physician, phone, today } = await inTheField();
  const visitId = await phone.dispatch(VisitActions.checkInWith(physician.id, today()));
  await phone.sync();
  const typeIn = (...texts) =>
    texts.forEach(nextSteps => phone.dispatch(VisitActions.saveDraft(visitId, { nextSteps })));

  typeIn('B', 'Br', 'Bri');
  phone.link.next('POST /sync', FAULTS.loseReply());
  await phone.sync();
  typeIn('Brin', 'Bring');
  expect(phone.select(selectOutbox).map(({ fields }) => fields.nextSteps)).toEqual([
    'Bri',
    'Bring',
  ]);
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
