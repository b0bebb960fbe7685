import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';

import { daysBetween } from '../dates.js';

/** The planner's days, with the load of the `visits` already on them. A `date` is a count of days. */
export const createCalendar = (dayNames, visits) => {
  const firstDay = min([...dayNames, ...visits.map(({ day }) => day)]);
  const dateOf = day => Math.round(daysBetween(firstDay, day));
  const visitsOn = groupBy(visits, 'day');
  const visitsTo = groupBy(visits, 'physicianId');

  const days = uniq(dayNames)
    .sort()
    .map(name => ({
      name,
      date: dateOf(name),
      placed: visitsOn[name] ?? [],
      load: visitsOn[name]?.length ?? 0,
      route: [],
      keptRoute: null,
    }));
  return {
    days,
    spanDays: Math.max(days.at(-1).date, ...Object.keys(visitsOn).map(dateOf)) + 1,
    takenDatesOf: ({ id }) => visitsTo[id]?.map(({ day }) => dateOf(day)) ?? [],
  };
};

/**
 * Starts each day's route with its placed visits, and adds the `dealt` ones. Physicians who have no
 * node have no pin: they count in a day's load, but are on no route.
 */
export const layRoutes = (days, dealt, nodeById) => {
  const addVisit = (physicianId, day, { gap = 0, isNew = false } = {}) => {
    const node = nodeById.get(physicianId);
    const visit = { node, day, keptDay: day, gap, isNew, isMovable: gap > 0, siblings: [] };
    if (node) day.route.push(visit);
    return visit;
  };

  days.forEach(day => day.placed.forEach(({ physicianId }) => addVisit(physicianId, day)));
  dealt.forEach(({ physician, gap, takenDates, days: dealtDays }) => {
    const added = dealtDays.map(day => addVisit(physician.id, day, { gap, isNew: true }));
    const all = [...added, ...takenDates.map(date => ({ day: { date } }))];
    added.forEach(visit => visit.siblings.push(...all.filter(other => other !== visit)));
  });
};
