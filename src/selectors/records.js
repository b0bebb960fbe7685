import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { selectPending } from './pending';

const NONE = [];

/** Every record as the user sees it: the server's copy with any waiting changes laid over it. */
export const selectWorld = state => selectPending(state).world;

export const selectRecord = (state, type, id) => selectWorld(state).get(type, id);

/** `(state, type)`: a Map by id, which stays the same object until a record of that type changes. */
export const selectTable = createSelector(
  [(state, type) => state.database[type], (state, type) => selectPending(state).changed[type]],
  (copies, changed) => {
    if (!changed) return copies;
    const table = new Map(copies);
    changed.forEach((record, id) => (record ? table.set(id, record) : table.delete(id)));
    return table;
  },
  { devModeChecks: { identityFunctionCheck: 'never' } }
);

/** `(state, type)` */
export const selectAll = createSelector([selectTable], table => Array.from(table.values()));

const selectGrouped = createSelector([selectAll, (_, __, field) => field], (records, field) =>
  groupBy(records, field)
);

export const selectWhere = (state, type, field, value) =>
  selectGrouped(state, type, field)[value] ?? NONE;
