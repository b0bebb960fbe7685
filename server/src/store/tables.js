import camelCase from 'lodash/camelCase.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import snakeCase from 'lodash/snakeCase.js';

// Lists that travel inside their record and are stored in tables of their own.
const LISTS = { visit: ['products', 'feedback'], orderRequest: ['lines'] };

// Text that is JSON already, kept as text so that PostgreSQL need not parse it.
const JSON_TEXT = ['feed_entries.body'];

const COLUMNS_SQL = `
  SELECT relname AS table, attname AS name, format_type(atttypid, atttypmod) AS "sqlType"
  FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
  WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r'
    AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
  ORDER BY attnum`;

const tableNameOf = type => snakeCase(type).replace(/y$/, 'ie').replace(/s?$/, 's');

/** Reads the schema once, and returns a function from a type to its table and columns. */
export const readTables = async pool => {
  const { rows } = await pool.query(COLUMNS_SQL);
  const columnsOf = groupBy(
    rows.map(column => ({
      ...column,
      field: camelCase(column.name),
      isJsonText: JSON_TEXT.includes(`${column.table}.${column.name}`),
    })),
    'table'
  );

  return memoize(type => {
    const name = tableNameOf(type);
    if (!columnsOf[name]) throw new Error(`No migration creates the table ${name}`);
    const lists = (LISTS[type] ?? []).map(field => {
      const listName = snakeCase(`${type} ${field}`);
      const parentColumn = snakeCase(`${type} id`);
      const [keyColumns, columns] = partition(
        columnsOf[listName].map(column =>
          column.name === parentColumn ? { ...column, field: 'parentId' } : column
        ),
        column => ['companyId', 'parentId', 'position'].includes(column.field)
      );
      return { field, name: listName, parentColumn, keyColumns, columns };
    });
    return { name, columns: columnsOf[name], lists };
  });
};
