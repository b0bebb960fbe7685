import { DEFINITIONS, Problem, shownTo, startBatch } from '@dayround/domain';

import { digest } from '../digest.js';

/** The ids in a change, as `{ type, id, field }`; the record's own has no `field`. */
const idsIn = ({ type, recordId, fields }) => [
  { type, id: recordId },
  ...DEFINITIONS[type].references
    .filter(({ list, field }) => !list && fields?.[field])
    .map(({ type: referred, field }) => ({ type: referred, id: fields[field], field })),
];

/** Asks for what nearly every change reads, which saves the rules a run. */
export const readAhead = (world, userId, changes) =>
  changes.forEach(change => {
    world.get('receipt', digest(userId, change.id));
    idsIn(change).forEach(({ type, id }) => world.get(type, id));
  });

const followRedirects = (world, userId, change) =>
  idsIn(change)
    .filter(({ type, id }) => DEFINITIONS[type].naturalKey && !world.get(type, id))
    .reduce((followed, { type, id, field }) => {
      const recordId = world.get('idRedirect', digest(userId, type, id))?.recordId ?? id;
      return field
        ? { ...followed, fields: { ...followed.fields, [field]: recordId } }
        : { ...followed, recordId };
    }, change);

/** `{ status, error }` for a refusal. Anything else is a fault of ours, and is thrown on. */
export const refusalOf = error => {
  if (!(error instanceof Problem)) throw error;
  return { status: error.status, error: error.toJSON() };
};

/** Applies each change that has no receipt yet. Returns the draft, and a result per change. */
export const runChanges = ({ world, user, changes, now }) => {
  const { id: userId, companyId } = user;
  const batch = startBatch({ world, userId });
  const draft = batch.world;

  const attempt = sent => {
    const change = followRedirects(draft, userId, sent);
    try {
      const { recordId } = batch.apply(change, now);
      if (recordId !== change.recordId && DEFINITIONS[change.type].naturalKey) {
        draft.put('idRedirect', {
          companyId,
          id: digest(userId, sent.type, sent.recordId),
          recordId,
        });
      }
      return { recordId, status: 200, error: null };
    } catch (error) {
      return { recordId: change.recordId, ...refusalOf(error) };
    }
  };

  const receipts = changes.map(change => {
    const id = digest(userId, change.id);
    if (!draft.get('receipt', id))
      draft.put('receipt', { companyId, id, updatedAt: now, ...attempt(change) });
    return draft.get('receipt', id);
  });

  const results = changes.map(({ id, type }, index) => {
    const { recordId, status, error } = receipts[index];
    const current = status === 200 || status === 409 ? draft.get(type, recordId) : undefined;
    return {
      id,
      status,
      record: shownTo(batch.currentViewer(), type, current),
      error: error ?? undefined,
    };
  });
  return { draft, results };
};
