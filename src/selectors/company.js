import { createViewer, worldOf } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { sortByName } from '../utilities';
import { selectAll, selectRecord, selectTable } from './records';
import { selectCarriedTeamId } from './sync';

export const selectMe = state => selectRecord(state, 'user', state.userId);

export const selectCompany = state => selectAll(state, 'company')[0];

/** What the signed-in user may see and decide. */
export const selectViewer = createSelector(
  [
    state => selectTable(state, 'company'),
    state => selectTable(state, 'territory'),
    state => selectTable(state, 'user'),
    state => state.userId,
    selectCarriedTeamId,
  ],
  (company, territory, user, userId, teamId) =>
    createViewer(worldOf({ company, territory, user }), userId, teamId)
);

export const selectCycles = createSelector([state => selectAll(state, 'cycle')], cycles =>
  sortBy(cycles, 'start')
);

/** The company's own products that are still on offer. */
export const selectOwnProducts = createSelector([state => selectAll(state, 'product')], products =>
  sortByName(products.filter(({ isCompetitor, retired }) => !isCompetitor && !retired))
);

const repsAmong = people => sortByName(people.filter(({ role }) => role === 'rep'));

/** The representatives whose field records this phone carries. */
export const selectCarriedReps = createSelector([selectViewer], viewer =>
  repsAmong(viewer.carried.people)
);

/** Every representative whom the user oversees, carried on this phone or not. */
export const selectOverseenReps = createSelector([selectViewer], viewer =>
  repsAmong(viewer.people)
);
