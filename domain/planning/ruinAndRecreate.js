import { nearestFirst } from '../routes/distanceTable.js';
import { exchangeEnds } from './exchangeEnds.js';

const FEWEST_DAYS = 2;
const MOST_DAYS = 4;
const LONGEST_RUN = 5;
// A day's first visits fit many other days, so taking them out makes room at its far end.
const SHARE_MAKING_ROOM = 0.4;
const MOST_ROOM_MADE = 3;
const SHARE_FARTHEST_FIRST = 0.7;
const EXCHANGES_PER_TRIAL = 5;
const NEAREST_EXCHANGED = 12;

/**
 * Returns `runTrial(allowedM)`. It takes runs of neighbouring visits out of a few days and puts
 * each back where it is cheapest. The outcome is kept if it costs at most `allowedM` more. It also
 * tries a few exchanges, for what would be too many visits to move one by one.
 */
export const createTrialRunner = (schedule, movable, random) => {
  const { table } = schedule;
  const below = limit => Math.floor(random() * limit);
  const [fromStart] = table;
  const farthestFirst = (first, second) => fromStart[second.node] - fromStart[first.node];

  const visitsAt = table.map(() => []);
  movable.forEach(visit => visitsAt[visit.node].push(visit));
  const neighbourhoods = table.map(() => null);
  const anyNeighbourhood = () => {
    const { node } = movable[below(movable.length)];
    neighbourhoods[node] ??= nearestFirst(table[node])
      .map(other => visitsAt[other])
      .filter(visits => visits.length);
    return neighbourhoods[node];
  };

  const ruin = () => {
    const around = anyNeighbourhood();
    const dayCount = FEWEST_DAYS + below(MOST_DAYS - FEWEST_DAYS + 1);
    const makesRoom = random() < SHARE_MAKING_ROOM;
    for (let rank = 0; rank < around.length && schedule.touched.length < dayCount; rank += 1) {
      const visit = around[rank][below(around[rank].length)];
      const { day } = visit;
      if (day?.keptRoute === null) {
        const { route } = day;
        const count = 1 + below(Math.min(LONGEST_RUN, route.length));
        const first = Math.min(route.indexOf(visit) - below(count), route.length - count);
        schedule.removeRun(day, Math.max(0, first), count);
        if (makesRoom && rank > 0)
          schedule.removeRun(day, 0, Math.min(day.route.length, 1 + below(MOST_ROOM_MADE)));
      }
    }
  };

  const recreate = budgetM => {
    const waiting = schedule.removed;
    const isSorted = random() < SHARE_FARTHEST_FIRST;
    if (isSorted) waiting.sort(farthestFirst);
    for (let done = 0; done < waiting.length; done += 1) {
      const left = waiting.length - done;
      const drawn = done + below(isSorted && left > 2 ? 2 : left);
      const visit = waiting[drawn];
      waiting[drawn] = waiting[done];
      waiting[done] = visit;
      if (!schedule.insert(visit, budgetM)) return false;
    }
    return schedule.addedM + schedule.strain * schedule.strainM <= budgetM;
  };

  const exchange = allowedM => {
    const around = anyNeighbourhood();
    const visit = around[0][below(around[0].length)];
    for (let count = 0; count < EXCHANGES_PER_TRIAL; count += 1) {
      const near = around[below(Math.min(NEAREST_EXCHANGED, around.length))];
      exchangeEnds(schedule, visit, near[count % near.length], allowedM);
    }
  };

  return allowedM => {
    const budgetM = allowedM + schedule.strain * schedule.strainM;
    ruin();
    if (recreate(budgetM)) schedule.keep();
    else schedule.undo();
    exchange(allowedM);
  };
};
