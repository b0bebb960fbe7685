import isEqual from 'lodash/isEqual.js';

import { dayIn } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE, ensureAuthor } from '../rules/access.js';
import { CUSTOMER_TYPES, ensureCalledOn } from './customers.js';
import { anyRole, defineRecord, repeatedProductError } from './defineRecord.js';
import {
  count,
  deviceTime,
  idOf,
  listOf,
  oneOf,
  optional,
  shape,
  shortText,
  text,
} from './fields.js';
import { moveStatus } from './statusMoves.js';

const MOVES = {
  open: { from: [] },
  approved: { from: ['open'], isDecision: true },
  rejected: { from: ['open'], isDecision: true, needsNote: 'Give a reason for rejecting' },
  delivered: { from: ['approved'], isDecision: true },
};

export const ORDER_STATUSES = Object.keys(MOVES);
export const REQUEST_TYPES = ['samples', 'literature', 'event support'];

const line = shape({ productId: idOf('product'), qty: { ...count(1), title: 'Quantity' } });

const placeWithCustomer = edit => {
  const { viewer, stored, merged } = edit;
  if (stored && CUSTOMER_TYPES.every(type => merged[`${type}Id`] === stored[`${type}Id`]))
    return {};
  const type = CUSTOMER_TYPES.find(candidate => merged[`${candidate}Id`]);
  if (!type) {
    ensure(viewer.user.territoryId, 'notAllowed');
    return { territoryId: viewer.user.territoryId, customerName: null };
  }
  const customer = edit.referred(type, merged[`${type}Id`]);
  ensureCalledOn(customer, edit);
  return { territoryId: customer.territoryId, customerName: customer.name };
};

const opening = ({ viewer, fields, at }) => {
  const createdAt = fields.createdAt ?? at;
  return {
    repId: viewer.user.id,
    createdAt,
    day: dayIn(createdAt, viewer.company.timeZone),
    history: [{ status: 'open', by: viewer.user.id, at: createdAt, note: '' }],
  };
};

const SUBSTANCE = ['kind', 'type', 'physicianId', 'pharmacyId', 'lines'];

// Here `note` is the decider's, and other fields say what the decision was made on.
const decide = edit => {
  const { stored, fields } = edit;
  ensure(stored, 'ownWork');
  const decided = moveStatus(stored, fields, MOVES, edit);
  const isAsSeen = field => fields[field] === undefined || isEqual(fields[field], stored[field]);
  ensure(SUBSTANCE.every(isAsSeen), 'editedSince');
  return decided;
};

export const orderRequest = defineRecord({
  fields: {
    kind: oneOf(['order', 'request']),
    type: shortText,
    physicianId: optional(idOf('physician')),
    pharmacyId: optional(idOf('pharmacy')),
    visitId: optional({ ...idOf('visit'), mayBeGone: true }),
    lines: listOf(line, LIMITS.linesPerOrder),
    note: text(),
    status: oneOf(ORDER_STATUSES),
    createdAt: deviceTime,
  },
  required: ['kind'],
  initial: {
    type: '',
    lines: [],
    note: '',
    status: 'open',
    repId: null,
    territoryId: null,
    customerName: null,
    day: null,
    history: [],
  },
  links: { repId: idOf('user'), territoryId: idOf('territory') },
  guarded: ['status', 'createdAt'],
  pairs: [['physicianId', 'pharmacyId']],
  audiences: ({ territoryId, repId }) => [AUDIENCE.territory(territoryId), AUDIENCE.workOf(repId)],
  window: 'cycles',
  datedOn: ({ status, day }) => (status === 'open' || status === 'approved' ? null : day),
  errors: ({ kind, type, physicianId, pharmacyId, lines }) => ({
    physicianId:
      (physicianId && pharmacyId && 'Choose a physician or a pharmacy, not both') ||
      (kind === 'order' && !physicianId && !pharmacyId && 'Choose a physician or a pharmacy'),
    lines:
      (kind === 'order' && !lines?.length && 'Add at least one product') ||
      repeatedProductError(lines),
    type: kind === 'request' && !type && 'Choose what you are asking for',
  }),
  allows: anyRole,

  write: edit => {
    const { world, viewer, stored, merged, fields } = edit;
    if (MOVES[fields.status]?.isDecision) return decide(edit);
    if (stored) {
      ensureAuthor(viewer, stored.repId);
      ensure(stored.status === 'open', 'alreadyDecided');
    }
    merged.lines.forEach(({ productId }) => {
      const { name, isCompetitor } = world.get('product', productId);
      ensureValid(!isCompetitor, 'lines', `${name} is a competitor's product`);
    });
    const isOwnVisit =
      merged.visitId && world.get('visit', merged.visitId)?.repId === viewer.user.id;
    return {
      ...merged,
      ...placeWithCustomer(edit),
      ...(!stored && opening(edit)),
      visitId: isOwnVisit ? merged.visitId : null,
    };
  },
});
