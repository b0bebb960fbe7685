import { ensure } from '../problems.js';

export const MEGABYTE = 1024 * 1024;

export const SPREADSHEET_LIMITS = {
  fileMegabytes: 20,
  unpackedMegabytes: 150,
  rows: 100000,
  columns: 500,
  listedRows: 10000,
  exportedRecords: 200000,
};

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const ensureFileFits = byteCount =>
  ensure(byteCount <= SPREADSHEET_LIMITS.fileMegabytes * MEGABYTE, 'tooLarge', {
    message: `The file is over ${SPREADSHEET_LIMITS.fileMegabytes} MB. Split it, and import each part.`,
  });
