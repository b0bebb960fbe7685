import { ensure, ensureValid } from '../problems.js';
import { ensureAuthor, ensureDecider } from '../rules/access.js';

/**
 * Moves a plan or an order to `status` and adds the step to its history. `moves` gives, for each
 * status, where it is reached `from`, whether it `isDecision`, and the message if it `needsNote`.
 */
export const moveStatus = (record, { status, note }, moves, { viewer, at }) => {
  const { from, isDecision, needsNote } = moves[status];
  (isDecision ? ensureDecider : ensureAuthor)(viewer, record.repId);

  const lastMover = record.history.at(-1)?.by ?? record.repId;
  if (status === record.status && lastMover === viewer.user.id) return record;
  const wasDecidedByAnother = moves[record.status].isDecision && lastMover !== viewer.user.id;
  ensure(from.includes(record.status), wasDecidedByAnother ? 'alreadyDecided' : 'wrongState');
  if (needsNote) ensureValid(note?.trim(), 'note', needsNote);

  const step = { status, by: viewer.user.id, at, note: note ?? '' };
  return { ...record, status, history: [...record.history, step] };
};
