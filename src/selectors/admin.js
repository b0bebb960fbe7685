import { DEFINITIONS, isCarriedBy } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';

import { sortByName } from '../utilities';
import { selectViewer } from './company';
import { selectAll, selectRecord, selectTable, selectWhere } from './records';
import { selectOutbox } from './sync';
import { selectFirstCarriedDay, selectRepsUnder } from './team';

/** `(state, cutOff)`: those whose invitation failed, or has been queued since before that time. */
export const selectUninvited = createSelector(
  [state => selectAll(state, 'user'), (_, cutOff) => cutOff],
  (users, cutOff) => {
    const isStuck = ({ invitation, syncState, updatedAt }) =>
      invitation === 'pending' && syncState !== 'local' && updatedAt < cutOff;
    return users.filter(user => user.active && (user.invitation === 'failed' || isStuck(user)));
  }
);

/** The active representatives, each with their territory, for a Select. */
export const selectRepOptions = createSelector(
  [state => selectRepsUnder(state, null), state => selectTable(state, 'territory')],
  (reps, territories) =>
    reps.map(({ id, name, territoryId }) => ({
      id,
      name,
      detail: territories.get(territoryId)?.name,
    }))
);

/** `(state, chosenId)`: the territories on offer, and the chosen one even if it is retired. */
export const selectTerritoryOptions = createSelector(
  [state => selectAll(state, 'territory'), (_, chosenId) => chosenId],
  (territories, chosenId) =>
    sortByName(territories.filter(({ id, retired }) => id === chosenId || !retired))
);

/** `(state, chosenId)`: the same for the people whom someone can report to. */
export const selectManagerOptions = createSelector(
  [state => selectAll(state, 'user'), (_, chosenId) => chosenId],
  (users, chosenId) =>
    sortByName(
      users.filter(({ id, active, role }) => id === chosenId || (active && role !== 'rep'))
    )
);

const hasAgedOff = (state, cycleId) =>
  selectRecord(state, 'cycle', cycleId)?.end < selectFirstCarriedDay(state);

/** `(state, cycleId)`: whether an admin's phone holds everybody's records of that cycle. */
export const selectCarriesWholeCycle = (state, cycleId) =>
  !selectViewer(state).mustPickTeam && !hasAgedOff(state, cycleId);

const selectSent = createSelector([state => state.database.sent], sent =>
  Array.from(sent.values())
);

/** When the server last acknowledged a change from this phone. */
export const selectLastSentAt = state => selectSent(state).at(-1)?.stamp ?? '';

const slotOf = ({ repId, productId }) => `${repId} ${productId}`;

const withChanges = (targets, changes, cycleId) => {
  const byId = new Map(targets.map(target => [target.id, target]));
  // The server lands a change on the target that it already has, whatever id the change gives.
  const storedIds = new Map(targets.map(target => [slotOf(target), target.id]));
  changes
    .filter(({ type }) => type === 'target')
    .forEach(({ recordId, fields, remove, syncState }) => {
      if (remove) {
        storedIds.delete(slotOf(byId.get(recordId) ?? {}));
        byId.delete(recordId);
      } else if (fields.cycleId === cycleId) {
        const id = storedIds.get(slotOf(fields)) ?? recordId;
        byId.set(id, { ...DEFINITIONS.target.blank, ...byId.get(id), ...fields, id, syncState });
      }
    });
  return Array.from(byId.values());
};

/**
 * `(state, cycleId, reading)`: everybody's targets in a cycle. Those that the phone does not carry
 * come from a `reading` of the server, `{ targets, lastSentAt }`, with later changes laid over it.
 */
export const selectCycleTargets = createSelector(
  [
    (_, cycleId) => cycleId,
    (_, __, reading) => reading,
    (state, cycleId) => selectWhere(state, 'target', 'cycleId', cycleId),
    hasAgedOff,
    selectViewer,
    selectSent,
    selectOutbox,
  ],
  (cycleId, reading, onPhone, isAgedOff, viewer, sent, outbox) => {
    const { targets = [], lastSentAt = '' } = reading ?? {};
    const laterChanges = [
      ...sent.filter(({ stamp }) => stamp > lastSentAt).map(({ change }) => change),
      ...outbox.map(change => ({ ...change, syncState: 'local' })),
    ];
    const isCarried = target => !isAgedOff && isCarriedBy(viewer, 'target', target);
    return [
      ...onPhone.filter(isCarried),
      ...withChanges(targets, laterChanges, cycleId).filter(target => !isCarried(target)),
    ];
  }
);
