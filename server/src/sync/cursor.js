import { digest } from '../digest.js';

/** Whether a phone that saw the stamp `seen` knows of writes that this database does not. */
export const wasRestoredSince = async (store, { companyId, stamp }, seen) => {
  if (!seen || Date.parse(seen) === stamp) return false;
  const issued = await store.find('issuedStamp', { companyId, id: Date.parse(seen) });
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
