import { newOrderedId } from '@dayround/domain';
import { createAction } from '@reduxjs/toolkit';

import { messageDraftKey, selectRecord, threadFieldsFor, threadIdFor } from '../selectors';
import { LocalActions } from './LocalActions';
import { RecordActions } from './RecordActions';

/** Queues a message to `{ userId }` or `{ managerId }`. The first one also starts the thread. */
const send = (address, text) => (dispatch, getState) => {
  const { userId } = getState();
  const threadId = threadIdFor(userId, address);
  const start = { type: 'thread', fields: threadFieldsFor(userId, address) };
  const message = { type: 'message', id: newOrderedId(), fields: { threadId, text } };
  const hasStarted = selectRecord(getState(), 'thread', threadId);
  dispatch(RecordActions.saveAll(hasStarted ? [message] : [start, message]));
};

/** Marks a message, and all before it in its thread, as read on each of the user's devices. */
const markRead = ({ threadId, receivedAt }) =>
  RecordActions.create('threadRead', { threadId, readUpTo: receivedAt });

const keepDraft = (threadId, text) => LocalActions.keep(messageDraftKey(threadId), text || null);

export const MessageActions = {
  send,
  markRead,
  keepDraft,
  /** With the id of the thread that the user is looking at, or null. */
  watched: createAction('messages/watched'),
};
