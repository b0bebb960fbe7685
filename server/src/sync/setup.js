import { SETUP_TYPES, createViewer, worldOf } from '@dayround/domain';
import { LRUCache } from 'lru-cache';

const COMPANIES_CACHED = 200;

const loadSetup = async (store, companyId) => {
  const tables = {};
  for (const type of SETUP_TYPES) {
    const records = await store.find(type, { companyId });
    tables[type] = new Map(records.map(record => [record.id, record]));
  }
  return worldOf(tables);
};

/**
 * Returns `setupAt(store, clock)`, which resolves to a world of a company's set-up records. Every
 * request needs them, so they are cached for as long as the clock row says that none has changed.
 */
export const createSetupCache = () => {
  const cache = new LRUCache({ max: COMPANIES_CACHED });
  return async (store, { companyId, setupStamp }) => {
    const cached = cache.get(companyId);
    if (cached?.setupStamp === setupStamp) return cached.world;
    const world = await loadSetup(store, companyId);
    cache.set(companyId, { setupStamp, world });
    return world;
  };
};

const viewersOf = new WeakMap();

/** A user's viewer, kept for as long as the set-up and their choice of team stay the same. */
export const viewerOf = (setup, userId, teamId) => {
  const viewers = viewersOf.get(setup) ?? viewersOf.set(setup, new Map()).get(setup);
  const kept = viewers.get(userId);
  if (kept && kept.teamId === teamId) return kept.viewer;
  const viewer = createViewer(setup, userId, teamId);
  viewers.set(userId, { teamId, viewer });
  return viewer;
};
