import { derivedId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE, ensureAuthor } from '../rules/access.js';
import { isInCycle } from '../rules/cycles.js';
import { NOT_MET_REASONS } from '../rules/visits.js';
import { ensureCalledOn, passVisitTo, removeVisit } from './customers.js';
import { ensureFrequencies } from './cyclePlan.js';
import { anyRole, defineRecord, repeatedProductError } from './defineRecord.js';
import * as field from './fields.js';
import { BEFORE_CHECK_IN, checkIn, recordNotMet, review, submit } from './visitSteps.js';

const { count, idOf, listOf, oneOf, optional, shape, text } = field;

const visitProduct = shape(
  {
    productId: idOf('product'),
    minutes: { ...count(0, LIMITS.minutesPerProduct), default: 0 },
    samples: { ...count(0, LIMITS.samplesPerProduct), default: 0 },
  },
  ['productId']
);

// A draft may hold a comment that has no rating yet.
const feedback = shape(
  {
    productId: idOf('product'),
    rating: { ...optional(count(1, 5)), default: null },
    comment: { ...optional(text(LIMITS.commentLength)), default: '' },
  },
  ['productId']
);

const isReview = ({ flagReview, state }) => !state && ['accepted', 'rejected'].includes(flagReview);
const isArrival = ({ state }) => state === 'pending' || state === 'submitted';
const isFieldWork = fields => isArrival(fields) || Boolean(fields.notMet);

const begin = (visit, edit) => {
  const physician = edit.referred('physician', visit.physicianId);
  if (isFieldWork(edit.fields)) ensureCalledOn(physician, edit);
  else {
    ensure(physician.territoryId === edit.viewer.user.territoryId, 'notYours');
    ensureValid(!physician.archived, 'physicianId', `${physician.name} is archived`);
  }
  const repId = edit.viewer.user.id;
  const removed = edit.world.get('deletedRecord', visit.id)?.record;
  const { formerRepIds, attempts } =
    removed?.physicianId === physician.id ? passVisitTo(removed, repId) : visit;
  return {
    ...visit,
    repId,
    formerRepIds,
    attempts,
    territoryId: physician.territoryId,
    physicianName: physician.name,
  };
};

const resume = (visit, edit) => {
  const { viewer, stored, fields } = edit;
  const { id } = viewer.user;
  const takesBack = visit.formerRepIds.includes(id) && visit.state === 'new' && isArrival(fields);
  if (takesBack) ensureCalledOn(edit.referred('physician', stored.physicianId), edit);
  else ensureAuthor(viewer, visit.repId);
  ensure(stored.state !== 'submitted', 'alreadySubmitted');
  ensure(fields.state !== 'new' || fields.notMet || stored.state === 'new', 'wrongState');
  ensureValid(
    visit.physicianId === stored.physicianId,
    'physicianId',
    'A visit cannot change its physician'
  );
  return takesBack ? passVisitTo(visit, id) : visit;
};

// Field work outlives its plan: it becomes unplanned rather than being refused.
const settlePlan = (visit, { world, stored, fields }) => {
  const isUnmoved = visit.planId === stored?.planId && visit.plannedDate === stored.plannedDate;
  if (!visit.planId || (isUnmoved && visit.repId === stored.repId)) return visit;
  const plan = world.get('cyclePlan', visit.planId);
  const cycle = plan?.repId === visit.repId && world.get('cycle', plan.cycleId);
  if (cycle && isInCycle(cycle, visit.plannedDate)) return visit;
  ensure(cycle || isFieldWork(fields), 'notYours');
  ensureValid(isFieldWork(fields), 'plannedDate', `The day is outside ${cycle.name}`);
  return { ...visit, planId: null };
};

const ensureSentPlanHolds = (world, { planId, physicianId, repId }) => {
  const plan = planId && world.get('cyclePlan', planId);
  if (!['submitted', 'approved'].includes(plan?.status)) return;
  const physician = world.get('physician', physicianId);
  if (physician?.ownerRepId === repId) ensureFrequencies(world, plan, [physician]);
};

const ownVisitId = (world, visitId, repId) => {
  const id = derivedId('visit', visitId, repId);
  return (world.get('visit', id)?.repId ?? repId) === repId ? id : ownVisitId(world, id, repId);
};

