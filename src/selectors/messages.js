import { idForNew } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import takeRightWhile from 'lodash/takeRightWhile';
import uniqBy from 'lodash/uniqBy';

import { fill, messageStrings, teamStrings } from '../localization';
import { NO_VALUE, sortByName } from '../utilities';
import { selectViewer } from './company';
import { selectAll, selectTable } from './records';
import { selectCursor, selectIsOffline, selectLocal, selectRefusals } from './sync';

const NONE = [];
// Sorts after every time.
const NOT_YET = 'queued';

const arrivalOf = message => message.receivedAt ?? NOT_YET;

/** The order in which the server took messages, and within one push the order of writing. */
export const comesAfter = (message, other) => {
  if (message.receivedAt !== other.receivedAt) return arrivalOf(message) > arrivalOf(other);
  return message.sentAt === other.sentAt ? message.id > other.id : message.sentAt > other.sentAt;
};

// The table is all but in order already, so inserting costs one comparison a message.
const selectMessagesByThread = createSelector([state => selectTable(state, 'message')], table => {
  const byThread = {};
  table.forEach(message => {
    byThread[message.threadId] ??= [];
    const messages = byThread[message.threadId];
    let index = messages.length;
    for (; index && comesAfter(messages[index - 1], message); index -= 1)
      messages[index] = messages[index - 1];
    messages[index] = message;
  });
  return byThread;
});

/** A thread's messages on this phone, oldest first. */
export const selectMessagesIn = (state, threadId) =>
  selectMessagesByThread(state)[threadId] ?? NONE;

/** The user's own messages to a thread that the server would not take. */
export const selectRefusedMessagesIn = createSelector(
  [selectRefusals, state => state.userId, (_, threadId) => threadId],
  (refusals, senderId, threadId) =>
    refusals
      .map(({ change }) => change)
      .filter(({ type, fields }) => type === 'message' && fields.threadId === threadId)
      .map(({ recordId, fields, at }) => ({
        ...fields,
        id: recordId,
        senderId,
        sentAt: at,
        isRefused: true,
      }))
);

/** The fields of the thread at an address: `{ userId }` for a colleague, `{ managerId }` for a team. */
export const threadFieldsFor = (myId, { userId, managerId }) =>
  managerId ? { managerId } : { firstUserId: myId, secondUserId: userId };

export const threadIdFor = (myId, address) => idForNew('thread', threadFieldsFor(myId, address));

const addressOf = (myId, { managerId, firstUserId, secondUserId }) =>
  managerId ? { managerId } : { userId: firstUserId === myId ? secondUserId : firstUserId };

const nameOf = (state, userId) => selectTable(state, 'user').get(userId)?.name ?? NO_VALUE;

/** A message on one line, after its sender's name where the thread's title does not give it. */
export const selectMessagePreview = (state, { senderId, managerId, text }) => {
  const isMine = senderId === state.userId;
  const name = isMine ? messageStrings.you : nameOf(state, senderId);
  const preview = isMine || managerId ? fill(messageStrings.said, { name, text }) : text;
  return preview.replace(/\s+/g, ' ');
};

export const selectThreadTitle = (state, { userId, managerId }) => {
  if (managerId === state.userId) return messageStrings.myTeam;
  const name = nameOf(state, managerId ?? userId);
  return managerId ? fill(teamStrings.teamOf, { name }) : name;
};

const selectTeamThreads = createSelector(
  [selectViewer, state => selectAll(state, 'user')],
  ({ teamThreadIds, user }, users) =>
    teamThreadIds
      .filter(id => users.some(({ managerId }) => managerId === id))
      .map(managerId => ({ id: threadIdFor(user.id, { managerId }), managerId }))
);

/**
 * The user's threads, latest first, with their teams' even before anyone has written. Each is
 * `{ id, address, last, unread }`, where `unread` lists messages.
 */
export const selectThreads = createSelector(
  [
    state => selectAll(state, 'thread'),
    selectTeamThreads,
    selectMessagesByThread,
    state => selectAll(state, 'threadRead'),
    state => state.userId,
  ],
  (started, teams, messagesIn, reads, myId) => {
    const readUpTo = new Map(reads.map(read => [read.threadId, read.readUpTo]));
    const summaryOf = thread => {
      const messages = messagesIn[thread.id] ?? NONE;
      const isNew = message => arrivalOf(message) > (readUpTo.get(thread.id) ?? '');
      return {
        id: thread.id,
        address: addressOf(myId, thread),
        last: messages.at(-1),
        unread: takeRightWhile(messages, isNew).filter(({ senderId }) => senderId !== myId),
      };
    };
    const threads = uniqBy([...started, ...teams], 'id').map(summaryOf);
    return orderBy(threads, ({ last }) => (last ? arrivalOf(last) + last.sentAt : ''), 'desc');
  }
);

export const selectUnreadIn = (state, threadId) =>
  selectThreads(state).find(({ id }) => id === threadId)?.unread ?? NONE;

export const selectUnreadCount = state => sumBy(selectThreads(state), 'unread.length');

export const selectColleagues = createSelector(
  [state => selectAll(state, 'user'), state => state.userId],
  (users, myId) => sortByName(users.filter(({ id, active }) => active && id !== myId))
);

export const messageDraftKey = threadId => `messageDraft/${threadId}`;

export const selectMessageDraft = (state, threadId) =>
  selectLocal(state, messageDraftKey(threadId));

/** `(state, threadId)`: offline, only an old thread tries the server and says what is missing. */
export const selectAsksForOlder = (state, threadId) => {
  const copy = state.database.thread.get(threadId);
  return (
    Boolean(copy) &&
    (!selectIsOffline(state) || copy.updatedAt < selectCursor(state).keepFrom.recent)
  );
};
