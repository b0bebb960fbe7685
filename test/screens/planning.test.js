import { addDays } from '@dayround/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { cyclesAround, sampleId } from '../../dev/sample/company.js';
import { dayFormat } from '../../src/utilities';
import { startBackend } from '../support/backend.js';
import { northOfClinic, physicianFields, submittedVisitFields } from '../support/records.js';
import { openApp, tap } from '../support/screens.js';

const cycleId = sampleId('nextCycle');

let backend;
let rep;

beforeEach(async () => {
  backend = await startBackend();
  rep = backend.as('rep');
});

const dayOfNextCycle = offset => addDays(cyclesAround(backend.today()).nextCycle.start, offset);
const tapDay = offset => {
  const [weekday, date] = [{ weekday: 'short' }, { day: 'numeric' }].map(part =>
    dayFormat(part)(dayOfNextCycle(offset))
  );
  return tap(new RegExp(`^${weekday}\\D+${date}\\b`));
};
const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

const addPhysician = (km, fields) =>
  rep.create(
    'physician',
    physicianFields({ name: `Dr ${km}`, ...northOfClinic(km * 1000), ...fields })
  );

const expectStored = (field, values) =>
  waitFor(async () => {
    const visits = sortBy(await backend.store.find('visit', {}), 'day', 'position');
    expect(visits.map(visit => visit[field])).toEqual(values);
  });

const openNextCycle = async () => {
  await openApp(backend, 'rep');
  await tap('Cycle plan');
  await tap('Cycle 13', 'radio');
};

test('visits are tapped onto a three-month cycle, and Plan for me adds the rest until undone', async () => {
  await backend.as('admin').change('cycle', cycleId, { end: dayOfNextCycle(90) });
  await addPhysician(1);
  await openNextCycle();
  for (const offset of [0, 3]) {
    await tap(/Dr 1/);
    await tapDay(offset);
  }
  await expectText(/^Dr 1 is planned twice within 3 days/);

  await tapDay(3);
  await tap('Move Dr 1');
  await tap('Later weeks');
  await tapDay(42);
  await expectStored('day', [0, 42].map(dayOfNextCycle));

  await tap('Plan for me');
  await expectText('1 visit planned.');
  expect(screen.getByLabelText('Class A: 3 of 3 visits planned')).toBeOnTheScreen();
  await tap('Undo');
  await expectText('1 more visit needed');
  await expectStored('day', [0, 42].map(dayOfNextCycle));
});

test('in a cycle that is too short, frequency comes first; a sent plan can be withdrawn', async () => {
  await backend.as('admin').change('cycle', cycleId, { end: dayOfNextCycle(2) });
  await addPhysician(1);
  await openNextCycle();
  await tap('Plan for me');
  await expectText(/^3 visits planned. .* no way to meet every frequency without a warning/);
  await expectStored('day', [0, 1, 2].map(dayOfNextCycle));

  await tap('Send for approval');
  await expectText('Submitted · Cycle 13');
  await tap('Withdraw');
  await expectText('Draft · Cycle 13');
});

test('a removed visit is put back whole, with its attempts, notes and id', async () => {
  const { id: physicianId } = await addPhysician(1);
  const { id } = await rep.create('visit', { physicianId, plannedDate: backend.today() });
  await rep.change('visit', id, {
    notMet: { reason: 'absent' },
    plannedDate: dayOfNextCycle(1),
    nextSteps: 'Try after lunch',
  });
  const stored = async () =>
    (await backend.store.find('visit', {})).map(visit => omit(visit, 'updatedAt', 'fieldTimes'));
  const before = await stored();
  expect(before).toMatchObject([{ attempts: [{ reason: 'absent' }] }]);

  await openNextCycle();
  await tapDay(1);
  await tap('Remove Dr 1');
  await expectStored('id', []);
  await tap('Undo');
  await expectStored('id', [id]);
  expect(await stored()).toEqual(before);
});

test('the repair of an approved plan can be undone until it is kept, and then holds', async () => {
  const plan = await rep.create('cyclePlan', { cycleId });
  const { id: physicianId } = await addPhysician(1, { class: 'C' });
  await rep.create('visit', { physicianId, planId: plan.id, plannedDate: dayOfNextCycle(0) });
  await rep.change('cyclePlan', plan.id, { status: 'submitted' });
  await backend.as('manager').change('cyclePlan', plan.id, { status: 'approved' });
  await addPhysician(2, { class: 'C' });

  await openApp(backend, 'rep');
  await tap('Open the plan');
  await tap('Plan for me');
  await expectText(/^1 visit would be added/);
  expect(screen.getByLabelText('Class C: 2 of 2 visits planned')).toBeOnTheScreen();
  await tap('Undo');
  await expectText('1 more visit needed');
  await expectStored('physicianName', ['Dr 1']);

  await tap('Plan for me');
  await expectText(/^1 visit would be added/);
  await tap('Back');
  await expectText('Discard the new visits?');
  await tap('Cancel');
  await tap('Keep');
  await tapDay(0);
  await tap('Remove Dr 1');
  await expectText('Dr 1: 1 more visit needed');
  await expectStored('physicianName', ['Dr 1', 'Dr 2']);
});

test('a route is optimised from here around a visited stop, and reordered by screen reader', async () => {
  const plannedDate = backend.today();
  for (const [position, km] of [5, 1, 2, 8].entries()) {
    const physician = await addPhysician(km);
    const fields = km === 1 ? submittedVisitFields(physician) : { physicianId: physician.id };
    await rep.create('visit', { ...fields, plannedDate, position });
  }
  const phone = await openApp(backend, 'rep');
  await tap('Route');
  await tap('Optimise');
  await expectStored('physicianName', ['Dr 2', 'Dr 1', 'Dr 5', 'Dr 8']);

  phone.gps = { fix: northOfClinic(9000) };
  await tap('Start from here', 'checkbox');
  await tap('Optimise');
  await expectStored('physicianName', ['Dr 8', 'Dr 1', 'Dr 5', 'Dr 2']);

  const grip = await screen.findByLabelText('Reorder Dr 2');
  await act(async () =>
    fireEvent(grip, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } })
  );
  await expectStored('physicianName', ['Dr 8', 'Dr 1', 'Dr 2', 'Dr 5']);

  await tap('Navigate to Dr 5');
  expect(phone.openedLinks).toEqual([expect.stringContaining(`${northOfClinic(5000).lat}`)]);
});

test('Not met offers the day that already goes to the same hospital', async () => {
  await backend
    .as('admin')
    .change('company', sampleId('company'), { workingDays: [1, 2, 3, 4, 5, 6, 7] });
  await backend
    .as('admin')
    .change('cycle', sampleId('thisCycle'), { end: addDays(backend.today(), 3) });
  for (const [offset, km] of [9, 1, 9, 2].entries()) {
    const { id: physicianId } = await addPhysician(km);
    await rep.create('visit', { physicianId, plannedDate: addDays(backend.today(), offset) });
  }
  await openApp(backend, 'rep');
  await tap('Check in');
  await tap('Not met');
  await expectText('Best day · 1 visit · on the way');
  await tap(/^Move to/);
  await expectStored(
    'day',
    [1, 2, 2, 3].map(offset => addDays(backend.today(), offset))
  );
});
