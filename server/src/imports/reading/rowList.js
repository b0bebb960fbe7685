import { SPREADSHEET_LIMITS, ensure } from '@dayround/domain';

import { tidy } from './text.js';

export const HEADER_SEARCH_ROWS = 50;
// Excel may save all of a sheet's million rows, though they are empty.
const MOST_LINES = 1100000;

const TOO_MANY = {
  message:
    `The file has over ${SPREADSHEET_LIMITS.rows.toLocaleString('en')} rows. ` +
    'Split it, and import each part.',
};
const TOO_WIDE = { message: `The file has over ${SPREADSHEET_LIMITS.columns} columns.` };

export const ensureRowsFit = count =>
  ensure(count <= SPREADSHEET_LIMITS.rows, 'tooLarge', TOO_MANY);

/** Collects a sheet's filled rows as `{ line, cells }`, and refuses as soon as there are too many. */
export const createRowList = () => {
  const rows = [];
  let line = 0;
  return {
    rows,
    lineCount: () => line,
    add: texts => {
      line += 1;
      ensure(line <= MOST_LINES, 'tooLarge', TOO_MANY);
      ensure(!texts.slice(SPREADSHEET_LIMITS.columns).some(Boolean), 'tooLarge', TOO_WIDE);
      const cells = texts.slice(0, SPREADSHEET_LIMITS.columns).map(tidy);
      if (cells.some(Boolean)) rows.push({ line, cells });
      ensureRowsFit(rows.length - HEADER_SEARCH_ROWS);
    },
  };
};
