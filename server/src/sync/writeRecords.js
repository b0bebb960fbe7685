import { toIso } from '@dayround/domain';

import { commit } from './commit.js';
import { createWorkingSet } from './workingSet.js';

/**
 * The only way that synced records are written. Holding the company's clock, it calls
 * `decide({ settle, setup, now })`, which resolves to `{ draft, ...anything }`, and commits that draft.
 * Resolves to the same object plus its `writes` and the clock's `stamp`, and emits 'committed' for
 * work that must stay outside the lock, such as mail.
 */
export const writeRecords = async ({ store, clock: time, setupAt, events }, companyId, decide) => {
  const firstClock = { companyId, id: companyId, stamp: 0, setupStamp: 0 };
  const outcome = await store.withLock('clock', firstClock, async (transaction, clock) => {
    const firstStamp = Math.max(time.now(), clock.stamp + 1);
    const setup = await setupAt(transaction, clock);
    const { world, settle } = createWorkingSet(transaction, companyId, setup);
    const decided = await decide({ settle, setup, now: toIso(firstStamp) });
    const writes = decided.draft.writes();
    const stamp = await commit(transaction, writes, {
      clock,
      firstStamp,
      before: world,
      after: decided.draft,
    });
    return { ...decided, writes, stamp };
  });
  events.emit('committed', { companyId, writes: outcome.writes });
  return outcome;
};
