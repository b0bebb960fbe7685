import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { daysBetween } from '../dates.js';
import { insertStop } from '../routes/dayRoute.js';
import { MIN_GAP_DAYS, MOST_VISITS_A_DAY } from './rules.js';

/**
 * The `days` that one stop could move to, each `{ day, stops }`, best first by the planner's own
 * order: no warning, then no more than the even load, then the least driving, then the soonest.
 * `takenDays` are those of the physician's other visits.
 */
export const rankDays = ({ stop, days, takenDays, start }) => {
  const level = Math.ceil((sumBy(days, 'stops.length') + 1) / days.length);
  const rated = days.map(({ day, stops }) => ({
    day,
    load: stops.length,
    addedM: Math.round(insertStop(stops, stop, start).addedM),
    isCrowded: stops.length >= MOST_VISITS_A_DAY,
    isClose: takenDays.some(taken => Math.abs(daysBetween(taken, day)) < MIN_GAP_DAYS),
  }));
  return sortBy(rated, [
    ({ day }) => takenDays.includes(day),
    'isClose',
    'isCrowded',
    ({ load }) => load >= level,
    'addedM',
    'day',
  ]);
};
