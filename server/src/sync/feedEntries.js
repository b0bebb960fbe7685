import { DEFINITIONS } from '@dayround/domain';

import { digest } from '../digest.js';

// What is unique to a record comes last, so that sorting bodies brings similar ones together.
const bodyOf = ({ id, updatedAt, fieldTimes, ...rest }) =>
  JSON.stringify(Object.assign(rest, { updatedAt, id }));

/** A write's entry in the feed, and an empty one for any audiences that its record has left. */
export const feedEntriesFor = ({ type, id, record }, { companyId, stamp, before, after }) => {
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
      body: isCurrent ? bodyOf(version) : null,
    };
  };
  const previous = before.get(type, id);
  const left = previous && filedFor(previous, false);
  const current = record && filedFor(record, true);
  return [left?.id !== current?.id && left, current].filter(Boolean);
};
