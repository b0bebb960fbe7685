import { addDays, findFlagCause, findLongPinMoves, teamOf } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';

import { fill, teamStrings } from '../localization';
import { sortByName } from '../utilities';
import { selectCycles, selectOverseenReps, selectViewer } from './company';
import { selectAll, selectTable, selectWhere } from './records';
import { selectCarriedTeamId, selectCursor } from './sync';

/** Finished field records from before this day are on the server only. */
export const selectFirstCarriedDay = state => selectCursor(state).keepFrom?.cycles;

/** `(state, today)`: the cycles that have begun and that the phone still carries, latest first. */
export const selectBegunCycles = createSelector(
  [selectCycles, selectFirstCarriedDay, (_, today) => today],
  (cycles, firstDay, today) =>
    cycles.filter(({ start, end }) => start <= today && end >= firstDay).reverse()
);

/** `(state, headId)`: the active representatives of a manager, or all those overseen without one. */
export const selectRepsUnder = createSelector(
  [selectOverseenReps, state => selectAll(state, 'user'), (_, headId) => headId],
  (reps, users, headId) => {
    const team = new Set(headId ? teamOf(users, headId) : reps);
    return reps.filter(rep => rep.active && (rep.id === headId || team.has(rep)));
  }
);

/** Those whom anyone reports to, among the user and the people overseen. */
export const selectTeamHeads = createSelector([selectViewer], ({ people }) => {
  const managerIds = new Set(people.map(({ managerId }) => managerId));
  return sortByName(people.filter(({ id }) => managerIds.has(id)));
});

/** A representative's name, or for anyone else their team's. */
export const scopeNameOf = ({ name, role }) =>
  role === 'rep' ? name : fill(teamStrings.teamOf, { name });

/** Whose records the phone carries, to stand beside a count. Undefined if it carries everyone's. */
export const selectCarriedTeamName = createSelector(
  [selectViewer, selectCarriedTeamId],
  ({ mustPickTeam, people }, headId) => {
    if (!mustPickTeam) return undefined;
    const head = people.find(({ id }) => id === headId);
    return head ? scopeNameOf(head) : teamStrings.noTeamChosen;
  }
);

const decidable = (records, viewer) => records.filter(({ repId }) => viewer.oversees(repId));

export const selectPlansToDecide = createSelector(
  [state => selectWhere(state, 'cyclePlan', 'status', 'submitted'), selectViewer],
  decidable
);

export const selectOrdersToDecide = createSelector(
  [state => selectWhere(state, 'orderRequest', 'status', 'open'), selectViewer],
  decidable
);

/** `(state, review)`: the team's flagged visits that are open, accepted or rejected, newest first. */
export const selectFlaggedVisits = createSelector(
  [(state, review) => selectWhere(state, 'visit', 'flagReview', review), selectViewer],
  (visits, viewer) => orderBy(decidable(visits, viewer), 'checkInAt', 'desc')
);

/** `(state, review)`: the same for pins that representatives moved far. */
export const selectPinMoves = createSelector(
  [
    state => selectAll(state, 'physician'),
    state => selectTable(state, 'user'),
    (_, review) => review,
  ],
  (physicians, users, review) => {
    const isRep = userId => users.get(userId)?.role === 'rep';
    const moves = physicians.flatMap(physician => findLongPinMoves(physician, isRep));
    return orderBy(
      moves.filter(move => move.review === review),
      'endedAt',
      'desc'
    );
  }
);

/** `(state, visit)`: see `findFlagCause`. Only visits that the user may accept are `explained`. */
export const selectFlagCause = createSelector(
  [
    (_, visit) => visit,
    (state, visit) => selectWhere(state, 'visit', 'physicianId', visit.physicianId),
    (state, visit) => selectWhere(state, 'visit', 'repId', visit.repId),
    state => selectTable(state, 'physician'),
    selectViewer,
  ],
  (visit, toPhysician, byRep, physicians, viewer) => {
    const cause = findFlagCause(visit, union(toPhysician, byRep), id => physicians.get(id));
    return cause && { ...cause, explained: decidable(cause.explained ?? [], viewer) };
  }
);

const OUTCOME_DAYS = 14;

const DECISIONS_ON = {
  visit: ({ flagReview: outcome, reviewedBy: by, reviewedAt: at, reviewNote: note }) =>
    outcome && outcome !== 'open' ? [{ outcome, by, at, note }] : [],
  orderRequest: ({ status: outcome, history }) =>
    outcome === 'open' ? [] : [{ ...history.at(-1), outcome }],
  physician: ({ history }, userId) =>
    history
      .filter(({ undone, by }) => undone && by === userId)
      .slice(-1)
      .map(({ decidedBy: by, decidedAt: at }) => ({ outcome: 'undone', by, at })),
};

const isSetback = ({ outcome }) => outcome === 'rejected' || outcome === 'undone';

const selectMine = type => state => selectWhere(state, type, 'repId', state.userId);

/** `(state, today)`: the latest decision on each piece of the user's work, if recent, setbacks first. */
export const selectOutcomes = createSelector(
  [
    selectMine('visit'),
    selectMine('orderRequest'),
    state => selectAll(state, 'physician'),
    state => state.userId,
    (_, today) => today,
  ],
  (visit, orderRequest, physician, userId, today) => {
    const since = addDays(today, -OUTCOME_DAYS);
    const outcomes = Object.entries({ visit, orderRequest, physician }).flatMap(([type, records]) =>
      records.flatMap(record =>
        DECISIONS_ON[type](record, userId)
          .filter(({ at }) => at >= since)
          .map(decision => ({ ...decision, id: `${record.id} ${decision.at}`, type, record }))
      )
    );
    return orderBy(outcomes, [isSetback, 'at'], ['desc', 'desc']);
  }
);
