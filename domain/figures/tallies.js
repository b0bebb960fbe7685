import deburr from 'lodash/deburr.js';

// A tally is `{ take: { [type]: record => … }, finish() }`. It is handed each record once,
// physicians first, and passes over those outside its frame. So a phone can hand it everything
// that it holds, and the server a batch at a time.

export const FIGURE_TYPES = ['physician', 'visit', 'orderRequest', 'target', 'marketShareEntry'];

/** Hands a tally `{ [type]: records }`, as lists or Maps. */
export const feedTally = ({ take }, records) =>
  FIGURE_TYPES.forEach(type => take[type] && records[type]?.forEach(take[type]));

/** The result of a tally over `records`, which are all that there are. */
export const finishTally = (tally, records) => {
  feedTally(tally, records);
  return tally.finish();
};

/** A figure with its working. A zero denominator gives no ratio, which screens show as a dash. */
export const fraction = (part, whole) => ({ part, whole, ratio: whole ? part / whole : null });

/** Text as it is grouped and sorted: the same on every device, whatever its locale. */
export const keyOfName = name => deburr(name).trim().toLowerCase();
