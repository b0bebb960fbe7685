import { ensure } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { anyRole, defineRecord } from './defineRecord.js';
import { idOf, optional } from './fields.js';

export const threadAudiences = ({ managerId, firstUserId, secondUserId }) =>
  managerId
    ? [AUDIENCE.teamThread(managerId)]
    : [AUDIENCE.person(firstUserId), AUDIENCE.person(secondUserId)];

export const ensureThreadMember = (viewer, record) =>
  ensure(threadAudiences(record).some(viewer.isIn), 'notYours');

/** A manager's team (`managerId`), or two people in either order. */
export const thread = defineRecord({
  fields: {
    managerId: optional(idOf('user')),
    firstUserId: optional(idOf('user')),
    secondUserId: optional(idOf('user')),
  },
  required: [],
  naturalKey: ({ managerId = null, firstUserId = null, secondUserId = null }) => {
    const [first, second] = managerId ? [null, null] : [firstUserId, secondUserId].sort();
    return { firstUserId: first, secondUserId: second, managerId };
  },
  audiences: threadAudiences,
  errors: ({ managerId, firstUserId, secondUserId }) => {
    const isPair = firstUserId && secondUserId && firstUserId !== secondUserId;
    return { secondUserId: !managerId && !isPair && 'A thread needs a team or two people' };
  },
  allows: anyRole,
  write: ({ viewer, merged }) => {
    ensureThreadMember(viewer, merged);
    return merged;
  },
});
