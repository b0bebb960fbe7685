import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { daysBetween } from '../dates.js';
import { CLASSES, countsTowardPlan, findShortfalls } from '../rules/frequency.js';
import { MIN_GAP_DAYS, MOST_VISITS_A_DAY } from './rules.js';

const crowdedDays = visits =>
  Object.entries(groupBy(visits, 'day'))
    .filter(([, ofDay]) => ofDay.length > MOST_VISITS_A_DAY)
    .map(([day, ofDay]) => ({ id: day, kind: 'crowded', day, count: ofDay.length }));

const closeVisits = visits =>
  Object.values(groupBy(sortBy(visits, 'day'), 'physicianId')).flatMap(inOrder =>
    inOrder
      .slice(1)
      .map(({ id, day, physicianId }, index) => {
        const earlierDay = inOrder[index].day;
        return { id, kind: 'close', day, earlierDay, physicianId };
      })
      .filter(({ day, earlierDay }) => daysBetween(earlierDay, day) < MIN_GAP_DAYS)
  );

/**
 * How one cycle's `visits` stand: the `shortfalls` that block sending, the `warnings` that do not,
 * and `counts` per class, in which extra visits to one physician never make up for another's.
 */
export const reviewPlan = ({ physicians, visits, requiredFreq }) => {
  const counted = visits.filter(countsTowardPlan);
  const shortfalls = findShortfalls({ physicians, visits, requiredFreq });
  const counts = CLASSES.map(name => {
    const isOfClass = physician => physician.class === name && !physician.archived;
    const required = physicians.filter(isOfClass).length * requiredFreq[name];
    const short = shortfalls.filter(({ physician }) => isOfClass(physician));
    return { class: name, required, planned: required - sumBy(short, 'missing') };
  });
  const warnings = sortBy([...crowdedDays(counted), ...closeVisits(counted)], 'day');
  return { shortfalls, counts, warnings };
};
