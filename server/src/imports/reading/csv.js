import { ensureValid } from '@dayround/domain';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';

import { decode } from './decode.js';
import { HEADER_SEARCH_ROWS, createRowList } from './rowList.js';

const SAMPLE_LENGTH = 64 * 1024;
const PARSED_AT_ONCE = 1024 * 1024;
// The empty one is Papa Parse's own guess, which a title or decimal commas can mislead.
const DELIMITERS = ['', ',', ';', '\t', '|'];
// How a CSV file makes Excel keep a cell as text: ="0123" or '+34.
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=[-+=@\d])/;

const unguarded = cell => (`='`.includes(cell[0]) ? cell.replace(KEPT_AS_TEXT, '$1') : cell);

const delimiterOf = (text, countHeadings) => {
  const trials = DELIMITERS.map(delimiter =>
    Papa.parse(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
      skipEmptyLines: 'greedy',
    })
  );
  return maxBy(trials, ({ data }) => Math.max(0, ...data.map(countHeadings))).meta.delimiter;
};

/** The filled rows of a CSV file, split wherever that gives the most `countHeadings(cells)`. */
export const readCsv = (bytes, countHeadings) => {
  const text = decode(bytes).replace(/\r+\n?/g, '\n');
  const delimiter = delimiterOf(text, countHeadings);
  const spacedQuote = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const { rows, add, lineCount } = createRowList();
  Papa.parse(text.includes(' "') ? text.replace(spacedQuote, '$1$2') : text, {
    delimiter,
    newline: '\n',
    chunkSize: PARSED_AT_ONCE,
    step: ({ data, errors }) => {
      add(data.map(unguarded));
      // Everything up to the next quotation mark was taken for one cell, so no later row is sure.
      if (errors.length)
        ensureValid(
          false,
          'file',
          `Line ${lineCount()} has a stray or unclosed quotation mark (").`
        );
    },
  });
  return rows;
};
