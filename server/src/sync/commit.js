import { AUDIENCE, DEFINITIONS } from '@dayround/domain';
import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { feedEntriesFor } from './feedEntries.js';

// A pull never splits a stamp, so a large write takes several.
const RECORDS_PER_STAMP = 100;
// NOTIFY carries 8,000 bytes at most.
const AUDIENCES_PER_NUDGE = 100;

const storeWrites = async (transaction, writes, { clock: { companyId }, before }) => {
  const [{ type }] = writes;
  const [saved, removed] = partition(writes, 'record');
  await Promise.all([
    removed.length && transaction.remove(type, { companyId, id: removed.map(({ id }) => id) }),
    transaction.save(
      type,
      saved.map(({ record }) => record),
      { areNew: saved.every(({ id }) => before.isKnownAbsent(type, id)) }
    ),
  ]);
};

const publish = async (transaction, writes, { clock, firstStamp, before, after }) => {
  const { companyId } = clock;
  const entries = flatMap(writes, (write, index) => {
    const stamp = firstStamp + Math.floor(index / RECORDS_PER_STAMP);
    return feedEntriesFor(write, { companyId, stamp, before, after });
  });
  if (!entries.length) return clock.stamp;

  const { stamp } = entries.at(-1);
  const setupStamp = entries.some(({ type }) => DEFINITIONS[type].isSetup)
    ? stamp
    : clock.setupStamp;
  const audiences = uniq(flatMap(entries, entry => [entry.audience, entry.otherAudience])).filter(
    Boolean
  );
  await Promise.all([
    transaction.save('feedEntry', entries),
    transaction.save(
      'issuedStamp',
      range(firstStamp, stamp + 1).map(id => ({ companyId, id }))
    ),
    transaction.save('clock', [{ ...clock, stamp, setupStamp }]),
    transaction.notify({
      companyId,
      stamp,
      audiences: audiences.length > AUDIENCES_PER_NUDGE ? [AUDIENCE.company] : audiences,
    }),
  ]);
  return stamp;
};

/**
 * Stores the `writes` of the draft `after` over the world `before`, files them in the feed from
 * `firstStamp` on, advances the locked `clock`, and nudges whom they concern. No statement waits for
 * another's reply. Resolves to the clock's stamp afterwards.
 */
export const commit = async (transaction, writes, context) => {
  const storing = Object.values(groupBy(writes, 'type')).map(ofType =>
    storeWrites(transaction, ofType, context)
  );
  const synced = writes.filter(({ type }) => DEFINITIONS[type]);
  const [stamp] = await Promise.all([publish(transaction, synced, context), ...storing]);
  return stamp;
};
