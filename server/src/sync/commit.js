import { AUDIENCE, DEFINITIONS, withoutFieldTimes } from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { digest } from '../digest.js';

// A pull never splits a stamp, so a large write takes several.
const RECORDS_PER_STAMP = 100;
// NOTIFY carries 8,000 bytes at most.
const AUDIENCES_PER_NUDGE = 100;

const feedEntriesFor = ({ type, id, record }, { companyId, stamp, before, after }) => {
  const { audiences, datedOn } = DEFINITIONS[type];
  const filedFor = (version, isCurrent) => {
    const [audience, otherAudience = null] = audiences(version);
    return {
      companyId,
      id: digest(type, id, audience, otherAudience),
      stamp,
      type,
      recordId: id,
      audience,
      otherAudience,
      datedOn: (isCurrent && datedOn?.(version, after)) || null,
      body: isCurrent ? JSON.stringify(withoutFieldTimes(version)) : null,
    };
  };
  const previous = before.get(type, id);
  const left = previous && filedFor(previous, false);
  const current = record && filedFor(record, true);
  return [left?.id !== current?.id && left, current].filter(Boolean);
};

const storeWrites = async (transaction, companyId, writes, isNew) => {
  for (const [type, ofType] of Object.entries(groupBy(writes, 'type'))) {
    const [saved, removed] = partition(ofType, 'record');
    if (removed.length)
      await transaction.remove(type, { companyId, id: removed.map(({ id }) => id) });
    await transaction.save(
      type,
      saved.map(({ record }) => record),
      { areNew: saved.every(isNew) }
    );
  }
};

/**
 * Stores what the draft `after` wrote over the world `before`, files it in the feed from
 * `firstStamp` on, advances the locked `clock`, and nudges whom it concerns.
 * Resolves to the clock's stamp afterwards.
 */
export const commit = async (transaction, { clock, firstStamp, before, after }) => {
  const { companyId } = clock;
  const writes = after.writes();
  const isNew = ({ type, id }) => before.isKnownAbsent(type, id);
  await storeWrites(transaction, companyId, writes, isNew);

  const entries = writes
    .filter(({ type }) => DEFINITIONS[type])
    .flatMap((write, index) => {
      const stamp = firstStamp + Math.floor(index / RECORDS_PER_STAMP);
      return feedEntriesFor(write, { companyId, stamp, before, after });
    });
  if (!entries.length) return clock.stamp;

  const { stamp } = entries.at(-1);
  const setupStamp = entries.some(({ type }) => DEFINITIONS[type].isSetup)
    ? stamp
    : clock.setupStamp;
  await transaction.save('feedEntry', entries);
  await transaction.save(
    'issuedStamp',
    range(firstStamp, stamp + 1).map(id => ({ companyId, id }))
  );
  await transaction.save('clock', [{ ...clock, stamp, setupStamp }]);

  const audiences = uniq(entries.flatMap(entry => [entry.audience, entry.otherAudience])).filter(
    Boolean
  );
  await transaction.notify({
    companyId,
    stamp,
    audiences: audiences.length > AUDIENCES_PER_NUDGE ? [AUDIENCE.company] : audiences,
  });
  return stamp;
};
