import { fields, toIso, withoutFieldTimes } from '@dayround/domain';
import unionBy from 'lodash/unionBy.js';

const PAGE_SIZE = 50;

export const beforeSchema = {
  ...fields.time,
  description: "The previous page's `next`; left out for the newest page",
};

/**
 * One page of the records that match, newest first by the time in `field`: `{ records, next }`,
 * where `next` is the `before` of the following page, or null after the last.
 */
export const pageBefore = async (store, type, where, field, before) => {
  const found = await store.find(
    type,
    { ...where, ...(before && { [field]: { lt: toIso(before) } }) },
    { newestFirstBy: field, limit: PAGE_SIZE }
  );
  const next = found[PAGE_SIZE - 1]?.[field] ?? null;
  // Records of one instant stay on one page, or the next would skip some.
  const ties = next ? await store.find(type, { ...where, [field]: next }) : [];
  return { records: unionBy(found, ties, 'id').map(withoutFieldTimes), next };
};
