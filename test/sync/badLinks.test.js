import { FAULTS } from '../../dev/backend/link.js';
import { RecordActions, VisitActions } from '../../src/actions';
import { selectOutbox, selectRefusals } from '../../src/selectors';
import { inTheField } from '../support/phone.js';
import { orderFor, submittedVisitFields } from '../support/records.js';

const { create, update } = RecordActions;

/** A fault that runs `work` after the server has answered and before the phone hears it. */
const beforeTheReply = work => deliver => deliver().finally(work);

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
