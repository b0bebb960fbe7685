import { DAY_MS, dayIn, toIso } from '../dates.js';
import { derivedId } from '../ids.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { valueAt, withHistory } from '../rules/history.js';
import { cyclePlan } from './cyclePlan.js';

// What physicians and pharmacies share: an owner, a territory, and records that follow them.

export const CUSTOMER_TYPES = ['physician', 'pharmacy'];
export const PLACEMENT_FIELDS = ['ownerRepId', 'territoryId'];

const FOLLOWERS = {
  physician: ['visit', 'orderRequest', 'marketShareEntry'],
  pharmacy: ['orderRequest'],
};

// How long a phone may go on working offline, unaware that a customer has gone to someone else.
const UNAWARE_MS = 45 * DAY_MS;

/** Refuses field work for a customer who is not, and lately was not, in the user's territory. */
export const ensureCalledOn = (customer, { viewer: { user }, at }) => {
  if (user.territoryId === customer.territoryId) return;
  const earliest = toIso(Date.parse(at) - UNAWARE_MS);
  const sharedLately = [...user.history, ...customer.history]
    .filter(
      move => move.field === 'territoryId' && move.at > earliest && move.at >= customer.createdAt
    )
    .map(move => toIso(Date.parse(move.at) - 1))
    .some(time => valueAt(user, 'territoryId', time) === valueAt(customer, 'territoryId', time));
  ensure(sharedLately, 'notYours');
};

/** The territory's representative, if it has exactly one. */
export const soleRepOf = (world, territoryId) => {
  const reps = world.find('user', { territoryId, role: 'rep', active: true });
  return reps.length === 1 ? reps[0] : null;
};

/** Settles a customer's owner and territory: either one implies the other. */
export const placeCustomer = ({ world, viewer, stored, merged, at }) => {
  const { user } = viewer;
  const changed = field => merged[field] !== (stored?.[field] ?? null);
  if (stored && !PLACEMENT_FIELDS.some(changed)) return merged;
  if (user.role === 'rep') {
    ensure(!stored, 'notAllowed');
    return { ...merged, ownerRepId: user.id, territoryId: user.territoryId };
  }

  if (!merged.ownerRepId && !merged.territoryId) {
    // Added in the field by someone who has been promoted since.
    const territoryId = valueAt(user, 'territoryId', at);
    ensureValid(territoryId, 'ownerRepId', 'Choose a representative');
    return { ...merged, territoryId, ownerRepId: soleRepOf(world, territoryId)?.id ?? null };
  }
  if (changed('ownerRepId') && merged.ownerRepId) {
    const owner = world.get('user', merged.ownerRepId);
    ensure(viewer.oversees(merged.ownerRepId), 'notYours');
    ensureValid(owner.role === 'rep', 'ownerRepId', `${owner.name} is not a representative`);
    return { ...merged, territoryId: owner.territoryId };
  }
  ensure(viewer.isIn(AUDIENCE.territory(merged.territoryId)), 'notYours');
  if (!changed('territoryId')) return merged;
  return { ...merged, ownerRepId: soleRepOf(world, merged.territoryId)?.id ?? null };
};

export const upcomingVisitsTo = (physician, { world, viewer, now }) =>
  world
    .find('visit', { physicianId: physician.id, state: 'new' })
    .filter(({ day }) => day >= dayIn(now, viewer.company.timeZone));

const successorPlanId = (world, { planId, companyId }, repId) => {
  const cycleId = planId && world.get('cyclePlan', planId)?.cycleId;
  if (!cycleId) return null;
  const [plan] = world.find('cyclePlan', { repId, cycleId });
  if (plan) return plan.id;
  const id = derivedId('cyclePlan', repId, cycleId);
  world.put('cyclePlan', { ...cyclePlan.blank, id, companyId, repId, cycleId });
  return id;
};

/** Gives a visit to another representative, remembering whose phone may still hold it. */
export const passVisitTo = (visit, repId) => ({
  ...visit,
  repId,
  formerRepIds: [...visit.formerRepIds, visit.repId].filter(id => id !== repId),
});

/** Removes a New visit. One with a past is remembered, since a phone may bring it back. */
export const removeVisit = (world, visit) => {
  const { id, companyId, formerRepIds, attempts } = visit;
  world.remove('visit', id);
  if (formerRepIds.length || attempts.length)
    world.put('deletedRecord', { id, companyId, type: 'visit', record: visit });
};

/** Takes a customer's history to its new territory, and its coming visits to its new owner. */
export const bringFollowers = (type, customer, previous, edit) => {
  const { world } = edit;
  const { id, territoryId, ownerRepId } = customer;
  if (territoryId !== previous.territoryId) {
    FOLLOWERS[type].forEach(follower =>
      world
        .find(follower, { [`${type}Id`]: id })
        .forEach(record => world.put(follower, { ...record, territoryId }))
    );
  }
  if (type !== 'physician' || PLACEMENT_FIELDS.every(field => customer[field] === previous[field]))
    return;

  // An overdue visit stays with its author, where it is reported as missed.
  upcomingVisitsTo(customer, edit)
    .filter(({ repId }) => repId === previous.ownerRepId || territoryId !== previous.territoryId)
    .forEach(visit => {
      if (!ownerRepId) removeVisit(world, visit);
      else {
        const planId = successorPlanId(world, visit, ownerRepId);
        world.put('visit', { ...passVisitTo(visit, ownerRepId), planId });
      }
    });
};

/** Moves every physician and pharmacy matching `where` to `{ ownerRepId, territoryId }`. */
export const reassignCustomers = (where, placement, edit) =>
  CUSTOMER_TYPES.forEach(type =>
    edit.world.find(type, where).forEach(previous => {
      const customer = withHistory({ ...previous, ...placement }, previous, PLACEMENT_FIELDS, edit);
      edit.world.put(type, customer);
      bringFollowers(type, customer, previous, edit);
    })
  );
