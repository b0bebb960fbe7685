import {
  DEFINITIONS,
  addDays,
  countsTowardPlan,
  insertStop,
  isInCycle,
  middleOf,
  openDaysOf,
  pointAt,
  rankDays,
  reviewPlan,
  routeOfDay,
} from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { selectCompany, selectCycles } from './company';
import { selectActivePhysicians } from './physicians';
import { selectRecord, selectTable, selectWhere } from './records';
import { selectLocal } from './sync';
import { selectCycleOn, selectStopsOn, selectVisitsTo } from './visits';

const DAYS_OFFERED_OUTSIDE_A_PLAN = 14;

export const DAILY_LOAD = 'dailyLoad';

/** How the user likes Plan for me to fill days: 'shortest' for the least driving, or 'even'. */
export const selectDailyLoad = state => selectLocal(state, DAILY_LOAD) ?? 'shortest';

const selectVisitsBy = (state, repId) => selectWhere(state, 'visit', 'repId', repId);

/** `(state, today)`: the current cycle and the next, or between cycles the next two. */
export const selectPlannableCycles = createSelector(
  [selectCycles, (_, today) => today],
  (cycles, today) => cycles.filter(({ end }) => end >= today).slice(0, 2)
);

export const selectPlanRecord = (state, repId, cycle) =>
  selectWhere(state, 'cyclePlan', 'repId', repId).find(({ cycleId }) => cycleId === cycle?.id);

const startOf = record => pointAt(record?.startLat, record?.startLng);

const asVisit = ({ physicianId, plannedDate: day }, index) => ({
  ...DEFINITIONS.visit.blank,
  id: `proposed ${index}`,
  physicianId,
  day,
});

/**
 * `(state, repId, cycle, planned)`: a representative's cycle, whether or not it has a plan `record`
 * yet. Any `planned` visits from `planCycle` are laid over it, as its `proposedStops`.
 */
export const selectPlan = createSelector(
  [
    selectPlanRecord,
    selectVisitsBy,
    selectActivePhysicians,
    state => selectTable(state, 'physician'),
    (_, repId) => repId,
    (_, __, cycle) => cycle,
    (_, __, ___, planned) => planned,
  ],
  (record, allVisits, activePhysicians, physicianById, repId, cycle, planned = []) => {
    const physicians = activePhysicians.filter(({ ownerRepId }) => ownerRepId === repId);
    const stopOf = visit => ({
      id: visit.id,
      visit,
      physician: physicianById.get(visit.physicianId),
    });
    const visits = allVisits.filter(({ day }) => isInCycle(cycle, day));
    const stopsByDay = groupBy(sortBy(visits, 'position', 'id').map(stopOf), 'visit.day');
    const start = startOf(record);
    const setOut = { start: start ?? middleOf(physicians) };

    const proposedStops = planned
      .map(asVisit)
      .map(stopOf)
      .filter(({ physician }) => physician);
    proposedStops.forEach(stop => {
      const { day } = stop.visit;
      visits.push(stop.visit);
      stopsByDay[day] = insertStop(stopsByDay[day] ?? [], stop, setOut.start).stops;
    });
    return {
      record,
      repId,
      cycle,
      status: record?.status ?? 'draft',
      daysOff: record?.daysOff ?? [],
      start,
      physicians,
      visits,
      stopsByDay,
      proposedStops,
      distanceM: sumBy(Object.values(stopsByDay), ofDay => routeOfDay(ofDay, setOut).distanceM),
      ...reviewPlan({ physicians, visits, requiredFreq: cycle.requiredFreq }),
    };
  }
);

/** `(state, day)`: where the user chose to start the days of that day's cycle, or null. */
export const selectStartOn = createSelector(
  [(state, day) => selectPlanRecord(state, state.userId, selectCycleOn(state, day))],
  startOf
);

/** The days on which the user has visits, in order. */
export const selectVisitDays = createSelector(
  [state => selectVisitsBy(state, state.userId)],
  visits => uniq(visits.map(({ day }) => day)).sort()
);

/** The user's working days, less those off, in a `{ start, end }` period and from a day on. */
export const selectOpenDays = (state, period, from) =>
  openDaysOf(period, {
    from,
    workingDays: selectCompany(state).workingDays,
    daysOff: selectWhere(state, 'cyclePlan', 'repId', state.userId).flatMap(plan => plan.daysOff),
  });

/**
 * The days that one of the user's visits can move to, best first. They are in its cycle while that
 * has any left; after that a planned visit has none, unless it `mayLeavePlan`.
 */
export const selectNewDays = (state, visit, { from, mayLeavePlan = false }) => {
  const otherDaysIn = period =>
    selectOpenDays(state, period, from).filter(day => day !== visit.day);
  const cycle = selectCycleOn(state, visit.plannedDate);
  const inCycle = cycle ? otherDaysIn(cycle) : [];
  const staysInCycle = inCycle.length > 0 || (visit.planId && !mayLeavePlan);
  const days = staysInCycle
    ? inCycle
    : otherDaysIn({ start: from, end: addDays(from, DAYS_OFFERED_OUTSIDE_A_PLAN) });

  return rankDays({
    stop: { id: visit.id, visit, physician: selectRecord(state, 'physician', visit.physicianId) },
    days: days.map(day => ({ day, stops: selectStopsOn(state, state.userId, day) })),
    takenDays: selectVisitsTo(state, visit.physicianId)
      .filter(other => other.id !== visit.id && countsTowardPlan(other))
      .map(({ day }) => day),
    start: selectStartOn(state, visit.plannedDate) ?? middleOf(selectActivePhysicians(state)),
  });
};
