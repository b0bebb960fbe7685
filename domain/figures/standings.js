import { isInCycle } from '../rules/cycles.js';
import { valueAt } from '../rules/history.js';
import { visitOutcome } from './outcomes.js';

/**
 * A tally of how each of the frame's physicians stands: their owner, class and visits by outcome,
 * and their `exclusion` if they are not active and assigned.
 *
 * A visit counts for its physician whoever made it. Visits move between territories with their
 * physician, so an owner's phone always holds all that this needs.
 */
export const startStandings = frame => {
  const { cycle, endedAt, personIds, territoryIds, isTeam } = frame;
  const byId = new Map();
  const then = (physician, field) =>
    endedAt ? valueAt(physician, field, endedAt) : physician[field];

  const exclusionOf = (physician, ownerId) => {
    if (endedAt && physician.createdAt > endedAt) return 'addedLater';
    if (then(physician, 'archived')) return 'archived';
    return ownerId ? null : 'unassigned';
  };

  const takePhysician = physician => {
    const repId = then(physician, 'ownerRepId');
    const belongs = repId
      ? personIds.has(repId)
      : isTeam && territoryIds.includes(then(physician, 'territoryId'));
    if (!belongs) return;
    const physicianClass = then(physician, 'class');
    byId.set(physician.id, {
      id: physician.id,
      name: physician.name,
      repId,
      class: physicianClass,
      exclusion: exclusionOf(physician, repId),
      required: cycle.requiredFreq[physicianClass],
      valid: 0,
      awaitingReview: 0,
      unsubmitted: 0,
      rejected: 0,
    });
  };

  const takeVisit = visit => {
    if (visit.state === 'new' || !isInCycle(cycle, visit.day)) return;
    const standing = byId.get(visit.physicianId);
    if (standing) standing[visitOutcome(visit, frame)] += 1;
  };

  return {
    take: { physician: takePhysician, visit: takeVisit },
    finish: () => Array.from(byId.values()),
    /** 'share' or 'previousShare' for an entry that counts toward one of them. */
    figureOfEntry: ({ physicianId, cycleId }) =>
      byId.has(physicianId) &&
      ((cycleId === cycle.id && 'share') || (cycleId === frame.previousCycleId && 'previousShare')),
  };
};
