import { findLongPinMoves, visitsRelyingOn } from './pinMoves.js';

// A thousandth of a degree of latitude is 111.195 m.
const north = thousandths =>
  thousandths === null ? null : { lat: 40 + thousandths / 1000, lng: -3 };

const noonOn = day => `2027-01-${day}T12:00:00.000Z`;

const step = (day, from, to, overrides) => ({
  field: 'pin',
  from: north(from),
  to: north(to),
  by: 'rep',
  at: noonOn(day),
  ...overrides,
});

const movesIn = (...history) => findLongPinMoves({ id: 'ruiz', history }, id => id === 'rep');

test("a representative's move of 301 m is listed, and one of 299 m is not", () => {
  const [move] = movesIn(step(11, 0, 2.707));
  expect(move).toMatchObject({ physicianId: 'ruiz', at: noonOn(11), steps: 1, review: 'open' });
  expect(move.distanceM).toBeCloseTo(301, 1);
  expect(movesIn(step(11, 0, 2.689))).toEqual([]);
});

test("a first pin, a manager's move and other history are not listed", () => {
  const classChange = { field: 'class', from: 'A', to: 'C', by: 'rep', at: noonOn(13) };
  expect(movesIn(step(11, null, 0), step(12, 0, 9, { by: 'manager' }), classChange)).toEqual([]);
});

test('short steps add up, from the latest start that is over 300 m away', () => {
  expect(movesIn(step(10, -0.1, 0), step(11, 0, 2), step(12, 2, 4))).toMatchObject([
    { at: noonOn(11), endedAt: noonOn(12), from: north(0), to: north(4), steps: 2 },
  ]);
});

test('short steps do not add up there and back, nor across a pin that a manager set', () => {
  expect(movesIn(step(11, 0, 2), step(12, 2, 0), step(13, 0, 2))).toEqual([]);
  expect(movesIn(step(11, 0, 2), step(12, 2, 2.1, { by: 'manager' }), step(13, 2.1, 4))).toEqual(
    []
  );
});

test('each move has its own review', () => {
  const moves = movesIn(
    step(11, 0, 5, { decidedBy: 'manager', undone: false }),
    step(12, 5, 10, { decidedBy: 'manager', undone: true }),
    step(13, 10, 5, { by: 'manager' }),
    step(14, 5, 10)
  );
  expect(moves.map(({ review }) => review)).toEqual(['accepted', 'rejected', 'open']);
});

test('the visits that rely on a move came after it, and are near the new pin only', () => {
  const [move] = movesIn(step(11, 0, 4));
  const visit = (id, day, thousandths, overrides) => ({
    id,
    state: 'submitted',
    checkInAt: noonOn(day),
    checkInLat: north(thousandths).lat,
    checkInLng: -3,
    flagReasons: [],
    ...overrides,
  });
  const relying = visitsRelyingOn(move, [
    visit('relies', 12, 4),
    visit('before', 10, 4),
    visit('nearBoth', 13, 2),
    visit('alreadyFar', 14, 9, { flagReasons: ['far'] }),
    visit('pending', 15, 4, { state: 'pending' }),
  ]);
  expect(relying.map(({ id }) => id)).toEqual(['relies']);
});
