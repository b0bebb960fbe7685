import { createAction } from '@reduxjs/toolkit';

export const SyncActions = {
  /** `{ changes, replacedId?, isTyping? }` */
  queued: createAction('sync/queued'),
  pushStarted: createAction('sync/pushStarted'),
  /** `{ outcomes: [{ change, status, error, record }], stamp }` */
  pushed: createAction('sync/pushed'),
  /** `{ pages, startsOver, cursor }` */
  pulled: createAction('sync/pulled'),
  /** `{ [type]: ids }` */
  agedOut: createAction('sync/agedOut'),
  /** The server was restored from a backup, so what it acknowledged lately is queued again. */
  restoreNoticed: createAction('sync/restoreNoticed'),
  refusalDiscarded: createAction('sync/refusalDiscarded'),
  wiped: createAction('sync/wiped'),

  started: createAction('sync/started'),
  /** With the failure's `{ code, message }`, or null. */
  finished: createAction('sync/finished'),
  connectionChanged: createAction('sync/connectionChanged'),
  saveFailing: createAction('sync/saveFailing'),
};
