import { ensure } from '../problems.js';
import { anyRole, defineRecord } from './defineRecord.js';
import { deviceTime, filledText, idOf } from './fields.js';
import { ensureThreadMember, threadAudiences } from './thread.js';

export const message = defineRecord({
  fields: { threadId: idOf('thread'), text: filledText(), sentAt: deviceTime },
  required: ['threadId', 'text'],
  initial: {
    senderId: null,
    recipientId: null,
    managerId: null,
    receivedAt: null,
    delivered: false,
  },
  links: { senderId: idOf('user') },
  audiences: ({ managerId, senderId, recipientId }) =>
    threadAudiences({ managerId, firstUserId: senderId, secondUserId: recipientId }),
  arrivesInOrder: true,
  window: 'recent',
  datedOn: ({ sentAt }) => sentAt.slice(0, 10),
  allows: anyRole,
  write: ({ viewer, stored, merged, referred, at, now, isPreview }) => {
    ensure(!stored, 'notAllowed');
    const thread = referred('thread', merged.threadId);
    ensureThreadMember(viewer, thread);
    const senderId = viewer.user.id;
    return {
      ...merged,
      senderId,
      recipientId: thread.firstUserId === senderId ? thread.secondUserId : thread.firstUserId,
      managerId: thread.managerId,
      sentAt: merged.sentAt ?? at,
      receivedAt: isPreview ? null : now,
      delivered: !isPreview,
    };
  },
});
