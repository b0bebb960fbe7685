import {
  DAY_MS,
  DEFINITIONS,
  MINUTE_MS,
  eachDay,
  endOfDay,
  haversineM,
  toIso,
  weekdayOf,
} from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';

import { sampleId } from './company.js';

export const OWN_PRODUCT_IDS = ['corvanta', 'tensoril', 'lipexa'].map(sampleId);

const FREQUENCY = DEFINITIONS.cycle.blank.requiredFreq;
const RATINGS = [1, 2, 2, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5];
const COMMENTS = {
  1: 'Stopped prescribing after two patients reported dizziness.',
  2: 'Finds it dear next to the generic.',
  3: 'Wants to see the long-term data first.',
  4: 'Likes the once-daily dose for older patients.',
  5: 'Now the first choice for new patients.',
};
const NEXT_STEPS = [
  'Bring the renal dosing study.',
  'Invite to the evening symposium.',
  'Leave patient leaflets at reception.',
  null,
  null,
];

export const pickFrom = (values, random) => values[Math.floor(random() * values.length)];

export const isWorkday = day => weekdayOf(day) <= 5;

export const timeOn = (day, hour, timeZone) =>
  toIso(Date.parse(endOfDay(day, timeZone)) + 1 - DAY_MS + Math.round(hour * 60) * MINUTE_MS);

/** A cycle's visits, dealt down the list as by hand, with some today whatever the weekday. */
export const planVisits = ({ physicians, cycle, planId, today }) => {
  const days = eachDay(cycle.start, cycle.end).filter(day => isWorkday(day) || day === today);
  const visits = Object.entries(groupBy(physicians, 'class')).flatMap(([name, ofClass]) =>
    ofClass.flatMap((physician, index) =>
      range(FREQUENCY[name]).map(round => ({
        id: sampleId(`visit ${physician.id} ${cycle.name} ${round}`),
        physician,
        day: days[Math.floor(((round + index / ofClass.length) / FREQUENCY[name]) * days.length)],
      }))
    )
  );
  return Object.values(groupBy(visits, 'day')).flatMap(ofDay =>
    ofDay.map((visit, position) => ({
      ...visit,
      fields: { physicianId: visit.physician.id, planId, plannedDate: visit.day, position },
    }))
  );
};

/** The change that reports a planned visit, made `metresOff` east of the pin. */
export const reportVisit = (
  { id, physician, day, fields },
  { timeZone, random, metresOff = random() * 70, minutes = 6 + random() * 14, flagNote }
) => {
  const productIds = OWN_PRODUCT_IDS.filter((_, index) => index === 0 || random() < 0.5).slice(-2);
  const hour = 9 + fields.position * 0.8 + random() * 0.2;
  const submittedAt = timeOn(day, hour + minutes / 60, timeZone);
  return {
    type: 'visit',
    id,
    at: submittedAt,
    fields: {
      ...fields,
      state: 'submitted',
      checkInAt: timeOn(day, hour, timeZone),
      checkInLat: physician.lat + (random() - 0.5) * 0.0004,
      checkInLng:
        physician.lng + metresOff / haversineM(physician, { ...physician, lng: physician.lng + 1 }),
      checkInAccuracyM: Math.round(6 + random() * 20),
      submittedAt,
      products: productIds.map(productId => ({
        productId,
        minutes: pickFrom([3, 4, 5, 8], random),
        samples: pickFrom([0, 0, 2, 4], random),
      })),
      feedback: productIds.map(productId => {
        const rating = pickFrom(RATINGS, random);
        return { productId, rating, comment: random() < 0.25 ? COMMENTS[rating] : '' };
      }),
      nextSteps: pickFrom(NEXT_STEPS, random),
      flagNote,
    },
  };
};
