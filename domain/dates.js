import moment from 'moment-timezone';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const toIso = time => new Date(time).toISOString();

/** What the clocks of a time zone show at an instant, written as if it were UTC. */
export const wallTimeIn = (time, timeZone) => {
  const ms = new Date(time).getTime();
  return toIso(ms - moment.tz.zone(timeZone).utcOffset(ms) * MINUTE_MS);
};

/** The calendar day on which an instant falls in a time zone. */
export const dayIn = (time, timeZone) => wallTimeIn(time, timeZone).slice(0, 10);

/** The last instant of a calendar day in a time zone. */
export const endOfDay = (day, timeZone) => moment.tz(day, timeZone).endOf('day').toISOString();

export const addDays = (day, count) => toIso(Date.parse(day) + count * DAY_MS).slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every day from `start` to `end`, both included. */
export const eachDay = (start, end) =>
  Array.from({ length: daysBetween(start, end) + 1 }, (_, offset) => addDays(start, offset));

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = day => moment.utc(day).isoWeekday();

export const timeZoneNames = () => moment.tz.names();

export const isTimeZone = name => timeZoneNames().includes(name);
