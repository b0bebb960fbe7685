import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { adminStrings } from '../../../localization';
import { selectAll, selectRepsUnder } from '../../../selectors';
import { retirableRows } from './retirableRows';

const selectRows = createSelector(
  [state => selectAll(state, 'territory'), state => selectRepsUnder(state, null)],
  (records, reps) => {
    const repsIn = groupBy(reps, 'territoryId');
    return retirableRows(
      records,
      ({ id }) => repsIn[id]?.map(({ name }) => name).join(', ') ?? adminStrings.vacant
    );
  }
);

export const territories = { type: 'territory', icon: 'map', selectRows, blank: () => ({}) };
