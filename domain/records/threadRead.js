import { toIso } from '../dates.js';
import { AUDIENCE } from '../rules/access.js';
import { anyRole, defineRecord } from './defineRecord.js';
import { idOf, time } from './fields.js';
import { ensureThreadMember } from './thread.js';

/** How far one user has read a thread: the `receivedAt` of the last message they saw. */
export const threadRead = defineRecord({
  fields: { threadId: idOf('thread'), readUpTo: time },
  required: ['threadId', 'readUpTo'],
  initial: { userId: null },
  links: { userId: idOf('user') },
  naturalKey: ({ threadId }, viewer) => ({ threadId, userId: viewer.user.id }),
  audiences: ({ userId }) => [AUDIENCE.person(userId)],
  allows: anyRole,
  write: ({ viewer, stored, merged, fields, referred }) => {
    ensureThreadMember(viewer, referred('thread', merged.threadId));
    // Reading never goes backwards, whichever device reports last.
    const marks = [stored?.readUpTo, fields.readUpTo].filter(Boolean).map(Date.parse);
    return { ...merged, readUpTo: toIso(Math.max(...marks)) };
  },
});
