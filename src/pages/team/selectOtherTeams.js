import { LIMITS, managerIdsOf } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { scopeNameOf, selectViewer } from '../../selectors';

const territoriesByHead = byId => {
  const territories = {};
  for (const person of Object.values(byId).filter(({ territoryId }) => territoryId)) {
    for (const id of [person.id, ...managerIdsOf(person, managerId => byId[managerId])])
      territories[id] = (territories[id] ?? new Set()).add(person.territoryId);
  }
  return territories;
};

/**
 * `(state, waiting)`: from the server's count for each author, the teams to carry to reach the work
 * that this phone lacks, busiest first. A team too large to carry is listed person by person.
 */
export const selectOtherTeams = createSelector(
  [selectViewer, (_, waiting) => waiting],
  ({ people, carried }, waiting = {}) => {
    const byId = keyBy(people, 'id');
    const territories = territoriesByHead(byId);
    const headIdOf = ({ id, managerId }) =>
      territories[managerId]?.size <= LIMITS.carriedTerritories ? managerId : id;
    const authors = difference(people, carried.people).filter(({ id }) => waiting[id]);
    const teams = Object.entries(groupBy(authors, headIdOf)).map(([id, members]) => ({
      id,
      name: scopeNameOf(byId[id]),
      count: sumBy(members, member => waiting[member.id]),
    }));
    return orderBy(teams, ['count', 'name'], ['desc', 'asc']);
  }
);
