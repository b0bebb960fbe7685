import { toIso } from '@dayround/domain';
import pick from 'lodash/pick';

import { selectClockOffset, selectRecord, selectVisitsOn } from '../selectors';
import { RecordActions } from './RecordActions';

// Field work carries these, so that the server can recreate a visit that was removed meanwhile.
const IDENTITY = ['physicianId', 'planId', 'plannedDate', 'position'];
const FIX = ['checkInLat', 'checkInLng', 'checkInAccuracyM', 'checkInMocked'];

const saveStep = (visit, fields) => dispatch =>
  dispatch(
    RecordActions.saveAll([
      { type: 'visit', id: visit.id, fields: { ...pick(visit, IDENTITY), ...fields } },
    ])
  )[0];

const endOfDayPosition = (state, day) =>
  Math.max(-1, ...selectVisitsOn(state, state.userId, day).map(({ position }) => position)) + 1;

/** Checks in where the phone is, or without a position if it has none. Resolves to the visit's id. */
const checkIn =
  visit =>
  async (dispatch, _, { clock, location }) => {
    const checkInAt = toIso(clock.now());
    const { fix } = await location.read();
    return dispatch(
      saveStep(visit, {
        state: 'pending',
        checkInAt,
        checkInLat: fix?.lat ?? null,
        checkInLng: fix?.lng ?? null,
        checkInAccuracyM: fix?.accuracyM ?? null,
        checkInMocked: fix?.mocked ?? false,
      })
    );
  };

/** Checks in with a physician: to their visit today if one is open, or else to an unplanned one. */
const checkInWith = (physicianId, today) => (dispatch, getState) => {
  const state = getState();
  const open = selectVisitsOn(state, state.userId, today).find(
    visit => visit.physicianId === physicianId && visit.state !== 'submitted'
  );
  if (open?.state === 'pending') return open.id;
  return dispatch(
    checkIn(open ?? { physicianId, plannedDate: today, position: endOfDayPosition(state, today) })
  );
};

const saveDraft = (visitId, report) =>
  RecordActions.update('visit', visitId, report, { isTyping: true });

const submit =
  (visitId, report) =>
  (dispatch, getState, { clock }) => {
    const visit = selectRecord(getState(), 'visit', visitId);
    const checkInAt = toIso(Date.parse(visit.checkInAt) - selectClockOffset(getState()));
    dispatch(
      saveStep(visit, {
        ...pick(visit, FIX),
        checkInAt,
        ...report,
        state: 'submitted',
        submittedAt: toIso(clock.now()),
      })
    );
  };

const recordNotMet =
  (visit, reason, plannedDate) =>
  async (dispatch, getState, { location }) => {
    const { fix } = await location.read();
    const notMet = { reason, lat: fix?.lat ?? null, lng: fix?.lng ?? null };
    dispatch(
      saveStep(visit, { notMet, plannedDate, position: endOfDayPosition(getState(), plannedDate) })
    );
  };

const review = (visitId, flagReview, reviewNote = null) =>
  RecordActions.update('visit', visitId, { flagReview, reviewNote });

export const VisitActions = {
  checkIn,
  checkInWith,
  saveDraft,
  submit,
  recordNotMet,
  review,
};
