import { addListener } from '@reduxjs/toolkit';

import { SyncActions } from './actions';
import { createServerReads, createSignedInApi } from './api';
import { openStore } from './Store';
import { LIVE_JOBS, createSyncRunner, keepSyncing } from './sync';

/**
 * Everything that belongs to one signed-in user: their store, their calls to the server and their
 * sync. Each of `jobs` is started with the workspace and returns a function that stops it.
 */
export const openWorkspace = async (
  services,
  { account, deviceId, ...callbacks },
  jobs = [keepSyncing, ...LIVE_JOBS]
) => {
  const api = createSignedInApi(services, { account, ...callbacks });
  const { store, save, release } = await openStore({ ...services, api }, account.userId);
  const { queryClient, forget, forgetExpired } = createServerReads(
    services.openStorage(`reads-${account.userId}`)
  );
  const sync = createSyncRunner({ store, save, api, deviceId, services });

  const startsOver = action => SyncActions.pulled.match(action) && action.payload.startsOver;
  store.dispatch(addListener({ predicate: startsOver, effect: forget }));
  store.dispatch(addListener({ actionCreator: SyncActions.agedOut, effect: forgetExpired }));

  const workspace = { store, save, api, sync, queryClient, services };
  const stoppers = jobs.map(start => start(workspace));

  return {
    ...workspace,
    release,
    close: async ({ wipe = false } = {}) => {
      stoppers.forEach(stop => stop());
      await sync.stop();
      if (wipe) store.dispatch(SyncActions.wiped());
      queryClient.clear();
      await Promise.allSettled([save(), wipe && forget()]);
    },
  };
};
