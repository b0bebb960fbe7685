import writeExcelFile from 'write-excel-file/node';

const formatted = format => value => ({ value, format });
const dated = format => value => ({ value: new Date(value), format });

// Text is always stored as text. The @ format keeps it so even after someone edits the cell.
const asText = value => (/^[-=+@\d\s]/.test(value) ? { value, type: String, format: '@' } : value);

const KINDS = {
  text: { width: 24, cellOf: asText },
  word: { width: 12, cellOf: asText },
  number: { width: 12, cellOf: Number },
  decimal: { width: 10, cellOf: formatted('0.0') },
  percent: { width: 10, cellOf: formatted('0.0%') },
  day: { width: 12, cellOf: dated('yyyy-mm-dd') },
  time: { width: 17, cellOf: dated('yyyy-mm-dd hh:mm') },
};

const laidOut = ({ name, columns, batches }) => {
  const cellOf = (value, index) =>
    value === null || value === '' ? null : KINDS[columns[index].kind].cellOf(value);
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ title, kind }) => ({
      width: Math.max(KINDS[kind].width, title.length + 2),
    })),
    data: [
      columns.map(({ title }) => ({ value: title, fontWeight: 'bold' })),
      ...batches.flatMap(batch => JSON.parse(batch).map(row => row.map(cellOf))),
    ],
  };
};

/** Resolves to the bytes of an .xlsx file. It runs in a worker. */
export const writeWorkbook = sheets => writeExcelFile(sheets.map(laidOut)).toBuffer();
