import { MEGABYTE, Problem, SPREADSHEET_LIMITS, ensure } from '@dayround/domain';
import { unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import readExcelFile from 'read-excel-file/universal';

import { HEADER_SEARCH_ROWS, createRowList, ensureRowsFit } from './rowList.js';
import { createZeroPadder } from './zeroPadding.js';

const { unpackedMegabytes } = SPREADSHEET_LIMITS;

// fflate never unpacks a part past the size that the archive states for it.
const unpack = bytes => {
  let size = 0;
  const isRead = ({ name }) => /\.(xml|rels)$/.test(name);
  unzipSync(bytes, {
    filter: part => {
      if (isRead(part)) size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  ensure(size <= unpackedMegabytes * MEGABYTE, 'tooLarge', {
    message: `The workbook unpacks to over ${unpackedMegabytes} MB. Save the sheet as CSV, or split it.`,
  });
  return mapValues(unzipSync(bytes, { filter: isRead }), part =>
    Buffer.from(part.buffer, part.byteOffset, part.length)
  );
};

// Far quicker than parsing a sheet that would then be refused.
const countFilledRows = xml => {
  let count = 0;
  for (let at = 0; at >= 0; count += 1) {
    const cellEnd = xml.indexOf('</c>', at);
    at = cellEnd < 0 ? -1 : xml.indexOf('</row>', cellEnd);
  }
  return count - 1;
};

const textOf = value =>
  value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');

const readSheets = async bytes => {
  const parts = unpack(bytes);
  const padZeros = createZeroPadder(String(parts['xl/styles.xml']));
  const checked = mapValues(parts, (xml, path) => {
    if (!path.startsWith('xl/worksheets/')) return xml;
    ensureRowsFit(countFilledRows(xml) - HEADER_SEARCH_ROWS);
    return padZeros(xml);
  });
  return (await readExcelFile(zipSync(checked, { level: 0 }))).map(({ sheet, data }) => {
    const { rows, add } = createRowList();
    data.forEach(values => add(values.map(textOf)));
    return { name: sheet, rows };
  });
};

export const isWorkbook = bytes => bytes.toString('hex', 0, 4) === '504b0304';

/** Resolves to each sheet of an .xlsx file, as `{ name, rows }`. */
export const readWorkbook = bytes =>
  readSheets(bytes).catch(error => {
    if (error instanceof Problem) throw error;
    throw new Problem('invalid', {
      field: 'file',
      message: 'The workbook is damaged, or is not .xlsx. Open it, and save it as .xlsx or CSV.',
    });
  });
