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

const feedEntriesFor = ({ type, id, record }, { before, after }) => {
  const { audiences, datedOn } = DEFINITIONS[type];
  const filedFor = version => {
    const [audience, otherAudience = null] = audiences(version);
    return {
      id: digest(type, id, audience, otherAudience),
      type,
      recordId: id,
      audience,
      otherAudience,
    };
  };
  const previous = before.get(type, id);
  const left = previous && { ...filedFor(previous), datedOn: null, body: null };
  const current = record && {
    ...filedFor(record),
    datedOn: datedOn?.(record, after) ?? null,
    body: JSON.stringify(withoutFieldTimes(record)),
  };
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
      return feedEntriesFor(write, { before, after }).map(entry => ({
        ...entry,
        companyId,
        stamp,
      }));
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
