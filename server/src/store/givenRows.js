// Hands rows to PostgreSQL a column at a time, which it reads twice as fast as a row at a time.

const isList = ({ sqlType }) => sqlType.endsWith('[]');

// JSON holds no line break, so such a column goes as lines and needs no escaping.
const goesAsLines = column => column.isJsonText || isList(column) || /^json/.test(column.sqlType);

const bound = (column, values, bind) => {
  if (!goesAsLines(column)) return `${bind(values)}::${column.sqlType}[]`;
  const lines = values.map(value => (column.isJsonText ? value : JSON.stringify(value)) ?? 'null');
  return `string_to_array(${bind(lines.join('\n'))}, chr(10), 'null')`;
};

const typed = column =>
  isList(column)
    ? `ARRAY(SELECT json_array_elements_text("${column.field}"::json))::${column.sqlType}`
    : `"${column.field}"::${column.sqlType}`;

/** A SELECT that yields `rows`, with each of `columns` named after its field. */
export const givenRows = (columns, rows, bind) => {
  const valuesOf = ({ field }) => rows.map(row => row[field]);
  return `
    SELECT ${columns.map(column => `${typed(column)} AS "${column.field}"`)}
    FROM (
      SELECT ${columns.map(column => `unnest(${bound(column, valuesOf(column), bind)}) AS "${column.field}"`)}
    ) given`;
};
