import { cycleOn, isInCycle, isValidVisit } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { selectCycles, selectOwnProducts } from './company';
import { selectAll, selectTable, selectWhere } from './records';

export const selectCycleOn = (state, day) => cycleOn(selectCycles(state), day);

/** `(state, repId, day)`: one representative's day, in driving order. */
export const selectVisitsOn = createSelector(
  [(state, _, day) => selectWhere(state, 'visit', 'day', day), (_, repId) => repId],
  (visits, repId) =>
    sortBy(
      visits.filter(visit => visit.repId === repId),
      'position',
      'id'
    )
);

/** `(state, repId, day)`: the same, as `{ id, number, visit, physician }`. */
export const selectStopsOn = createSelector(
  [selectVisitsOn, state => selectTable(state, 'physician')],
  (visits, physicians) =>
    visits.map((visit, index) => ({
      id: visit.id,
      number: index + 1,
      visit,
      physician: physicians.get(visit.physicianId),
    }))
);

/** `(state, today)`: the user's reports left unfinished, and this cycle's visits not yet made. */
export const selectOverdueVisits = createSelector(
  [
    state => selectWhere(state, 'visit', 'repId', state.userId),
    state => selectTable(state, 'physician'),
    selectCycleOn,
    (_, today) => today,
  ],
  (visits, physicians, cycle, today) => {
    const isStillDue = ({ state, day, physicianId }) =>
      state === 'new' && day >= cycle?.start && physicians.get(physicianId)?.archived === false;
    return sortBy(
      visits.filter(visit => visit.day < today && (visit.state === 'pending' || isStillDue(visit))),
      'day'
    );
  }
);

/** `(state, physicianId)`, newest first. */
export const selectVisitsTo = createSelector(
  [(state, physicianId) => selectWhere(state, 'visit', 'physicianId', physicianId)],
  visits => orderBy(visits, ['day', 'checkInAt'], ['desc', 'desc'])
);

/** `(state, cycle)`: valid visits by physician id. */
export const selectValidVisitCounts = createSelector(
  [state => selectAll(state, 'visit'), (_, cycle) => cycle],
  (visits, cycle) =>
    countBy(
      visits.filter(visit => cycle && isInCycle(cycle, visit.day) && isValidVisit(visit)),
      'physicianId'
    )
);

const USUAL_PRODUCTS = 8;

/** The products that the user has targets for or details most often, in order of name. */
export const selectUsualProductIds = state => {
  const mine = type => selectWhere(state, type, 'repId', state.userId);
  const uses = countBy(
    [...mine('target'), ...mine('visit').flatMap(({ products }) => products)],
    'productId'
  );
  const ids = selectOwnProducts(state).map(({ id }) => id);
  const usual = sortBy(ids, id => -(uses[id] ?? 0)).slice(0, USUAL_PRODUCTS);
  return ids.filter(id => usual.includes(id));
};
