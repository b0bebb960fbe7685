import { findFlagCause } from './flagCause.js';

// A thousandth of a degree of latitude is 111 m.
const north = thousandths => ({ lat: 40 + thousandths / 1000, lng: -3 });

const PHYSICIANS = {
  ruiz: { clinic: 'St Anne Hospital', ...north(0) },
  colleague: { clinic: ' st. Ánne  hospital', ...north(0) },
  elsewhere: { clinic: 'Harbour Centre', ...north(-20) },
  neighbour: { clinic: 'Hill Street Practice', ...north(5) },
  unnamedBeside: { clinic: '', ...north(0.2) },
  unnamedAway: { clinic: '', ...north(-20) },
};

const visitAt = (id, day, thousandths, overrides) => ({
  id,
  day: `2027-01-${day}`,
  physicianId: 'ruiz',
  state: 'submitted',
  checkInLat: north(thousandths).lat,
  checkInLng: -3,
  checkInAccuracyM: 12,
  checkInMocked: false,
  flagReasons: ['far'],
  flagReview: 'open',
  ...overrides,
});

const causeOfFirst = (visits, changesToRuiz) => {
  const byId = new Map(
    Object.entries(PHYSICIANS).map(([id, fields]) => [
      id,
      { id, ...fields, ...(id === 'ruiz' && changesToRuiz) },
    ])
  );
  return findFlagCause(visits[0], visits, id => byId.get(id));
};

const idsOf = records => records.map(({ id }) => id);

const TWO_DAYS = [visitAt('a', 11, 5), visitAt('b', 12, 5.2)];
const THREE_DAYS = [...TWO_DAYS, visitAt('c', 13, 5.5)];

test('three days at one spot point to a wrong pin, and the middle check-in is the new one', () => {
  const cause = causeOfFirst(THREE_DAYS);
  expect(cause).toMatchObject({ kind: 'wrongPin', days: 3, spot: north(5.2) });
  expect(idsOf(cause.evidence)).toEqual(['b', 'c']);
  expect(idsOf(cause.explained)).toEqual(['a', 'b', 'c']);
});

test.each([
  ['on one of the same days', visitAt('c', 12, 5)],
  ['122 m away', visitAt('c', 13, 6.1)],
  ['mocked', visitAt('c', 13, 5, { checkInMocked: true })],
  ['accurate only to 900 m', visitAt('c', 13, 5, { checkInAccuracyM: 900 })],
  ['without a position', visitAt('c', 13, 5, { checkInLat: null, checkInLng: null })],
  ['not yet submitted', visitAt('c', 13, 5, { state: 'pending' })],
  ["for the clinic's other physician", visitAt('c', 13, 5, { physicianId: 'colleague' })],
])('a third check-in proves nothing when it is %s', (_, third) => {
  expect(causeOfFirst([...TWO_DAYS, third])).toBeNull();
});

test('a new pin explains only the open visits that it would have left unflagged', () => {
  const { days, explained } = causeOfFirst([
    visitAt('a', 11, 5),
    visitAt('rejected', 12, 5, { flagReview: 'rejected' }),
    visitAt('alsoShort', 13, 5, { flagReasons: ['far', 'tooShort'] }),
    visitAt('mocked', 14, 5, { checkInMocked: true, flagReasons: ['mock location', 'far'] }),
    visitAt('at289m', 15, 7.6),
    visitAt('at311m', 16, 7.8),
  ]);
  expect(days).toBe(3);
  expect(idsOf(explained)).toEqual(['a', 'at289m']);
});

test('a physician without a pin is offered one', () => {
  const visits = THREE_DAYS.map(visit => ({ ...visit, flagReasons: ['no pin'] }));
  expect(causeOfFirst(visits, { lat: null, lng: null }).explained).toHaveLength(3);
});

test.each(['elsewhere', 'unnamedAway'])('a spot that also served %s is shared', physicianId => {
  const others = [visitAt('d', 13, 5, { physicianId }), visitAt('e', 14, 5, { physicianId })];
  const cause = causeOfFirst([...THREE_DAYS, ...others]);
  expect(cause.kind).toBe('sharedSpot');
  expect(idsOf(cause.physicians)).toEqual([physicianId]);
  expect(causeOfFirst([THREE_DAYS[0], others[0]]).kind).toBe('sharedSpot');
});

test.each([
  ['the same clinic, however spelled', { physicianId: 'colleague' }],
  ['an unnamed clinic at the same pin', { physicianId: 'unnamedBeside' }],
  ['a clinic that really is there', { physicianId: 'neighbour', flagReasons: [] }],
])('a visit from the spot to %s does not make it shared', (_, overrides) => {
  expect(causeOfFirst([...THREE_DAYS, visitAt('d', 13, 5, overrides)]).kind).toBe('wrongPin');
});

test('a pin that is already at the spot is not offered again', () => {
  expect(causeOfFirst(THREE_DAYS, north(5.1)).kind).toBe('pinMovedSince');
});

test('a visit flagged only for its length has no cause to find', () => {
  const short = visitAt('short', 14, 5, { flagReasons: ['tooShort'] });
  expect(causeOfFirst([short, ...THREE_DAYS])).toBeNull();
});
