import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';

import { tryRoutes } from './exchangeEnds.js';
import { createTrialRunner } from './ruinAndRecreate.js';
import { Schedule, assignRoutes, strainAt } from './schedule.js';

// A round for each visit, within these limits. The clock plays no part, so results repeat.
const FEWEST_ROUNDS = 290;
const MOST_ROUNDS = 1500;
const MOST_WORK_PER_ROUND = 25000;
// Trading whole days costs nothing, and opens gaps that were in the way.
const SWAPS_PER_ROUND = 20;

// Both are in typical distances within the territory. `heat` is how much longer a trial may be and
// still be kept, and falls to nothing. The `price` of strain rises from one value to the other: a
// price, rather than a ban, lets visits pass through full days early on.
const SEARCHING = { heat: 0.2, price: [0.35, 8] };
const SETTLING = { heat: 0.005, price: [8, 1e5] };
const WITHIN_LIMITS = { heat: 0.2, price: [1e5, 1e5] };
const TRIFLE_SHARE_OF_HEAT = 0.4;

/** Moves visits between days to shorten the driving, by simulated annealing, within all limits. */
export const shortenDriving = async ({ days, table, effort, random, onProgress }) => {
  const movable = days.flatMap(({ route }) => route.filter(visit => visit.isMovable));
  if (!movable.length) return;
  const dealtRoutes = days.map(({ route }) => route);
  const meanDistanceFrom = from => meanBy(movable, ({ node }) => table[from][node]);
  const typicalM = 1 + Math.min(meanDistanceFrom(0), meanDistanceFrom(movable[0].node));
  const rounds = effort * clamp(movable.length, FEWEST_ROUNDS, MOST_ROUNDS);
  const workPerRound = Math.min(MOST_WORK_PER_ROUND, (2 * movable.length) ** 2);

  const swapDays = schedule => {
    const [day, other] = [random(), random()].map(share => days[Math.floor(share * days.length)]);
    const hasRoom = (host, { route }) =>
      !strainAt(host, host.load - host.route.length + route.length);
    if (hasRoom(day, other) && hasRoom(other, day))
      tryRoutes(schedule, [day, other], [other.route, day.route]);
  };

  const anneal = async (schedule, { heat, price: [firstPrice, lastPrice] }, isDone) => {
    const runTrial = createTrialRunner(schedule, movable, random);
    for (let round = 0; round < rounds && !isDone?.(); round += 1) {
      const heatM = typicalM * heat * (1 - round / rounds) ** 2;
      const strainM = typicalM * firstPrice * (lastPrice / firstPrice) ** (round / rounds);
      schedule.setPrices(Math.ceil(strainM), Math.floor(TRIFLE_SHARE_OF_HEAT * heatM));
      const workAtEnd = schedule.work + workPerRound;
      while (schedule.work < workAtEnd) runTrial(Math.floor(-heatM * Math.log(1 - random())));
      for (let swap = 0; swap < SWAPS_PER_ROUND; swap += 1) swapDays(schedule);
      await onProgress(round / rounds);
    }
  };

  const schedule = new Schedule(days, table);
  await anneal(schedule, SEARCHING);
  await anneal(schedule, SETTLING, () => schedule.strain === 0);
  if (schedule.strain === 0) return;

  // A cramped calendar can leave a strain that no trial removes. The deal itself had none.
  assignRoutes(days, dealtRoutes);
  await anneal(new Schedule(days, table), WITHIN_LIMITS);
};
