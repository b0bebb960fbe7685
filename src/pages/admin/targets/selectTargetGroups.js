import { managerIdsOf } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';

import { adminStrings, counted } from '../../../localization';
import { scopeNameOf, selectRepOptions, selectTable } from '../../../selectors';
import { sortByName } from '../../../utilities';

const groupOf = (id, name, reps) => ({
  id,
  name,
  detail: counted(adminStrings.repCount, reps.length),
  repIds: reps.map(rep => rep.id),
});

/** Whom targets can be set for, as options with `repIds`: everyone, each team, and each person. */
export const selectTargetGroups = createSelector(
  [selectRepOptions, state => selectTable(state, 'user')],
  (reps, users) => {
    const userOf = id => users.get(id);
    const managers = Array.from(users.values()).filter(({ role }) => role !== 'rep');
    const teams = sortByName(managers).map(manager =>
      groupOf(
        manager.id,
        scopeNameOf(manager),
        reps.filter(({ id }) => managerIdsOf(userOf(id), userOf).includes(manager.id))
      )
    );
    return [
      groupOf('everyone', adminStrings.allReps, reps),
      ...teams,
      ...reps.map(rep => ({ ...rep, repIds: [rep.id] })),
    ].filter(({ repIds }) => repIds.length);
  }
);
