import { createViewer, isCarriedBy, toIso } from '@dayround/domain';

import { SyncActions } from '../actions';
import { ApiError } from '../api';
import {
  selectCarriedTeamId,
  selectCopiesWorld,
  selectCursor,
  selectIsReady,
  selectOutbox,
} from '../selectors';
import { createBatchSizer } from './batchSize';
import { PUSH_REPLY, checkedReply } from './replies';

const CHANGES_PER_PUSH = 250;

// A record outside what the phone pulls would never be updated or removed again.
const carriedFilter = state => {
  if (!selectIsReady(state)) return () => true;
  const viewer = createViewer(selectCopiesWorld(state), state.userId, selectCarriedTeamId(state));
  return (type, record) => isCarriedBy(viewer, type, record);
};

/** Returns a function that sends the outbox, in order, until it is empty. */
export const createPush = ({ store, api, clock, deviceId, signal }) => {
  const sized = createBatchSizer(CHANGES_PER_PUSH, clock);

  const pushBatch = async size => {
    store.dispatch(SyncActions.pushStarted());
    const changes = selectOutbox(store.getState()).slice(0, size);
    const seen = selectCursor(store.getState()).seen ?? undefined;
    const reply = await api.post(
      '/sync',
      { sentAt: toIso(clock.now()), deviceId, seen, changes },
      { signal }
    );
    const { results, stamp, restored } = checkedReply(PUSH_REPLY, reply);

    if (restored) return store.dispatch(SyncActions.restoreNoticed());
    if (changes.some(({ id }, index) => results[index]?.id !== id)) throw new ApiError();

    const isCarried = carriedFilter(store.getState());
    const outcomes = changes.map((change, index) => {
      const { status, error, record } = results[index];
      return {
        change,
        status,
        error,
        record: record && isCarried(change.type, record) ? record : null,
      };
    });
    return store.dispatch(SyncActions.pushed({ outcomes, stamp }));
  };

  return async () => {
    while (selectOutbox(store.getState()).length) await sized(pushBatch);
  };
};
