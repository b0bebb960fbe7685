import { DAY_MS } from '@dayround/domain';

import { RecordActions } from '../../src/actions';
import { selectRefusals } from '../../src/selectors';
import { inTheField, signedInPhone } from '../support/phone.js';
import { orderFor } from '../support/records.js';

const { create, update } = RecordActions;

const BACKED_UP = ['orderRequest', 'feedEntry', 'receipt', 'issuedStamp', 'clock'];

/** Resolves to a function that restores the backup. */
const backUp = async store => {
  const backup = await Promise.all(BACKED_UP.map(type => store.find(type, {})));
  return () =>
    Promise.all(
      BACKED_UP.map((type, index) =>
        store.remove(type, {}).then(() => store.save(type, backup[index]))
      )
    );
};

test('after a restore, an approval waits for the order that another phone has yet to resend', async () => {
  const { backend, store, physician, phone } = await inTheField();
  const manager = await signedInPhone(backend, 'manager');
  const restore = await backUp(store);
  const orderId = phone.dispatch(create('orderRequest', orderFor(physician.id)));
  await phone.sync();
  await manager.sync();
  manager.dispatch(update('orderRequest', orderId, { status: 'approved' }));
  await manager.sync();

  await restore();
  for (const device of [manager, phone, manager, manager]) await device.sync();
  expect(await store.find('orderRequest', {})).toMatchObject([{ status: 'approved' }]);
  expect(manager.select(selectRefusals)).toEqual([]);
});

test.each([
  ['its clock has jumped a month', ({ phone }) => phone.services.clock],
  ['it has been offline for a month', ({ clock }) => clock],
])('after a restore, a phone resends its last work though %s', async (_, clockOf) => {
  const field = await inTheField();
  const { store, physician, phone } = field;
  const restore = await backUp(store);
  const id = phone.dispatch(create('orderRequest', orderFor(physician.id)));
  await phone.sync();

  await restore();
  clockOf(field).advance(30 * DAY_MS);
  phone.dispatch(create('pharmacy', { name: 'Since' }));
  await phone.sync();
  expect(await store.find('orderRequest', { id })).toHaveLength(1);
});
