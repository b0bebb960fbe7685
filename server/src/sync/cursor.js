import { DAY_MS } from '@dayround/domain';

import { digest } from '../digest.js';

/** How long issued stamps, receipts and removals are kept. */
export const SYNC_MEMORY_MS = 120 * DAY_MS;

export const isForgotten = (clock, stamp, nowMs) =>
  stamp < Math.min(clock.stamp, nowMs - SYNC_MEMORY_MS);

/** Whether a phone that saw the stamp `seen` knows of writes that this database does not. */
export const wasRestoredSince = async ({ store, clock: time }, clock, seen) => {
  if (!seen || seen === clock.stamp || isForgotten(clock, seen, time.now())) return false;
  const issued = await store.find('issuedStamp', { companyId: clock.companyId, id: seen });
  return !issued.length;
};

export const entitlementOf = ({ user, carriedAudiences }) =>
  digest(user.role, ...[...carriedAudiences].sort()).slice(0, 16);

/**
 * A `view` holds what the phone was entitled to, the stamp at which its first pull began (it needs
 * no removals from before that), and the first day of field records that it keeps.
 */
export const encodeView = ({ entitlement, baseline, keptFrom }) =>
  `${entitlement}.${baseline}.${keptFrom}`;

export const decodeView = view => {
  const [, entitlement, baseline, keptFrom] = /^([\w-]+)\.(\d{1,15})\.([\d-]+)$/.exec(view) ?? [];
  return { entitlement, baseline: Number(baseline), keptFrom };
};
