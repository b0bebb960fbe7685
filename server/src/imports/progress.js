import { DAY_MS, toIso } from '@dayround/domain';
import noop from 'lodash/noop.js';

export const readProgress = async ({ store }, companyId, id) => {
  const [run] = await store.find('importRun', { companyId, id }, { fields: ['done', 'total'] });
  return run ?? { done: 0, total: null };
};

/** Runs `work(report)`, keeping each `report(done, total)` under `id` until it ends. */
export const withProgress = async ({ store, clock }, companyId, id, work) => {
  if (!id) return work(noop);
  // Left by a process that was killed mid-import.
  await store.remove('importRun', { companyId, updatedAt: { lt: toIso(clock.now() - DAY_MS) } });
  return work((done, total) =>
    store.save('importRun', [{ companyId, id, done, total, updatedAt: toIso(clock.now()) }])
  ).finally(() => store.remove('importRun', { companyId, id }));
};
