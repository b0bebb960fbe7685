import fc from 'fast-check';
import range from 'lodash/range.js';

import { haversineM } from '../geography.js';
import { pathLengthM } from './driving.js';
import { optimiseRoute } from './optimiseRoute.js';

// Every order is tried, by dynamic programming over the sets of stops still to visit.
const shortestM = (from, left, known = new Map()) => {
  const key = `${from?.id} ${left.map(({ id }) => id)}`;
  const via = next =>
    (from ? haversineM(from, next) : 0) +
    shortestM(
      next,
      left.filter(stop => stop !== next),
      known
    );
  if (!known.has(key)) known.set(key, left.length ? Math.min(...left.map(via)) : 0);
  return known.get(key);
};

// A coarse grid makes shared buildings, straight lines and ties common.
const routes = maxLength =>
  fc
    .tuple(fc.constantFrom([40, -3], [-17, 179.95], [78, 15]), fc.constantFrom(3, 1000))
    .chain(([[lat, lng], steps]) => {
      const offset = fc.nat(steps).map(step => (0.1 * step) / steps);
      const point = fc.tuple(offset, offset).map(([north, east]) => ({
        lat: lat + north,
        lng: lng + east > 180 ? lng + east - 360 : lng + east,
      }));
      return fc.record({
        start: fc.option(point, { freq: 2 }),
        stops: fc
          .array(point, { maxLength, size: 'max' })
          .map(points => points.map((stop, index) => ({ id: `s${index}`, ...stop }))),
      });
    });

test('a short route is the shortest of all orders', () =>
  fc.assert(
    fc.asyncProperty(routes(8), async route => {
      const { distanceM } = await optimiseRoute(route);
      expect(distanceM).toBeCloseTo(shortestM(route.start, route.stops), 0);
    }),
    { seed: 1, numRuns: 300 }
  ));

test('every stop comes back once, with the length of that order, which a second run keeps', () =>
  fc.assert(
    fc.asyncProperty(routes(20), async ({ stops, start }) => {
      const { ids, distanceM } = await optimiseRoute({ stops, start });
      const ordered = ids.map(id => stops.find(stop => stop.id === id));
      expect([...ids].sort()).toEqual(stops.map(({ id }) => id).sort());
      expect(distanceM).toBe(pathLengthM(ordered, start));
      expect((await optimiseRoute({ stops: ordered, start })).ids).toEqual(ids);
    }),
    { seed: 2, numRuns: 60 }
  ));

test('a hundred shuffled stops on a grid are joined by single steps', async () => {
  const stops = range(100)
    .map(index => (index * 37) % 100)
    .map(cell => ({ id: `s${cell}`, lat: Math.floor(cell / 10) / 100, lng: (cell % 10) / 100 }));
  const stepM = haversineM({ lat: 0, lng: 0 }, { lat: 0.01, lng: 0 });
  expect((await optimiseRoute({ stops })).distanceM).toBeCloseTo(99 * stepM, 0);
});
