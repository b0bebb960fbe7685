import { RecordActions, SyncActions } from '../actions';
import { selectOutbox, selectSyncFailure } from '../selectors';
import { mayBeDueToBatch } from './batchSize';
import { createPull } from './pull';
import { createPush } from './push';

/**
 * Runs syncs one at a time: push, then pull, then save. `run()` resolves to the failure's
 * `{ code, message }` or to null, after a sync that began no earlier than the call.
 */
export const createSyncRunner = ({ store, save, api, deviceId, services }) => {
  const { clock, crashReporter } = services;
  const stopper = new AbortController();
  const push = createPush({ store, api, clock, deviceId, signal: stopper.signal });
  const pull = createPull({ store, api, clock, signal: stopper.signal });
  let current = Promise.resolve(null);
  let next = null;

  const failureOf = error => {
    const failure = { code: error.code ?? 'crash', message: error.message };
    const isNew = failure.code !== selectSyncFailure(store.getState())?.code;
    const isJustOffline = failure.code === 'unreachable' && !store.getState().sync.isConnected;
    if (isNew && !isJustOffline && !stopper.signal.aborted) crashReporter.report(error, 'sync');
    return failure;
  };

  const exchange = async () => {
    await push().catch(async error => {
      // A change that is turned away every time must not also keep the phone out of date.
      if (mayBeDueToBatch(error)) await pull();
      throw error;
    });
    await pull();
    store.dispatch(RecordActions.retryResent());
    if (selectOutbox(store.getState())[0]?.isResent) await exchange();
  };

  const syncOnce = async () => {
    next = null;
    if (stopper.signal.aborted) return null;
    store.dispatch(SyncActions.started());
    const failure = await exchange().then(() => null, failureOf);
    await save();
    store.dispatch(SyncActions.finished(failure));
    return failure;
  };

  return {
    run: () => {
      next ??= current.then(syncOnce);
      current = next;
      return next;
    },
    stop: () => {
      stopper.abort();
      return current;
    },
  };
};
