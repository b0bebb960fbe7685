import { eachDay } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE, ensureAuthor } from '../rules/access.js';
import { findShortfalls, shortfallText } from '../rules/frequency.js';
import { agesWithItsCycle, anyRole, defineRecord } from './defineRecord.js';
import { day, idOf, latitude, listOf, longitude, oneOf, optional, text } from './fields.js';
import { moveStatus } from './statusMoves.js';

const MOVES = {
  draft: { from: ['submitted', 'returned'] },
  submitted: { from: ['draft', 'returned'] },
  approved: { from: ['submitted'], isDecision: true },
  returned: { from: ['submitted'], isDecision: true, needsNote: 'Say what should change' },
};

const SHORTFALLS_NAMED = 10;

/** Refuses, by name, if the plan leaves any of `physicians` below their frequency. */
export const ensureFrequencies = (world, plan, physicians) => {
  const { start, end, requiredFreq } = world.get('cycle', plan.cycleId);
  const visits = eachDay(start, end).flatMap(date =>
    world.find('visit', { day: date, repId: plan.repId })
  );
  const shortfalls = findShortfalls({ physicians, visits, requiredFreq });
  const named = shortfalls
    .slice(0, SHORTFALLS_NAMED)
    .map(({ physician, missing }) => `${physician.name}: ${shortfallText(missing)}`);
  if (shortfalls.length > named.length) named.push(`and ${shortfalls.length - named.length} more`);
  ensureValid(!shortfalls.length, 'status', named.join('; '));
};

export const cyclePlan = defineRecord({
  fields: {
    cycleId: idOf('cycle'),
    status: oneOf(Object.keys(MOVES)),
    managerNote: optional(text()),
    daysOff: listOf(day, LIMITS.cycleDays),
    startLat: optional(latitude),
    startLng: optional(longitude),
  },
  required: ['cycleId'],
  initial: { repId: null, status: 'draft', daysOff: [], history: [] },
  links: { repId: idOf('user') },
  guarded: ['status', 'managerNote'],
  pairs: [['startLat', 'startLng']],
  naturalKey: ({ cycleId }, viewer) => ({ repId: viewer.user.id, cycleId }),
  audiences: ({ repId }) => [AUDIENCE.workOf(repId)],
  ...agesWithItsCycle,
  allows: anyRole,

  write: edit => {
    const { world, viewer, stored, merged, fields } = edit;
    const { status, managerNote = null } = fields;
    if (MOVES[status]?.isDecision) {
      const decided = moveStatus(stored ?? merged, { status, note: managerNote }, MOVES, edit);
      return decided === stored ? stored : { ...decided, managerNote };
    }

    ensureAuthor(viewer, merged.repId);
    ensure(stored || viewer.user.role === 'rep', 'notAllowed');
    if (!status) return merged;
    const plan = moveStatus(merged, { status }, MOVES, edit);
    if (status === 'submitted') {
      ensureFrequencies(world, plan, world.find('physician', { ownerRepId: plan.repId }));
    }
    return plan;
  },
});
