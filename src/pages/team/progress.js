import { fill, todayStrings } from '../../localization';

/** How much of a day's visits is submitted, as a `ratio` and as `text`. Null for an empty day. */
export const progressOf = visits => {
  const total = visits.length;
  const done = visits.filter(({ state }) => state === 'submitted').length;
  return total ? { ratio: done / total, text: fill(todayStrings.progress, { done, total }) } : null;
};
