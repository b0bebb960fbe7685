import { DAY_MS, toIso } from '@dayround/domain';

import { prunePhotos } from './news/photos.js';
import { SYNC_MEMORY_MS } from './sync/cursor.js';

const pruneSignIns = async ({ store, clock }) => {
  const expiresAt = { lt: toIso(clock.now()) };
  await store.remove('signInCode', { expiresAt });
  await store.remove('throttle', { expiresAt });
  await store.remove('token', { kind: 'access', expiresAt });
  // An expired refresh token opens nothing, but still lets a deactivated phone be told to wipe.
  await store.remove('token', { expiresAt: { lt: toIso(clock.now() - SYNC_MEMORY_MS) } });
};

// Pulls stop relying on these a day sooner, so that processes whose clocks differ still agree.
const pruneSyncHistory = async ({ store, clock }, { companyId, stamp }) => {
  const oldest = clock.now() - SYNC_MEMORY_MS - DAY_MS;
  await store.remove('receipt', { companyId, updatedAt: { lt: toIso(oldest) } });
  await store.remove('issuedStamp', { companyId, id: { lt: Math.min(oldest, stamp) } });
  await store.remove('feedEntry', { companyId, body: null, stamp: { lt: oldest } });
};

/** Deletes what is no longer needed. Any number of processes may do so at once. */
export const prune = async services => {
  await pruneSignIns(services);
  for (const companyClock of await services.store.find('clock', {})) {
    await pruneSyncHistory(services, companyClock);
    await prunePhotos(services, companyClock.companyId);
  }
};

/** Prunes once the server listens, and daily until it closes. */
export const keepPruning = app => {
  let timer;
  let running;
  const run = () => {
    running = prune(app.services).catch(err => app.log.error({ err }, 'Pruning failed'));
  };
  app.addHook('onListen', async () => {
    run();
    timer = setInterval(run, DAY_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
};