export const visit = defineRecord({
  fields: {
    physicianId: idOf('physician'),
    planId: optional({ ...idOf('cyclePlan'), mayBeGone: true }),
    plannedDate: field.day,
    position: count(0, 10000),
    state: oneOf(['new', 'pending', 'submitted']),
    checkInAt: optional(field.deviceTime),
    checkInLat: optional(field.latitude),
    checkInLng: optional(field.longitude),
    checkInAccuracyM: optional({ type: 'number', minimum: 0 }),
    checkInMocked: field.boolean,
    submittedAt: optional(field.deviceTime),
    products: listOf(visitProduct, LIMITS.productsPerVisit),
    feedback: listOf(feedback, LIMITS.productsPerVisit),
    nextSteps: optional(text()),
    flagNote: optional(text(LIMITS.commentLength)),
    flagReview: optional(oneOf(['open', 'accepted', 'rejected'])),
    reviewNote: optional(text(LIMITS.commentLength)),
  },
  commands: {
    notMet: shape(
      {
        reason: oneOf(NOT_MET_REASONS),
        lat: optional(field.latitude),
        lng: optional(field.longitude),
      },
      ['reason']
    ),
  },
  required: ['physicianId'],
  initial: {
    ...BEFORE_CHECK_IN,
    repId: null,
    territoryId: null,
    physicianName: null,
    day: null,
    position: 0,
    durationMin: null,
    flag: 'none',
    flagReasons: [],
    reviewedBy: null,
    reviewedAt: null,
    attempts: [],
    formerRepIds: [],
  },
  links: { repId: idOf('user'), territoryId: idOf('territory') },
  guarded: [
    ...['state', 'submittedAt', 'flagReview', 'reviewNote'],
    ...['checkInAt', 'checkInLat', 'checkInLng', 'checkInAccuracyM', 'checkInMocked'],
  ],
  audiences: ({ territoryId, repId }) => [AUDIENCE.territory(territoryId), AUDIENCE.workOf(repId)],
  window: 'cycles',
  datedOn: ({ state, flagReview, day }) =>
    state === 'pending' || flagReview === 'open' ? null : day,
  errors: record => ({
    products: repeatedProductError(record.products),
    feedback: repeatedProductError(record.feedback),
  }),
  allows: anyRole,

  // After a handover, two representatives may each make the same planned visit. The first to check
  // in keeps it, and the other's report becomes a visit of its own.
  claim: ({ world, viewer, stored, fields }) => {
    if (!stored.formerRepIds.includes(viewer.user.id)) return null;
    const ownId = ownVisitId(world, stored.id, viewer.user.id);
    if (world.get('visit', ownId)) return ownId;
    if (!isFieldWork(fields)) return null;
    return stored.state === 'new' && isArrival(fields) ? stored.id : ownId;
  },

  write: edit => {
    const { stored, merged, fields } = edit;
    if (stored && isReview(fields)) return review(stored, edit);

    let record = stored ? resume(merged, edit) : begin(merged, edit);
    if (fields.notMet) record = recordNotMet(record, edit);
    else if (isArrival(fields)) {
      if (record.state === 'new') record = checkIn(record, edit);
      if (fields.state === 'submitted') record = submit(record, edit);
    }
    const plannedDate = record.plannedDate ?? record.day;
    ensureValid(plannedDate, 'plannedDate', 'Planned date is required');
    return settlePlan(
      { ...record, plannedDate, day: record.state === 'new' ? plannedDate : record.day },
      edit
    );
  },

  afterWrite: ({ world, stored, fields }, record) => {
    if (!stored?.planId || record.planId === stored.planId || isFieldWork(fields)) return;
    const { status } = world.get('cyclePlan', stored.planId);
    ensureValid(
      ['draft', 'returned'].includes(status),
      'planId',
      'A visit cannot leave a sent plan'
    );
  },

  remove: ({ world, viewer, stored }) => {
    ensureAuthor(viewer, stored.repId);
    ensure(stored.state !== 'submitted', 'alreadySubmitted');
    ensure(stored.state === 'new', 'wrongState');
    removeVisit(world, stored);
    ensureSentPlanHolds(world, stored);
  },
});
