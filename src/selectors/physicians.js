import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import { compareText, foldText, joinParts, sortByName } from '../utilities';
import { selectAll } from './records';

export const selectPhysicians = createSelector(
  [state => selectAll(state, 'physician')],
  physicians => sortByName(physicians)
);

export const selectActivePhysicians = createSelector([selectPhysicians], physicians =>
  physicians.filter(({ archived }) => !archived)
);

/** `(state, field)`: the values in use, such as every specialty, once each whatever their case. */
export const selectPhysicianValues = createSelector(
  [selectActivePhysicians, (_, field) => field],
  (physicians, field) =>
    uniqBy(
      [...new Set(physicians.map(physician => physician[field]))].filter(Boolean),
      foldText
    ).sort(compareText)
);

/** The active physicians as the options of a Select or an OptionSheet. */
export const selectPhysicianOptions = createSelector([selectActivePhysicians], physicians =>
  physicians.map(({ id, name, specialty, clinic }) => ({
    id,
    name,
    detail: joinParts(specialty, clinic),
  }))
);
