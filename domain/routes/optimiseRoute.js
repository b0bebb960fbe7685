import noop from 'lodash/noop.js';

import { distanceTable } from './distanceTable.js';
import { drivingMinutes, pathLengthM } from './driving.js';
import { proveTour } from './proveTour.js';
import { searchTour } from './searchTour.js';

export const MOST_STOPS = 200;

// The work is counted in links tried, so that no layout of a given size takes longer than another.
const TRIES_PER_PAIR = { first: 10, second: 66 };
// Fewer nodes than this need fewer tries for each pair as well.
const FULL_SEARCH_NODES = 17;
// Half the Earth, with tolls, still fits a 32-bit table.
const UNIT_M = 0.02;

const groupByPlace = stops => {
  const places = [];
  stops.forEach(stop => {
    const place = places.find(([{ lat, lng }]) => lat === stop.lat && lng === stop.lng);
    if (place) place.push(stop);
    else places.push([stop]);
  });
  return places;
};

// A brief search and a proof settle most days' routes. Where the proof fails, its tolls still help:
// they change no loop's rank, but bring the links of the shortest one nearer the front.
const shortestLoop = async (table, { effort, pause }) => {
  const pairs = table.length ** 2 * Math.min(1, table.length / FULL_SEARCH_NODES);
  const triesAt = perPair => effort * perPair * pairs;
  const first = await searchTour(table, [...table.keys()], triesAt(TRIES_PER_PAIR.first), pause);
  const { provenNodes, tolledTable } = await proveTour(table, first, pause);
  if (provenNodes) return provenNodes;
  return (await searchTour(tolledTable, first.nodes, triesAt(TRIES_PER_PAIR.second), pause)).nodes;
};

// An open path is a loop through one more node, the gap, which is no distance from any other. A
// reward on the link between the gap and the start keeps the start at one end.
const shortestPath = async (points, start, { effort, pause }) => {
  const table = await distanceTable([...points, ...(start ? [start] : []), null], UNIT_M, pause);
  const [first, gap] = [points.length, table.length - 1];
  if (start) {
    table[first][gap] = -Math.max(...table[first]) - 1 / UNIT_M;
    table[gap][first] = table[first][gap];
  }

  const nodes = await shortestLoop(table, { effort, pause });
  const path = [...nodes.slice(nodes.indexOf(gap) + 1), ...nodes.slice(0, nodes.indexOf(gap))];
  if (start ? path[0] !== first : path[0] > path.at(-1)) path.reverse();
  return start ? path.slice(1) : path;
};

/**
 * The `stops` in their shortest order, from `start` if there is one. An order that cannot be
 * bettered is kept. `pause` is awaited between small pieces of work, and `effort` scales the search.
 */
export const shortestOrder = async (stops, start, { effort = 1, pause = noop } = {}) => {
  const places = groupByPlace(stops);
  const points = places.map(([stop]) => stop);
  const hasChoice = places.length > (start ? 1 : 2);
  const path = hasChoice ? await shortestPath(points, start, { effort, pause }) : places.keys();
  const ordered = [].concat(...Array.from(path, node => places[node]));
  return pathLengthM(ordered, start) < pathLengthM(stops, start) - UNIT_M ? ordered : stops;
};

/** The answer to `POST /routes/optimise`. It takes the options of `shortestOrder`. */
export const optimiseRoute = async ({ stops, start }, options) => {
  const ordered = await shortestOrder(stops, start, options);
  const distanceM = pathLengthM(ordered, start);
  return {
    ids: ordered.map(({ id }) => id),
    distanceM,
    durationMin: drivingMinutes(distanceM),
  };
};
