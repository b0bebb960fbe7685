import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';

import { addDays, daysBetween, weekdayOf } from '../dates.js';
import { fraction } from './tallies.js';

/** The cycle's working days up to and including today, out of all of them. */
export const paceOf = ({ cycle, today, company }) => {
  const firstWeekday = weekdayOf(cycle.start);
  const workingOffsets = range(daysBetween(cycle.start, cycle.end) + 1).filter(offset =>
    company.workingDays.includes(((firstWeekday - 1 + offset) % 7) + 1)
  );
  const todayOffset = daysBetween(cycle.start, today);
  return fraction(
    workingOffsets.filter(offset => offset <= todayOffset).length,
    workingOffsets.length
  );
};

/** How many whole visits or units an actual lacks of the part of its target that `pace` expects. */
export const behindPace = ({ part, whole }, pace) =>
  pace.whole ? Math.max(0, Math.floor((whole * pace.part) / pace.whole) - part) : 0;

/** Returns a function from a day to the first day of its week. Weeks run from the cycle's start. */
export const weekStartsIn = ({ start }) => {
  const startOfWeek = memoize(week => addDays(start, 7 * week));
  const known = {};
  return day => {
    known[day] ??= startOfWeek(Math.floor(daysBetween(start, day) / 7));
    return known[day];
  };
};
