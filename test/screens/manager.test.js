import { DAY_MS, MINUTE_MS, newId, toIso } from '@dayround/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { emailOf, sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import {
  CLINIC,
  northOfClinic,
  physicianFields,
  submittedVisitFields,
} from '../support/records.js';
import { openApp, tap, type } from '../support/screens.js';
import { expectStored, expectText, setOnline, tapInSheet } from '../support/screenSteps.js';

const AWAY = northOfClinic(511.5);

const startTeam = async () => {
  const backend = await startBackend();
  const rep = backend.as('rep');
  const physician = await rep.create('physician', physicianFields());
  return {
    backend,
    rep,
    physician,
    visitFromAway: (daysAgo, overrides, visited = physician) =>
      rep.create(
        'visit',
        submittedVisitFields(
          visited,
          { checkInLat: AWAY.lat, checkInAccuracyM: 12, ...overrides },
          backend.clock.now() - daysAgo * DAY_MS
        )
      ),
    placeOrder: qty =>
      rep.create('orderRequest', { kind: 'order', physicianId: physician.id, lines: linesOf(qty) }),
  };
};

const linesOf = qty => [{ productId: sampleId('corvanta'), qty }];

const untilEnabled = name => waitFor(() => expect(screen.getByLabelText(name)).toBeEnabled());

const rowOf = async name => within(await screen.findByRole('button', { name }));

test("Today counts what waits, and opens a representative's day and visit", async () => {
  const { backend, rep, physician, visitFromAway, placeOrder } = await startTeam();
  const other = await rep.create('physician', physicianFields({ name: 'Dr Hana Novak' }));
  await rep.create('visit', submittedVisitFields(other));
  await rep.create('visit', { physicianId: physician.id, plannedDate: backend.today() });
  await visitFromAway(1);
  await placeOrder(20);
  await placeOrder(40);
  await rep.pull();
  await backend
    .as('rep2')
    .create('cyclePlan', { cycleId: sampleId('nextCycle'), status: 'submitted' });
  await openApp(backend, 'manager');

  expect((await rowOf('Cycle plans')).getByText('Omar Said')).toBeOnTheScreen();
  expect((await rowOf('Flagged visits')).getByText('1')).toBeOnTheScreen();
  expect((await rowOf('Orders & requests')).getByText('2')).toBeOnTheScreen();
  const lena = await rowOf('1 of 2 done');
  expect(lena.getByText('Coverage 50%')).toBeOnTheScreen();
  expect(await lena.findByText(/^Last sync \d/)).toBeOnTheScreen();
  expect(screen.queryByText('Pavel Horák')).toBeNull();

  await tap('1 of 2 done');
  await tap('Dr Hana Novak');
  await expectText('4 of 5');
});

test('an admin over more than 15 territories finds the work of every team', async () => {
  const { backend, placeOrder } = await startTeam();
  await placeOrder(20);
  for (const kind of ['samples', 'literature'])
    await backend
      .as('otherrep')
      .create('orderRequest', { kind: 'request', type: kind, note: 'Ten' });
  await backend
    .as('admin')
    .push(range(12).map(() => ({ type: 'territory', fields: { name: newId() } })));
  const phone = await openApp(backend, 'admin');
  await expectText(/You oversee more than 15 territories/);
  await expectText('Waiting for a decision · 3');

  await tap('Marta Ibáñez’s team');
  await expectText('Inbox · Marta Ibáñez’s team');
  expect((await rowOf('Orders & requests')).getByText('1')).toBeOnTheScreen();
  await expectText('Waiting elsewhere · 2');

  await setOnline(phone, false);
  await tap('Daniel Achebe’s team');
  await expectText(/The team could not be fetched/);
  expect(await screen.findByLabelText('Team: Marta Ibáñez’s team')).toBeOnTheScreen();
});

test('work in a team too large to carry is listed under its author', async () => {
  const { backend, placeOrder } = await startTeam();
  await placeOrder(20);
  const newcomerTo = id => [
    { type: 'territory', recordId: id, fields: { name: id } },
    {
      type: 'user',
      fields: {
        name: id,
        email: emailOf(id),
        role: 'rep',
        territoryId: id,
        managerId: sampleId('manager'),
      },
    },
  ];
  await backend.as('admin').push(range(13).flatMap(() => newcomerTo(newId())));
  await openApp(backend, 'manager');
  await tap('Lena Fischer');
  await expectText('Inbox · Lena Fischer');
  expect((await rowOf('Orders & requests')).getByText('1')).toBeOnTheScreen();
});

test('a flagged visit shows every reason, and its representative is told of the rejection', async () => {
  const { backend, visitFromAway } = await startTeam();
  const now = Date.now();
  await visitFromAway(0, {
    checkInAt: toIso(now - 100000),
    submittedAt: toIso(now),
    flagNote: 'In the car park',
  });
  await openApp(backend, 'manager');
  await tap('Flagged visits');
  await expectText('Checked in 512 m from the pin, accurate to 12 m.');
  await expectText(/^Submitted 1 min 40 s after the check-in/);
  await expectText('Lena Fischer: “In the car park”');

  await tap('Reject');
  await type('Note for Lena Fischer', 'Please go inside');
  await tapInSheet('Reject this visit', 'Reject');
  await expectText('Nothing to review');
  await expectStored(backend, 'visit', [{ flagReview: 'rejected' }]);

  screen.unmount();
  await openApp(backend, 'rep');
  await tap('Flagged visit · Please go inside');
  await expectText(/Rejected by Marta Ibáñez, so it does not count/);
});

