import sumBy from 'lodash/sumBy.js';

import { assignRoutes, keepsGap } from './schedule.js';

const SWAPS_PER_DAY = 15;

// Squares are least when the gaps are equal. The gap round into the next cycle is one of them.
const bunchingOf = (visit, spanDays) => {
  if (!visit.siblings.length) return 0;
  if (!keepsGap(visit, visit.day)) return Infinity;
  const ahead = visit.siblings.map(({ day }) => (day.date - visit.day.date + spanDays) % spanDays);
  return Math.min(...ahead) ** 2 + (spanDays - Math.max(...ahead)) ** 2;
};

const swapRoutes = pair => assignRoutes(pair, [pair[1].route, pair[0].route]);

/** Spreads each physician's visits by swapping whole days, which adds no driving. */
export const spreadDays = async ({ days, spanDays, random, pause }) => {
  const free = days.filter(({ route }) => route.every(visit => visit.isMovable));
  const pick = () => free[Math.floor(random() * free.length)];
  const costOf = ({ route, load, least, most }) =>
    load < least || load > most ? Infinity : sumBy(route, visit => bunchingOf(visit, spanDays));

  for (let swap = 0; swap < SWAPS_PER_DAY * free.length; swap += 1) {
    if (swap % SWAPS_PER_DAY === 0) await pause();
    const pair = [pick(), pick()];
    const before = sumBy(pair, costOf);
    swapRoutes(pair);
    if (sumBy(pair, costOf) >= before) swapRoutes(pair);
  }
};
