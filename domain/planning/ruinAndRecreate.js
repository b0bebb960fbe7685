import memoize from 'lodash/memoize.js';

import { nearestFirst } from '../routes/distanceTable.js';

const FEWEST_DAYS = 2;
const MOST_DAYS = 5;
const LONGEST_RUN = 7;
const SHARE_FARTHEST_FIRST = 0.5;

/**
 * Returns `runTrial(allowedM, strainM)`. It takes runs of neighbouring visits out of a few days and
 * puts each back where it is cheapest. The outcome is kept if it costs at most `allowedM` more.
 */
export const createTrialRunner = (schedule, movable, random) => {
  const { table } = schedule;
  const below = limit => Math.floor(random() * limit);
  const farthestFirst = (first, second) => table[0][second.node] - table[0][first.node];

  const visitsAt = table.map(() => []);
  movable.forEach(visit => visitsAt[visit.node].push(visit));
  const visitsAround = memoize(node =>
    nearestFirst(table[node])
      .map(other => visitsAt[other])
      .filter(visits => visits.length)
  );

  const ruin = () => {
    const around = visitsAround(movable[below(movable.length)].node);
    const dayCount = FEWEST_DAYS + below(MOST_DAYS - FEWEST_DAYS + 1);
    for (let rank = 0; rank < around.length && schedule.touched.length < dayCount; rank += 1) {
      const visit = around[rank][below(around[rank].length)];
      if (visit.day?.keptRoute === null) {
        const { route } = visit.day;
        const count = 1 + below(Math.min(LONGEST_RUN, route.length));
        const first = Math.min(route.indexOf(visit) - below(count), route.length - count);
        schedule.removeRun(visit.day, Math.max(0, first), count);
      }
    }
  };

  const recreate = (budgetM, strainM) => {
    const waiting = schedule.removed;
    const isSorted = random() < SHARE_FARTHEST_FIRST;
    if (isSorted) waiting.sort(farthestFirst);
    for (let done = 0; done < waiting.length; done += 1) {
      const drawn = isSorted ? done : done + below(waiting.length - done);
      const visit = waiting[drawn];
      waiting[drawn] = waiting[done];
      waiting[done] = visit;
      if (!schedule.insert(visit, strainM, budgetM)) return false;
    }
    return schedule.addedM + schedule.strain * strainM <= budgetM;
  };

  return (allowedM, strainM) => {
    const budgetM = allowedM + schedule.strain * strainM;
    ruin();
    if (recreate(budgetM, strainM)) schedule.keep();
    else schedule.undo();
  };
};
