import { eachDay, weekdayOf } from '../dates.js';

/** A day with more visits than this gets a warning. */
export const MOST_VISITS_A_DAY = 12;

/** Two visits to one physician get a warning unless they are at least this many days apart. */
export const MIN_GAP_DAYS = 4;

/** The days from `start` to `end` that are working days, are not off, and are not before `from`. */
export const openDaysOf = ({ start, end }, { from, workingDays, daysOff = [] }) =>
  eachDay(start, end).filter(
    day => day >= from && workingDays.includes(weekdayOf(day)) && !daysOff.includes(day)
  );
