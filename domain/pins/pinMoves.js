import { haversineM } from '../geography.js';
import { FAR_M, measureVisit } from '../rules/visits.js';

const reviewOf = ({ undone, decidedBy }) => {
  if (undone) return 'rejected';
  return decidedBy ? 'accepted' : 'open';
};

/**
 * Each time that representatives took a physician's pin more than 300 m, in one move or in several
 * short `steps`. Each is the history entry of its first step, with the last step's `to` and `by`,
 * the time it `endedAt`, and a `review` of open, accepted (kept) or rejected (undone).
 */
export const findLongPinMoves = (physician, isRep) => {
  const moves = [];
  let latestFirst = [];
  for (const step of physician.history.filter(({ field }) => field === 'pin')) {
    const continued = latestFirst.filter(({ undone }) => !undone || step.undone);
    latestFirst = step.from && step.to && isRep(step.by) ? [step, ...continued] : [];
    const index = latestFirst.findIndex(({ from }) => haversineM(from, step.to) > FAR_M);
    if (index >= 0) {
      const first = latestFirst[index];
      moves.push({
        ...first,
        id: `${physician.id} ${first.at}`,
        physicianId: physician.id,
        to: step.to,
        by: step.by,
        endedAt: step.at,
        steps: index + 1,
        distanceM: haversineM(first.from, step.to),
        review: reviewOf(first),
      });
      latestFirst = [];
    }
  }
  return moves;
};

/** Those of a physician's `visits` that undoing a move would flag as far. */
export const visitsRelyingOn = (move, visits) =>
  visits.filter(
    visit =>
      visit.state === 'submitted' &&
      visit.checkInAt >= move.at &&
      !visit.flagReasons.includes('far') &&
      measureVisit(visit, move.from).distanceM > FAR_M
  );
