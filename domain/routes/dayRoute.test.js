import { insertStop, reorderStops, routeOfDay } from './dayRoute.js';

const KM_IN_DEGREES = 180 / Math.PI / 6371.0088;

const atKm = km => ({ lat: km * KM_IN_DEGREES, lng: 0 });
const stopAt = (id, km, checkInAt) => ({
  id,
  visit: { state: checkInAt ? 'submitted' : 'new', checkInAt },
  physician: km === null ? { lat: null, lng: null } : atKm(km),
});
const legsOf = ({ points }) => points.map(({ id, legM }) => [id, legM && Math.round(legM / 1000)]);
const idsOf = stops => stops.map(({ id }) => id).join('');

const DAY = [stopAt('a', 1), stopAt('b', 9, '10:00'), stopAt('c', null), stopAt('d', 5, '09:00')];

test('a day is measured as driven: visited stops by check-in, then the rest, without the unpinned', () => {
  expect(legsOf(routeOfDay(DAY))).toEqual([
    ['d', null],
    ['b', 4],
    ['a', 8],
  ]);
  const fromHere = routeOfDay(DAY, { start: atKm(0), here: atKm(3) });
  expect(legsOf(fromHere)).toEqual([
    ['d', 5],
    ['b', 4],
    ['a', 2],
  ]);
  expect(fromHere.distanceM).toBeCloseTo(11000);
  expect(routeOfDay([])).toMatchObject({ points: [], distanceM: 0 });
});

test('reordering leaves the stops that are not named in their places', () => {
  expect(idsOf(reorderStops(DAY, ['c', 'gone', 'a']))).toBe('cbad');
});

test('a new stop goes where it adds least, but never before one that was visited', () => {
  const stops = [stopAt('a', 2, '09:00'), stopAt('b', 4), stopAt('c', 8)];
  const orderWith = km => idsOf(insertStop(stops, stopAt('X', km), atKm(0)).stops);
  expect([1, 6, 9, null].map(orderWith)).toEqual(['aXbc', 'abXc', 'abcX', 'abcX']);
});
