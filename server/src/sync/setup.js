import { SETUP_TYPES, worldOf } from '@dayround/domain';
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
