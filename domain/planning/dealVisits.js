import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { MOST_VISITS_A_DAY } from './rules.js';

// The first step of planning looks at the calendar alone. A `need` is one physician's `missing`
// visits, the `takenDates` of those they already have, and the `gap` wanted between any two.

const PASSES_AT_FULL_GAP = 12;
const MOST_PASSES = 40;
const NEEDS_BETWEEN_PAUSES = 50;
const ABOVE_LEVEL_COST = 1e3;
const OVERLOAD_COST = 1e6;

const daysClearOf = (days, { takenDates, gap }) =>
  days.filter(({ date }) => takenDates.every(taken => Math.abs(taken - date) >= gap));

const fits = (days, need) => {
  let [count, next] = [0, -Infinity];
  daysClearOf(days, need).forEach(({ date }) => {
    if (date >= next) [count, next] = [count + 1, date + need.gap];
  });
  return count >= need.missing;
};

/** The need with its gap narrowed until its visits fit the days. At 0 they have to share days. */
const narrowToFit = (days, need) =>
  need.gap > 0 && !fits(days, need) ? narrowToFit(days, { ...need, gap: need.gap - 1 }) : need;

/** The `count` cheapest of `days` that are `gap` apart, by dynamic programming. */
const cheapestSpacedDays = (days, count, gap, costOf) => {
  const costs = days.map(costOf);
  // Entry n is the best choice so far among the first n days.
  let choices = Array(days.length + 1).fill({ cost: 0 });
  for (let chosen = 0; chosen < count; chosen += 1) {
    const longer = [{ cost: Infinity }];
    for (let index = 0, clear = 0; index < days.length; index += 1) {
      while (days[clear].date + gap <= days[index].date) clear += 1;
      const cost = choices[clear].cost + costs[index];
      const isBetter = cost < longer[index].cost;
      longer.push(isBetter ? { cost, day: days[index], earlier: choices[clear] } : longer[index]);
    }
    choices = longer;
  }
  const unwind = ({ day, earlier }) => (day ? [...unwind(earlier), day] : []);
  return unwind(choices.at(-1));
};

const chooseDays = (days, need, costOf) => {
  const { missing, gap } = need;
  if (gap) return cheapestSpacedDays(daysClearOf(days, need), missing, gap, costOf);
  const everyDay = Array(Math.floor(missing / days.length)).fill(days);
  return [...everyDay.flat(), ...cheapestSpacedDays(days, missing % days.length, 1, costOf)];
};

/** The lowest daily load at which the days have room for `count` more visits. */
const evenLoadFor = (days, count) => {
  const roomAt = level => sumBy(days, ({ load }) => Math.max(0, level - load));
  let level = Math.ceil(count / days.length);
  while (roomAt(level) < count) level += 1;
  return level;
};

/**
 * Gives each need its `days`, and adds them to each day's `load`. It deals again and again until
 * every load is at the even `level` or one below. If wide gaps stand in the way they shrink to
 * `minGapDays`, and those that cannot be that wide anyway shrink to a day.
 */
export const dealVisits = async ({ days, needs, minGapDays, random, pause }) => {
  const level = evenLoadFor(days, sumBy(needs, 'missing'));
  // Chance settles ties, which lets a surplus wander from day to day until it finds room.
  const costOf = ({ load }) =>
    load +
    random() +
    (load >= level ? ABOVE_LEVEL_COST : 0) +
    (load >= MOST_VISITS_A_DAY ? OVERLOAD_COST : 0);
  const surplus = () => sumBy(days, ({ load }) => Math.max(0, load - level));
  const surplusAtFirst = surplus();
  const isEven = () => surplus() === surplusAtFirst && days.every(({ load }) => load >= level - 1);
  const shrunk = gap => Math.min(gap, gap < minGapDays ? 1 : minGapDays);

  const dealt = sortBy(needs, ({ missing }) => -missing).map(need => ({
    ...narrowToFit(days, need),
    days: [],
  }));
  for (let pass = 0; pass === 0 || (pass < MOST_PASSES && !isEven()); pass += 1) {
    for (const [index, need] of dealt.entries()) {
      if (index % NEEDS_BETWEEN_PAUSES === 0) await pause();
      if (pass === PASSES_AT_FULL_GAP) need.gap = shrunk(need.gap);
      for (const day of need.days) day.load -= 1;
      need.days = chooseDays(days, need, costOf);
      for (const day of need.days) day.load += 1;
    }
  }
  return { dealt, level };
};
