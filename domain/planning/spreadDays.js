import sumBy from 'lodash/sumBy.js';

import { assignRoutes, keepsGap, strainAt } from './schedule.js';

const SWAPS_PER_DAY = 15;
const LULL_WEIGHT = 4;

// Squares are least when the gaps are equal. The gap round into the next cycle is one of them.
const bunchingOf = (visit, spanDays) => {
  if (!visit.siblings.length) return 0;
  if (!keepsGap(visit, visit.day)) return Infinity;
  const ahead = visit.siblings.map(({ day }) => (day.date - visit.day.date + spanDays) % spanDays);
  return Math.min(...ahead) ** 2 + (spanDays - Math.max(...ahead)) ** 2;
};

// How near a light day is to the other light days, again round into the next cycle.
const lullAt = (day, days) => {
  const roomOf = ({ load, most }) => 1 - load / most;
  if (!roomOf(day)) return 0;
  const own = days.indexOf(day);
  return days.reduce((total, other, index) => {
    const steps = Math.abs(index - own);
    return steps
      ? total + (roomOf(day) * roomOf(other)) / Math.min(steps, days.length - steps)
      : total;
  }, 0);
};

const swapRoutes = pair => assignRoutes(pair, [pair[1].route, pair[0].route]);

/** Spreads out each physician's visits, and any light days, by swapping whole days, which adds no driving. */
export const spreadDays = async ({ days, spanDays, random, pause }) => {
  const free = days.filter(({ route }) => route.every(visit => visit.isMovable));
  const pick = () => free[Math.floor(random() * free.length)];
  const costOf = day =>
    strainAt(day, day.load)
      ? Infinity
      : sumBy(day.route, visit => bunchingOf(visit, spanDays)) +
        LULL_WEIGHT * spanDays * day.most * lullAt(day, days);

  for (let swap = 0; swap < SWAPS_PER_DAY * free.length; swap += 1) {
    if (swap % SWAPS_PER_DAY === 0) await pause();
    const pair = [pick(), pick()];
    const before = sumBy(pair, costOf);
    swapRoutes(pair);
    if (sumBy(pair, costOf) >= before) swapRoutes(pair);
  }
};
