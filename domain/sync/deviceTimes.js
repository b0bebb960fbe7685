import { MINUTE_MS, toIso } from '../dates.js';
import { DEFINITIONS } from '../records/definitions.js';

const TOLERANCE_MS = 2 * MINUTE_MS;

/** Milliseconds to add to a phone's clock to reach the server's; 0 while they roughly agree. */
export const clockCorrection = (deviceMs, serverMs) =>
  Math.abs(serverMs - deviceMs) > TOLERANCE_MS ? serverMs - deviceMs : 0;

const deviceTimesIn = ({ type, fields }) =>
  DEFINITIONS[type].deviceTimes.filter(field => fields?.[field]);

const AS_STORED = /^2.{18}\.\d{3}Z$/;

const shiftTime = (time, shiftMs) =>
  !shiftMs && AS_STORED.test(time) ? time : toIso(Math.max(0, Date.parse(time) + shiftMs));

/** A change with `at`, and the device times among its fields, moved by some milliseconds. */
export const shiftChange = (change, shiftMs, fieldShiftMs = shiftMs) => {
  const shifted = { ...change, at: shiftTime(change.at, shiftMs) };
  deviceTimesIn(change).forEach(field => {
    const time = shiftTime(change.fields[field], fieldShiftMs);
    if (time !== change.fields[field]) shifted.fields = { ...shifted.fields, [field]: time };
  });
  return shifted;
};

// A change dated before its phone's previous sync was made on a clock that had been turned back.
const liftToLastSync = (changes, shiftMs, nowMs) => {
  const recordLifts = new Map();
  return changes.map(change => {
    const atMs = Date.parse(change.at) + shiftMs;
    const behindMs = clockCorrection(atMs, Date.parse(change.syncedAt));
    // A submit moves with its check-in. A plain edit has no such tie.
    const sharedMs = (deviceTimesIn(change).length && recordLifts.get(change.recordId)) ?? 0;
    const liftMs = Math.min(Math.max(behindMs, sharedMs), nowMs - atMs);
    if (liftMs <= 0) return change;
    recordLifts.set(change.recordId, liftMs);
    return shiftChange(change, liftMs);
  });
};

/**
 * Brings one push's times onto the server's clock. Nothing ends up later than `nowMs`, and the
 * times of one record move back together, so that a visit keeps its length.
 */
export const correctDeviceTimes = (sent, sentAt, nowMs) => {
  const shiftMs = clockCorrection(Date.parse(sentAt), nowMs);
  const changes = liftToLastSync(sent, shiftMs, nowMs);
  const cappedShift = time => Math.min(shiftMs, nowMs - Date.parse(time));

  const recordShifts = new Map();
  changes.forEach(change => {
    const shifts = deviceTimesIn(change).map(field => cappedShift(change.fields[field]));
    recordShifts.set(
      change.recordId,
      Math.min(recordShifts.get(change.recordId) ?? shiftMs, ...shifts)
    );
  });

  return changes.map(change => {
    const timed = shiftChange(change, cappedShift(change.at), recordShifts.get(change.recordId));
    if (Date.parse(timed.after) > nowMs) timed.after = toIso(nowMs);
    return timed;
  });
};
