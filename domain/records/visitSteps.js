import pick from 'lodash/pick.js';

import { MINUTE_MS, dayIn } from '../dates.js';
import { pointAt } from '../geography.js';
import { ensure, ensureValid } from '../problems.js';
import { ensureDecider } from '../rules/access.js';
import { pinAt } from '../rules/history.js';
import { flagVisit, measureVisit, reportErrors, visitLengthMs } from '../rules/visits.js';
import { ensureNoErrors } from '../validation.js';

// The steps of a visit's life. Each takes the visit and the edit, and returns the visit after it.

export const BEFORE_CHECK_IN = {
  state: 'new',
  checkInAt: null,
  checkInLat: null,
  checkInLng: null,
  checkInAccuracyM: null,
  checkInMocked: false,
  pinLat: null,
  pinLng: null,
  distanceM: null,
  products: [],
  feedback: [],
};

const REPORT_FIELDS = ['products', 'feedback', 'nextSteps', 'flagNote'];

// A phone may hold a visit without its physician, who was handed over; the kept pin then serves.
const measure = (visit, world) => {
  const physician = world.get('physician', visit.physicianId);
  return measureVisit(
    visit,
    physician ? pinAt(physician, visit.checkInAt) : pointAt(visit.pinLat, visit.pinLng)
  );
};

export const checkIn = (visit, { world, viewer, fields }) => {
  ensureValid(fields.checkInAt, 'checkInAt', 'Check in first');
  const point = pointAt(fields.checkInLat, fields.checkInLng);
  const arrived = {
    ...visit,
    state: 'pending',
    day: dayIn(fields.checkInAt, viewer.company.timeZone),
    checkInAt: fields.checkInAt,
    checkInLat: point?.lat ?? null,
    checkInLng: point?.lng ?? null,
    checkInAccuracyM: fields.checkInAccuracyM ?? null,
    checkInMocked: fields.checkInMocked ?? false,
  };
  return measure(arrived, world);
};

export const submit = (merged, { world, fields, at }) => {
  // What is submitted is what was on the screen, even if another device has drafted since.
  const visit = { ...merged, ...pick(fields, REPORT_FIELDS) };
  ensureNoErrors(reportErrors(visit, productId => world.get('product', productId).name));
  const claimedAt = fields.submittedAt ?? at;
  const submitted = measure(visit, world);
  submitted.state = 'submitted';
  submitted.submittedAt = claimedAt < visit.checkInAt ? visit.checkInAt : claimedAt;
  submitted.durationMin = Math.floor(visitLengthMs(submitted) / MINUTE_MS);
  const { physicianId, day } = visit;
  return flagVisit(
    submitted,
    world.some('visit', { physicianId, day, state: 'submitted' }).length > 0
  );
};

export const recordNotMet = (visit, { fields, at }) => {
  ensureValid(fields.plannedDate, 'plannedDate', 'Choose another day for the visit');
  const { reason, lat = null, lng = null } = fields.notMet;
  return {
    ...visit,
    ...BEFORE_CHECK_IN,
    plannedDate: fields.plannedDate,
    attempts: [...visit.attempts, { reason, at, lat, lng }],
  };
};

export const review = (visit, { viewer, fields, at }) => {
  ensureDecider(viewer, visit.repId);
  ensure(visit.flagReview, 'wrongState');
  if (visit.flagReview === fields.flagReview && visit.reviewedBy === viewer.user.id) return visit;
  ensure(visit.flagReview === 'open', 'alreadyDecided');
  return {
    ...visit,
    flagReview: fields.flagReview,
    reviewNote: fields.reviewNote ?? null,
    reviewedBy: viewer.user.id,
    reviewedAt: at,
  };
};
