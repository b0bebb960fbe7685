import { addDays } from '@dayround/domain';

import { PlanActions } from '../../src/actions';
import { STORES } from '../support/backend.js';
import { inTheField } from '../support/phone.js';

test.each([
  ['before', false],
  ['after', true],
])('a removal undone %s it has synced keeps the Not met attempts', async (_, syncsBetween) => {
  const { backend, physician, phone } = await inTheField({ openStore: STORES.PostgreSQL });
  const { id } = await backend.as('rep').create('visit', {
    physicianId: physician.id,
    plannedDate: addDays(backend.today(), 1),
    notMet: { reason: 'absent' },
  });
  await phone.sync();
  const visit = phone.get('visit', id);
  expect(visit.attempts).toMatchObject([{ reason: 'absent' }]);

  phone.dispatch(PlanActions.removeVisits([visit]));
  if (syncsBetween) await phone.sync();
  phone.dispatch(PlanActions.putBack(visit));
  await phone.sync();

  expect(phone.get('visit', id).attempts).toEqual(visit.attempts);
  expect(await backend.store.find('visit', {})).toMatchObject([{ id, attempts: visit.attempts }]);
});
