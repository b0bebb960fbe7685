import { FIGURE_TYPES, coverageByRep, frameFigures } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import zipObject from 'lodash/zipObject';

import { selectCycles, selectViewer } from './company';
import { selectAll, selectTable } from './records';

/** The tables that figures are worked out from, unsynced work included. */
export const selectFigureRecords = createSelector(
  FIGURE_TYPES.map(type => state => selectTable(state, type)),
  (...tables) => zipObject(FIGURE_TYPES, tables)
);

/** `(state, today, cycleId, repId?)`: see `frameFigures`. Null without a cycle. */
export const selectFiguresFrame = createSelector(
  [
    selectViewer,
    selectCycles,
    state => selectAll(state, 'product'),
    (_, today) => today,
    (_, __, cycleId) => cycleId,
    (_, __, ___, repId) => repId,
  ],
  (viewer, cycles, products, today, cycleId, repId) =>
    cycleId ? frameFigures({ viewer, cycles, products, today, cycleId, repId }) : null
);

/** `(state, today, cycleId)`: a running cycle's `{ part, whole, ratio }` by carried representative. */
export const selectCoverageByRep = createSelector(
  [
    selectFiguresFrame,
    state => selectTable(state, 'physician'),
    state => selectTable(state, 'visit'),
  ],
  (frame, physician, visit) => (frame ? coverageByRep(frame, { physician, visit }) : {})
);
