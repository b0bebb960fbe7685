import { RECORD_TYPES } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

const NO_CURSOR = {};

export const CARRIED_TEAM = 'carriedTeam';

/** A value kept with `LocalActions.keep`. */
export const selectLocal = (state, id) => state.database.local.get(id)?.value;

export const selectCarriedTeamId = state => selectLocal(state, CARRIED_TEAM);

export const selectCursor = state => state.database.cursor.get('cursor') ?? NO_CURSOR;

export const selectClockOffset = state => selectCursor(state).clockOffset ?? 0;

export const selectSyncedAt = state => selectCursor(state).syncedAt;

/** Whether the first sync has brought enough to open the app. */
export const selectIsReady = state =>
  Boolean(selectSyncedAt(state)) &&
  state.database.user.has(state.userId) &&
  state.database.company.size > 0;

export const selectCopyCount = state => sumBy(RECORD_TYPES, type => state.database[type].size);

/** The changes that wait, in the order they were made. */
export const selectOutbox = createSelector([state => state.database.outbox], outbox =>
  partition(Array.from(outbox.values()), 'isResent').flat()
);

export const selectRefusals = createSelector([state => state.database.refused], refused =>
  Array.from(refused.values())
);

export const selectSyncFailure = state => state.sync.failure;

export const selectIsSyncing = state => state.sync.isSyncing;

export const selectIsSaveFailing = state => state.sync.isSaveFailing;

export const selectIsOffline = state =>
  !state.sync.isConnected || state.sync.failure?.code === 'unreachable';
