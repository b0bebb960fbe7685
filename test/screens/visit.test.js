import { MINUTE_MS, addDays } from '@dayround/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { northOfClinic, physicianFields, submittedVisitFields } from '../support/records.js';
import { openApp, tap, type } from '../support/screens.js';

const openDayWithOneVisit = async prepare => {
  const backend = await startBackend();
  const physician = await backend.as('rep').create('physician', physicianFields());
  const { id } = await backend
    .as('rep')
    .create('visit', { physicianId: physician.id, plannedDate: backend.today() });
  await prepare?.(backend, physician);
  const phone = await openApp(backend, 'rep');
  const expectStored = expected =>
    waitFor(async () =>
      expect(await backend.store.find('visit', { id })).toMatchObject([expected])
    );
  return { backend, phone, expectStored };
};

const rate = async (product, rating) => {
  await tap(product, 'checkbox');
  const scale = within(await screen.findByLabelText(`Feedback for ${product}`));
  await act(async () => fireEvent.press(scale.getByRole('radio', { name: String(rating) })));
};

test('a two-product report takes six taps and is read-only afterwards', async () => {
  const { backend, expectStored } = await openDayWithOneVisit();
  await tap('Check in');
  await rate('Corvanta', 4);
  await rate('Lipexa', 2);
  backend.clock.advance(5 * MINUTE_MS);
  await tap('Submit');

  await expectStored({
    state: 'submitted',
    flag: 'none',
    feedback: [
      { productId: sampleId('corvanta'), rating: 4 },
      { productId: sampleId('lipexa'), rating: 2 },
    ],
  });
  await tap('Dr Amal Haddad');
  expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test.each([
  [{ problem: 'denied' }, 'no location', 'no location'],
  [{ fix: { ...northOfClinic(499.5), accuracyM: 9, mocked: false } }, '500 m from the pin', 'far'],
  [{ fix: { ...northOfClinic(0), accuracyM: 9, mocked: true } }, 'mock location', 'mock location'],
])('with GPS reading %j the form warns of "%s" and takes a note', async (gps, words, reason) => {
  const { backend, phone, expectStored } = await openDayWithOneVisit();
  phone.gps = gps;
  await tap('Check in');
  backend.clock.advance(5 * MINUTE_MS);
  await rate('Corvanta', 3);
  expect(await screen.findByText(`This visit will be flagged: ${words}.`)).toBeOnTheScreen();

  await type('Note for your manager', 'Met in the car park');
  await tap('Submit');
  await expectStored({ flag: 'far', flagReasons: [reason], flagNote: 'Met in the car park' });
});

test('a report in its first 3 minutes is told that it is early, not that it will be flagged', async () => {
  await openDayWithOneVisit();
  await tap('Check in');
  await rate('Corvanta', 3);
  expect(screen.getByText('Under 3 minutes so far. Submitting now flags it.')).toBeOnTheScreen();
  expect(screen.queryByText(/will be flagged/)).toBeNull();
});

test('a product tapped off by mistake comes back with its rating', async () => {
  await openDayWithOneVisit();
  await tap('Check in');
  await rate('Corvanta', 5);
  await tap('Corvanta', 'checkbox');
  await tap('Corvanta', 'checkbox');
  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('market share entered in a visit starts on the product detailed', async () => {
  await openDayWithOneVisit();
  await tap('Check in');
  await tap('Lipexa', 'checkbox');
  await tap('New entry');
  await screen.findByLabelText('Own prescriptions');
  expect(screen.getByRole('checkbox', { name: 'Lipexa' })).toBeChecked();
});

test('Not met records the attempt and moves the visit, as New, to a later day', async () => {
  const { backend, expectStored } = await openDayWithOneVisit();
  await tap('Check in');
  await tap('Not met');
  await tap('Too busy', 'radio');
  await tap(/^Move to/);

  await expectStored({
    state: 'new',
    checkInAt: null,
    attempts: [{ reason: 'tooBusy', lat: 40.42 }],
  });
  const [{ plannedDate }] = await backend.store.find('visit', {});
  expect(plannedDate > backend.today()).toBe(true);
});

test("the last visit's rating and next steps are shown, and an overdue visit is listed", async () => {
  await openDayWithOneVisit(async (backend, physician) => {
    const lastWeek = Date.now() - 7 * 24 * 60 * MINUTE_MS;
    await backend
      .as('rep')
      .create('visit', submittedVisitFields(physician, { nextSteps: 'Bring the study' }, lastWeek));
    await backend
      .as('rep')
      .create('visit', { physicianId: physician.id, plannedDate: addDays(backend.today(), -2) });
  });
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  await tap('Check in');
  expect(await screen.findByText(/rated 4\.0\. Next step: Bring the study/)).toBeOnTheScreen();
});

test('Navigate opens Google Maps at the pin', async () => {
  const { phone } = await openDayWithOneVisit();
  await tap('Navigate');
  expect(phone.openedLinks).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=40.42%2C-3.7',
  ]);
});
