import { addDays } from '../dates.js';
import { DEFINITIONS } from '../records/definitions.js';
import { cycleBefore } from '../rules/cycles.js';

const RECENT_DAYS = 90;
const BEGINNING = '1900-01-01';

/** The first day that phones carry: of field records (`cycles`), and of news and messages. */
export const historyWindowOn = (cycles, today) => ({
  cycles: cycleBefore(cycles, today)?.start ?? BEGINNING,
  recent: addDays(today, -RECENT_DAYS),
});

export const hasAgedOut = (type, record, keepFrom, world) => {
  const { window, datedOn } = DEFINITIONS[type];
  const day = datedOn?.(record, world);
  return Boolean(day) && day < keepFrom[window];
};
