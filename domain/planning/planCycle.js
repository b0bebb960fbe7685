import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { pinOf } from '../geography.js';
import { ensureValid } from '../problems.js';
import { createRandom } from '../random.js';
import { distanceTable } from '../routes/distanceTable.js';
import { shortestOrder } from '../routes/optimiseRoute.js';
import { countsTowardPlan, findShortfalls } from '../rules/frequency.js';
import { createCalendar, layRoutes } from './calendar.js';
import { dealVisits } from './dealVisits.js';
import { fillLightDays } from './fillLightDays.js';
import { middleOf } from './middleOf.js';
import { MIN_GAP_DAYS } from './rules.js';
import { shortenDriving } from './shortenDriving.js';
import { spreadDays } from './spreadDays.js';

const MOST_PHYSICIANS = 2000;
const MOST_VISITS = 10000;
// A longer day cannot be worked anyway, so a quick order will do for it.
const MOST_STOPS_SEARCHED = 25;

// A long cycle has room for wider gaps than the rules ask, at little cost in driving.
const widerGapFor = equalGapDays => Math.floor(0.6 * (equalGapDays - 7));

const ensurePlannable = ({ dayNames, physicians, shortfalls }) => {
  ensureValid(dayNames.length, 'days', 'No working day is left in this cycle');
  ensureValid(
    physicians.length <= MOST_PHYSICIANS && sumBy(shortfalls, 'missing') <= MOST_VISITS,
    'physicians',
    `At most ${MOST_PHYSICIANS} physicians and ${MOST_VISITS} visits can be planned at once`
  );
};

/**
 * Resolves to the visits that bring every physician up to their frequency on the given `days`, as
 * `[{ physicianId, plannedDate }]` with each day in driving order. No day is filled past the even
 * load unless the gaps leave no other way. The same input always gives the same plan.
 *
 * - `visits` are those already placed or made, as `{ physicianId, day }`. They count, and stay.
 * - `isEven` also keeps all days within one visit of each other, whatever driving that adds.
 * - `onProgress(share)` is awaited between small pieces of work, and may throw to stop it.
 * - `effort` scales the search.
 */
export const planCycle = async ({
  start,
  days: dayNames,
  physicians,
  requiredFreq,
  minGapDays: wantedGapDays = MIN_GAP_DAYS,
  visits = [],
  isEven = false,
  onProgress = noop,
  effort = 1,
}) => {
  const shortfalls = findShortfalls({ physicians, visits, requiredFreq });
  if (!shortfalls.length) return [];
  ensurePlannable({ dayNames, physicians, shortfalls });

  let progress = 0;
  const pause = (share = 0) => {
    progress = Math.max(progress, share);
    return onProgress(progress);
  };
  const random = createRandom(1);
  const minGapDays = Math.max(1, wantedGapDays);
  const { days, spanDays, takenDatesOf } = createCalendar(
    dayNames,
    visits.filter(countsTowardPlan)
  );

  const needs = shortfalls.map(({ physician, missing }) => ({
    physician,
    missing,
    takenDates: takenDatesOf(physician),
    gap: Math.max(minGapDays, widerGapFor(spanDays / requiredFreq[physician.class])),
  }));
  const { dealt, level } = await dealVisits({ days, needs, minGapDays, random, pause });
  for (const day of days) {
    day.least = isEven ? Math.min(level - 1, day.load) : 0;
    day.most = Math.max(level, day.load);
  }

  const pinned = physicians.filter(pinOf);
  const origin = start ?? middleOf(pinned);
  layRoutes(days, dealt, new Map(pinned.map(({ id }, index) => [id, index + 1])));
  const table = await distanceTable([origin, ...pinned], 1, pause);
  await shortenDriving({ days, table, effort, random, onProgress: pause });
  await fillLightDays({ days, table, level, pause });
  await spreadDays({ days, spanDays, random, pause });

  const planned = [];
  const add = (physician, day) =>
    planned.push({ physicianId: physician.id, plannedDate: day.name });
  for (const day of days) {
    const stops = day.route.map(({ node, isNew }) => ({ ...pinned[node - 1], isNew }));
    const ordered = await shortestOrder(stops, origin, {
      effort: stops.length > MOST_STOPS_SEARCHED ? 0 : 1,
      pause,
    });
    ordered.filter(({ isNew }) => isNew).forEach(physician => add(physician, day));
  }
  dealt
    .filter(({ physician }) => !pinOf(physician))
    .forEach(need => need.days.forEach(day => add(need.physician, day)));
  return sortBy(planned, 'plannedDate');
};
