import { addListener } from '@reduxjs/toolkit';

import { SyncActions } from '../actions';
import { selectOutbox } from '../selectors';

const POLL_MS = 30000;
const AFTER_EDIT_MS = 0;
const AFTER_TYPING_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 16000;

/** How long to wait after some failures in a row: doubling from 1 s, plus up to half in jitter. */
export const retryDelayMs = failures =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 + Math.random() / 2);

/** Syncs now, after each edit, on reconnect, on foreground and every 30 s. Returns a stopper. */
export const keepSyncing = ({ store, save, sync, services }) => {
  let timer;
  let failures = 0;

  const syncIn = delayMs => {
    clearTimeout(timer);
    timer = setTimeout(sync.run, delayMs);
  };
  const syncAfresh = () => {
    failures = 0;
    sync.run();
  };
  const nextDelayMs = () => {
    const state = store.getState();
    if (state.sync.typingChangeId) return AFTER_TYPING_MS;
    return selectOutbox(state).length ? AFTER_EDIT_MS : POLL_MS;
  };
  const on = (actionCreator, effect) => store.dispatch(addListener({ actionCreator, effect }));

  const stoppers = [
    on(SyncActions.queued, () => syncIn(nextDelayMs())),
    on(SyncActions.finished, ({ payload: failure }) => {
      failures = failure ? failures + 1 : 0;
      syncIn(failure ? retryDelayMs(failures) : nextDelayMs());
    }),
    // The network's word triggers a sync but never forbids one: it is often wrong on poor signal.
    services.network.subscribe(isConnected => {
      store.dispatch(SyncActions.connectionChanged(isConnected));
      if (isConnected) syncAfresh();
    }),
    services.appState.subscribe(isActive => (isActive ? syncAfresh() : save())),
    () => clearTimeout(timer),
  ];

  sync.run();
  return () => stoppers.forEach(stop => stop());
};
