import { ensureValid } from '@dayround/domain';
import maxBy from 'lodash/maxBy.js';

import { createHeadingCounter } from './columns.js';
import { readCsv } from './csv.js';
import { HEADER_SEARCH_ROWS, ensureRowsFit } from './rowList.js';
import { fold } from './text.js';
import { isWorkbook, readWorkbook } from './workbook.js';

const SAMPLE_ROWS = 200;

const widthOf = ({ cells }) => cells.filter(Boolean).length;

// A known word or two is no proof: a title may say "Doctor", and an entry "Hospital" and "District".
const findHeader = (rows, countHeadings) => {
  const top = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, index) => ({ ...row, index, score: countHeadings(row.cells) }));
  const best = maxBy(top, 'score');
  const widest = Math.max(...top.map(widthOf));
  const firstFull = top.find(row => widthOf(row) === widest);
  if (widest > 2 && best.score === 2 && firstFull.score && firstFull.index < best.index)
    return firstFull;
  if (best.score > 1 || widest === 1) return best;
  return top.find(row => widthOf(row) > widest / 2 || (widest === 2 && row.score));
};

const nameColumns = cells => {
  const names = cells.map((cell, index) => cell.slice(0, 200) || `Column ${index + 1}`);
  return names.map((name, index) =>
    names.indexOf(name) < index ? `${name} (${index + 1})` : name
  );
};

/**
 * Finds the list in a file: its sheet, its `headers`, the rows of its `body`, and `samples` of each
 * column. Of several sheets it takes `options.sheet`, or the one whose headings fit the type best.
 */
export const readTable = async ({ type, bytes: view, options }) => {
  const bytes = Buffer.from(view.buffer, view.byteOffset, view.length);
  const countHeadings = createHeadingCounter(type, options.columns);
  const read = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [{ name: null, rows: readCsv(bytes, countHeadings) }];
  const sheets = read
    .filter(({ rows }) => rows.length)
    .map(sheet => ({ ...sheet, header: findHeader(sheet.rows, countHeadings) }));
  ensureValid(sheets.length, 'file', 'The file is empty.');

  const sheet = options.sheet
    ? sheets.find(({ name }) => fold(name) === fold(options.sheet))
    : maxBy(sheets, 'header.score');
  ensureValid(sheet, 'sheet', `The file has no filled sheet called “${options.sheet}”.`);

  const { rows, header } = sheet;
  const body = rows
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== header.cells[index]));
  ensureValid(body.length, 'file', `There are no rows below the headings on line ${header.line}.`);
  ensureRowsFit(body.length);

  const top = body.slice(0, SAMPLE_ROWS);
  return {
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    sheet: sheet.name,
    headerLine: header.line,
    headers: nameColumns(header.cells),
    samples: header.cells.map((_, index) => top.map(({ cells }) => cells[index]).filter(Boolean)),
    body,
  };
};