test('three days at one spot move the pin and accept their visits in one action', async () => {
  const { backend, visitFromAway } = await startTeam();
  for (const daysAgo of [1, 2, 3]) await visitFromAway(daysAgo);
  await visitFromAway(4, { checkInLat: northOfClinic(2000).lat });
  await openApp(backend, 'manager');
  await tap('Flagged visits');
  await tap('Move the pin here');
  await expectText(/the 3 open visits that it explains are accepted/);
  await tap('Move and accept');

  await expectText('Open 1');
  await expectStored(backend, 'physician', [AWAY]);
  const accepted = { flagReview: 'accepted' };
  await expectStored(backend, 'visit', [accepted, accepted, accepted, { flagReview: 'open' }]);
});

test('a spot that also served another clinic is named as such, with no offer to move', async () => {
  const { backend, rep, visitFromAway } = await startTeam();
  const elsewhere = { name: 'Dr Hana Novak', clinic: 'Harbour Centre', ...northOfClinic(-900) };
  await visitFromAway(4, {}, await rep.create('physician', physicianFields(elsewhere)));
  for (const daysAgo of [1, 2, 3]) await visitFromAway(daysAgo);
  await openApp(backend, 'manager');
  await tap('Flagged visits');
  await expectText(/also served for physicians of other clinics: Dr Hana Novak\./);
  expect(screen.queryByText('Move the pin here')).toBeNull();
  await tap('Message Lena Fischer');
  expect(await screen.findByRole('heading', { name: 'Lena Fischer' })).toBeOnTheScreen();
});

test('a double tap on Accept does not decide the next visit', async () => {
  const { backend, visitFromAway } = await startTeam();
  for (const daysAgo of [1, 2]) await visitFromAway(daysAgo);
  await openApp(backend, 'manager');
  await tap('Flagged visits');
  await untilEnabled('Accept');
  range(2).forEach(() => fireEvent.press(screen.getByLabelText('Accept')));
  await expectText('Open 1');
  await untilEnabled('Accept');
});

test('a moved pin is kept, or undone, which flags the visit that relied on it', async () => {
  const { backend, rep, physician, visitFromAway } = await startTeam();
  await rep.change('physician', physician.id, AWAY);
  backend.clock.advance(11 * MINUTE_MS);
  expect(await visitFromAway(0)).toMatchObject({ flag: 'none' });
  const other = await rep.create('physician', physicianFields({ name: 'Dr Hana Novak' }));
  await rep.change('physician', other.id, northOfClinic(2000));
  await openApp(backend, 'manager');

  await tap('Moved pins');
  await expectText('Lena Fischer moved the pin 2.0 km.');
  await untilEnabled('Keep');
  await tap('Keep');
  await expectText(/^1 visit relied on the new pin/);
  await tap('Undo the move');
  await tap('Put it back');

  await expectText(/^Checked in 512 m from the pin/);
  await expectStored(backend, 'physician', [CLINIC, northOfClinic(2000)]);
  await expectStored(backend, 'visit', [{ flag: 'far', flagReview: 'open' }]);
});

test('orders are rejected with a reason, or approved and delivered, all offline', async () => {
  const { backend, placeOrder } = await startTeam();
  await placeOrder(20);
  await placeOrder(40);
  const phone = await openApp(backend, 'manager');
  await setOnline(phone, false);
  await tap('Orders & requests');
  await tap(/Corvanta × 20/);
  await tap('Reject');
  await tapInSheet('Reject with a reason', 'Reject');
  await expectText('Give a reason for rejecting');
  await type('Reason', 'Out of stock');
  await tapInSheet('Reject with a reason', 'Reject');

  await tap('Open the next');
  await tap('Approve');
  await tap('Mark delivered');
  await tapInSheet('Has it been delivered?', 'Mark delivered');
  await tap('Back');
  await expectText('Nothing is open');
  await type('Customer, product or note', 'STOCK haddad');
  expect((await rowOf(/Corvanta × \d/)).getByText('Rejected')).toBeOnTheScreen();

  await setOnline(phone, true);
  await expectStored(backend, 'orderRequest', [
    { status: 'rejected', history: [{}, { note: 'Out of stock' }] },
    { status: 'delivered' },
  ]);
});

test('the second of two deciders is told, and sees the decision that stands', async () => {
  const { backend, placeOrder, visitFromAway } = await startTeam();
  const [order, visit] = [await placeOrder(20), await visitFromAway(1)];
  const phone = await openApp(backend, 'manager');
  await setOnline(phone, false);
  await backend
    .as('admin')
    .change('orderRequest', order.id, { status: 'rejected', note: 'Too few' });
  await backend.as('admin').change('visit', visit.id, { flagReview: 'rejected' });
  await tap('Flagged visits');
  await untilEnabled('Accept');
  await tap('Accept');
  await tap('Back');
  await tap('Orders & requests');
  await tap(/Corvanta × 20/);
  await tap('Approve');

  await setOnline(phone, true);
  await expectText('Too few');
  await tap('Sync status: 2 refused');
  expect(
    await screen.findAllByText('Someone decided this first, and their decision stands.')
  ).toHaveLength(2);
  await expectStored(backend, 'visit', [{ flagReview: 'rejected', reviewedBy: sampleId('admin') }]);
});

test('an approval does not hold for quantities that the manager never saw', async () => {
  const { backend, rep, placeOrder } = await startTeam();
  const order = await placeOrder(20);
  const phone = await openApp(backend, 'manager');
  await setOnline(phone, false);
  await tap('Orders & requests');
  await tap(/Corvanta × 20/);
  await tap('Approve');
  await rep.change('orderRequest', order.id, { lines: linesOf(2000) });

  await setOnline(phone, true);
  await expectText('× 2,000');
  expect(await screen.findByLabelText('Sync status: 1 refused')).toBeOnTheScreen();
  await expectStored(backend, 'orderRequest', [{ status: 'open' }]);
});
