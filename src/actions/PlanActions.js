import { ensure, insertStop, reorderStops } from '@dayround/domain';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import {
  selectNewDays,
  selectPlan,
  selectPlanRecord,
  selectRecord,
  selectStartOn,
  selectStopsOn,
} from '../selectors';
import { RecordActions } from './RecordActions';

const NEW_VISIT = { state: 'new' };
const PUT_BACK = ['physicianId', 'planId', 'plannedDate', 'position', 'nextSteps', 'flagNote'];

/** Sets fields of the user's plan for a cycle, which this creates if need be. Returns its id. */
const save = (cycle, fields) => (dispatch, getState) => {
  const id = selectPlanRecord(getState(), getState().userId, cycle)?.id;
  if (id && !fields) return id;
  const edit = { type: 'cyclePlan', id, fields: { cycleId: cycle.id, ...fields } };
  return dispatch(RecordActions.saveAll([edit]))[0];
};

const decide = (planId, status, managerNote = null) =>
  RecordActions.saveAll([{ type: 'cyclePlan', id: planId, fields: { status, managerNote } }]);

// The edits that store a day's order, along with any other `fields` that a stop carries. A visit
// that was checked in to keeps its position, and the rest are numbered around it.
const editsForOrder = stops => {
  let position = -1;
  return stops.flatMap(({ visit, fields }) => {
    position = visit.state === 'new' ? position + 1 : Math.max(position, visit.position);
    const isChanged = fields || (visit.state === 'new' && position !== visit.position);
    return isChanged ? [{ type: 'visit', id: visit.id, fields: { ...fields, position } }] : [];
  });
};

const editsToInsert = (state, day, newStops) =>
  editsForOrder(
    newStops.reduce(
      (stops, stop) => insertStop(stops, stop, selectStartOn(state, day)).stops,
      selectStopsOn(state, state.userId, day).filter(stop => !newStops.includes(stop))
    )
  );

const stopFor = (state, physicianId, visit, fields) => ({
  id: visit.id ?? physicianId,
  physician: selectRecord(state, 'physician', physicianId),
  visit,
  fields,
});

/** Plans one visit, at the end of its day. */
const addVisit = (cycle, physicianId, plannedDate) => (dispatch, getState) => {
  const fields = { physicianId, plannedDate, planId: dispatch(save(cycle)) };
  const last = selectStopsOn(getState(), getState().userId, plannedDate).at(-1);
  dispatch(
    RecordActions.create('visit', { ...fields, position: (last?.visit.position ?? -1) + 1 })
  );
};

/** Stores what `planCycle` gave, less any that a sync has since made needless. Returns their ids. */
const addPlanned = (cycle, planned) => (dispatch, getState) => {
  const planId = dispatch(save(cycle));
  const state = getState();
  const plannedFor = groupBy(planned, 'physicianId');
  const needed = new Set(
    selectPlan(state, state.userId, cycle).shortfalls.flatMap(({ physician, missing }) =>
      plannedFor[physician.id]?.slice(0, missing)
    )
  );

  const stops = planned
    .filter(fields => needed.has(fields))
    .map(fields => stopFor(state, fields.physicianId, NEW_VISIT, { ...fields, planId }));
  const edits = Object.entries(groupBy(stops, 'fields.plannedDate')).flatMap(([day, ofDay]) =>
    selectStopsOn(state, state.userId, day).length
      ? editsToInsert(state, day, ofDay)
      : editsForOrder(ofDay)
  );
  return dispatch(RecordActions.saveAll(edits)).filter((_, index) => !edits[index].id);
};

const removeVisits = visits =>
  RecordActions.saveAll(visits.map(({ id }) => ({ type: 'visit', id, remove: true })));

/** Undoes a removal. The visit keeps its id, by which its attempts and orders find it again. */
const putBack = visit =>
  RecordActions.saveAll([{ type: 'visit', id: visit.id, fields: pick(visit, PUT_BACK) }]);

/** Moves a New visit to a day, into the place where it adds the least driving. */
const moveVisit = (visitId, plannedDate) => (dispatch, getState) => {
  const state = getState();
  const visit = selectRecord(state, 'visit', visitId);
  ensure(visit?.state === 'new', 'wrongState');
  const stop =
    selectStopsOn(state, state.userId, plannedDate).find(({ id }) => id === visitId) ??
    stopFor(state, visit.physicianId, visit, { plannedDate });
  dispatch(RecordActions.saveAll(editsToInsert(state, plannedDate, [stop])));
};

/** Moves each visit to its best day from `today` on, and returns how many had one. */
const moveToBestDays = (visits, today) => (dispatch, getState) =>
  visits.filter(visit => {
    const [best] = selectNewDays(getState(), visit, { from: today });
    if (best) dispatch(moveVisit(visit.id, best.day));
    return best;
  }).length;

/** Puts a day's New visits among `ids` in that order. All its other visits stay where they are. */
const reorderDay = (day, ids) => (dispatch, getState) => {
  const state = getState();
  const movable = ids.filter(id => selectRecord(state, 'visit', id)?.state === 'new');
  const stops = reorderStops(selectStopsOn(state, state.userId, day), movable);
  dispatch(RecordActions.saveAll(editsForOrder(stops)));
};

/** Has the server order the stops `ahead` in a day's route, and resolves to their new distance. */
const optimiseDay =
  (day, { ahead, origin }) =>
  async (dispatch, _, { api }) => {
    const stops = ahead.map(({ id, lat, lng }) => ({ id, lat, lng }));
    const sentIds = stops.map(({ id }) => id);
    const { ids, distanceM } = await api.post('/routes/optimise', { stops, start: origin });
    ensure(isEqual(sortBy(ids), sortBy(sentIds)), 'serverError');
    if (!isEqual(ids, sentIds)) dispatch(reorderDay(day, ids));
    return distanceM;
  };

export const PlanActions = {
  save,
  decide,
  addVisit,
  addPlanned,
  removeVisits,
  putBack,
  moveVisit,
  moveToBestDays,
  reorderDay,
  optimiseDay,
};
