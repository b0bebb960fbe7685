import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';

import { createTrialRunner } from './ruinAndRecreate.js';
import { Schedule, assignRoutes } from './schedule.js';

// The work depends on the number of visits and never on the clock, so results repeat.
const ROUNDS_PER_VISIT = 0.85;
const FEWEST_ROUNDS = 200;
const MOST_ROUNDS = 600;
const TRIALS_PER_ROUND = 50;

// Each goes from its first value to its second, in typical distances within the territory. Heat is
// how much longer a trial may be and still be kept. A price on strain, rather than a ban, lets
// visits pass through full days early on.
const HEAT = [0.4, 0.005];
const STRAIN_PRICE = [0.16, 8];
const SETTLING_HEAT = [0.005, 0.005];
const SETTLING_PRICE = [8, 1e5];
const FORBIDDING_PRICE = [1e5, 1e5];

/** Moves visits between days to shorten the driving, by simulated annealing, within all limits. */
export const shortenDriving = async ({ days, table, effort, random, onProgress }) => {
  const movable = days.flatMap(({ route }) => route.filter(visit => visit.isMovable));
  if (!movable.length) return;
  const dealtRoutes = days.map(({ route }) => route);
  const meanDistanceFrom = from => meanBy(movable, ({ node }) => table[from][node]);
  const typicalM = 1 + Math.min(meanDistanceFrom(0), meanDistanceFrom(movable[0].node));
  const rounds = effort * clamp(ROUNDS_PER_VISIT * movable.length, FEWEST_ROUNDS, MOST_ROUNDS);
  const trials = Math.min(TRIALS_PER_ROUND, movable.length);

  const anneal = async (schedule, heat, price, isDone) => {
    const runTrial = createTrialRunner(schedule, movable, random);
    for (let round = 0; round < rounds && !isDone?.(); round += 1) {
      const metresOf = ([from, to]) => Math.ceil(typicalM * from * (to / from) ** (round / rounds));
      const [heatM, strainM] = [heat, price].map(metresOf);
      for (let trial = 0; trial < trials; trial += 1)
        runTrial(Math.floor(-heatM * Math.log(1 - random())), strainM);
      await onProgress(round / rounds);
    }
  };

  const schedule = new Schedule(days, table);
  await anneal(schedule, HEAT, STRAIN_PRICE);
  await anneal(schedule, SETTLING_HEAT, SETTLING_PRICE, () => schedule.strain === 0);
  if (schedule.strain === 0) return;

  // A cramped calendar can leave a strain that no trial removes. The deal itself had none.
  assignRoutes(days, dealtRoutes);
  await anneal(new Schedule(days, table), HEAT, FORBIDDING_PRICE);
};
