import { DAY_MS, MINUTE_MS } from '@dayround/domain';

import { RecordActions, VisitActions } from '../../src/actions';
import { inTheField } from '../support/phone.js';
import { reportOn } from '../support/records.js';

const { update } = RecordActions;

test('a clock that is a year ahead wins nothing, and dates nothing in the future', async () => {
  const { as, clock, physician, phone } = await inTheField();
  phone.services.clock.advance(365 * DAY_MS);
  phone.dispatch(update('physician', physician.id, { clinic: 'From the future', class: 'B' }));
  await phone.sync();
  clock.advance(1000);

  const { record } = await as('manager').change('physician', physician.id, {
    clinic: 'Afterwards',
  });
  expect(record.clinic).toBe('Afterwards');
  expect(Date.parse(record.history[0].at)).toBeLessThan(clock.now());
});

test('a phone with a wrong clock measures a visit rightly across two pushes', async () => {
  const { clock, physician, phone, today } = await inTheField();
  phone.services.clock.advance(-3 * DAY_MS);
  const visitId = await phone.dispatch(VisitActions.checkInWith(physician.id, today()));
  await phone.sync();
  clock.advance(7.5 * MINUTE_MS);
  phone.dispatch(VisitActions.submit(visitId, reportOn()));

  const expected = { day: today(), durationMin: 7, flag: 'none' };
  expect(phone.get('visit', visitId)).toMatchObject({ ...expected, syncState: 'local' });
  await phone.sync();
  expect(phone.get('visit', visitId)).toMatchObject(expected);
});

test("turning the clock back offline does not spread one day's visits over several", async () => {
  const { clock, store, physician, phone, today } = await inTheField();
  for (const daysBack of [6, 3]) {
    phone.services.clock.aheadMs = -daysBack * DAY_MS;
    const visitId = await phone.dispatch(VisitActions.checkInWith(physician.id, today()));
    clock.advance(5.5 * MINUTE_MS);
    phone.dispatch(VisitActions.submit(visitId, reportOn()));
  }
  phone.services.clock.aheadMs = 0;
  await phone.sync();

  expect(await store.find('visit', {})).toMatchObject([
    { day: today(), durationMin: 5, flag: 'none' },
    { day: today(), durationMin: 5, flag: 'duplicate' },
  ]);
});
