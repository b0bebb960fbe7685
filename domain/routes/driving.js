import minBy from 'lodash/minBy.js';
import sum from 'lodash/sum.js';

import { haversineM } from '../geography.js';

/** How much longer the road is taken to be than the straight line. */
const DETOUR_FACTOR = 1.35;
const SPEED_KMH = 30;

/** The estimated whole minutes at the wheel for a straight-line distance. */
export const drivingMinutes = distanceM =>
  Math.ceil(((distanceM * DETOUR_FACTOR) / 1000 / SPEED_KMH) * 60);

/** The metres between two points, or none if either is missing. */
export const legM = (from, to) => (from && to ? haversineM(from, to) : 0);

/** The metres to each of `points` from the one before. The first is from `start`, if there is one. */
export const legLengthsM = (points, start) =>
  points.map((point, index) => legM(index ? points[index - 1] : start, point));

export const pathLengthM = (points, start) => sum(legLengthsM(points, start));

/** Where `point` lengthens a path least, as `{ index, addedM }`. A tie goes to the later place. */
export const cheapestInsertion = (points, point, start) =>
  minBy(
    [start, ...points]
      .map((before, index) => ({
        index,
        addedM: pathLengthM([point, points[index]], before) - legM(before, points[index]),
      }))
      .reverse(),
    'addedM'
  );
