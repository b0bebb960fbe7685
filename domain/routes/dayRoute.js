import findLastIndex from 'lodash/findLastIndex.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { pinOf } from '../geography.js';
import { cheapestInsertion, legLengthsM } from './driving.js';

// A day's `stops` are its `{ id, visit, physician }`, in their stored order.

const pointsOf = stops =>
  stops
    .filter(({ physician }) => pinOf(physician))
    .map(({ id, physician }) => ({ id, ...pinOf(physician) }));

const withLegs = (points, start) =>
  legLengthsM(points, start).map((metres, index) => ({
    ...points[index],
    legM: index || start ? metres : null,
  }));

/**
 * A day as it is driven: from `start` through the stops visited, as they were checked in to, and
 * then through those `ahead`, from `here` if that is given. `origin` is where that second part
 * begins. Each of the `points` has the `legM` that leads to it; stops without a pin have no point.
 */
export const routeOfDay = (stops, { start = null, here = null } = {}) => {
  const [unvisited, visited] = partition(stops, ({ visit }) => visit.state === 'new');
  const behind = withLegs(pointsOf(sortBy(visited, 'visit.checkInAt')), start);
  const origin = here ?? pinOf(behind.at(-1)) ?? start;
  const ahead = withLegs(pointsOf(unvisited), origin);
  const points = [...behind, ...ahead];
  return { points, origin, ahead, distanceM: sumBy(points, ({ legM }) => legM ?? 0) };
};

/** The stops with those named by `ids` in that order, and every other one where it was. */
export const reorderStops = (stops, ids) => {
  const moving = ids.flatMap(id => stops.filter(stop => stop.id === id));
  return stops.map(stop => (ids.includes(stop.id) ? moving.shift() : stop));
};

/** Adds a stop where it lengthens the day least, after any that were visited: `{ stops, addedM }`. */
export const insertStop = (stops, stop, start) => {
  const firstFree = findLastIndex(stops, ({ visit }) => visit.state !== 'new') + 1;
  const origin = routeOfDay(stops.slice(0, firstFree)).points.at(-1) ?? start;
  const points = pointsOf(stops.slice(firstFree));
  const pin = pinOf(stop.physician);
  const { index, addedM = 0 } = pin ? cheapestInsertion(points, pin, origin) : {};
  const place = points[index] ? stops.findIndex(({ id }) => id === points[index].id) : stops.length;
  return { stops: [...stops.slice(0, place), stop, ...stops.slice(place)], addedM };
};
