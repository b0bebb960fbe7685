import { toIso } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';

import { NIL_ID as companyId } from './users.js';

// Counters that every server process shares. Each starts over when its window ends.

/** Adds to a counter, one caller at a time, and resolves to what it stood at before. */
export const addToCount = ({ store, clock }, id, windowMs, amount = 1) => {
  const now = clock.now();
  const fresh = { companyId, id, count: 0, expiresAt: toIso(now + windowMs) };
  return store.withLock('throttle', fresh, async (transaction, stored) => {
    const counter = stored.expiresAt > toIso(now) ? stored : fresh;
    const count = Math.max(0, counter.count + amount);
    await transaction.save('throttle', [{ ...counter, count }]);
    return counter.count;
  });
};

/** Turns `{ name: counterId }` into `{ name: count }`. */
export const readCounts = async ({ store, clock }, ids) => {
  const counters = await store.find('throttle', {
    companyId,
    id: Object.values(ids),
    expiresAt: { gt: toIso(clock.now()) },
  });
  return mapValues(ids, id => counters.find(counter => counter.id === id)?.count ?? 0);
};

export const clearCounts = ({ store }, ids) => store.remove('throttle', { companyId, id: ids });
