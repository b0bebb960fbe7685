import { legM } from './driving.js';

const ROWS_BETWEEN_PAUSES = 25;

/** The distance between every two of `points`, in whole `unitM`, since integers add up exactly. */
export const distanceTable = async (points, unitM, pause) => {
  const table = points.map(() => new Int32Array(points.length));
  for (let from = 1; from < points.length; from += 1) {
    if (from % ROWS_BETWEEN_PAUSES === 0) await pause();
    for (let to = 0; to < from; to += 1) {
      table[from][to] = Math.round(legM(points[from], points[to]) / unitM);
      table[to][from] = table[from][to];
    }
  }
  return table;
};

/** The indexes of one row of such a table, nearest first. */
export const nearestFirst = row => {
  // Each index rides in the fraction of its distance: a sort without a comparator is far quicker.
  const keys = new Float64Array(row.length);
  for (let index = 0; index < row.length; index += 1) keys[index] = row[index] + index / row.length;
  const indexes = [];
  keys.sort().forEach(key => indexes.push(Math.round((key - Math.floor(key)) * row.length)));
  return indexes;
};
