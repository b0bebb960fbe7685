import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';

import { digest } from '../digest.js';
import { givenRows } from './givenRows.js';

// SQL for the store's general operations. Names come from the schema, and values are always bound.

const COMPARISONS = { gt: '>', gte: '>=', lt: '<', lte: '<=' };

const columnFor = (table, field) => {
  const column = table.columns.find(candidate => candidate.field === field);
  if (!column) throw new Error(`${table.name} has no column for ${field}`);
  return `"${column.name}"`;
};

const names = columns => columns.map(({ name }) => `"${name}"`);
const asFields = columns => columns.map(({ name, field }) => `"${name}" AS "${field}"`);

const ofParent = list =>
  `${list.name} item WHERE item.company_id = main.company_id AND item.${list.parentColumn} = main.id`;

const nameOf = memoize(text => digest(text));

// Parsed and planned once per connection. Only for statements whose best plan never changes: one
// made for a search while its table was small would stay in use as the table grew.
const prepared = ({ text, values }) => ({ name: nameOf(text), text, values });

const statement = write => {
  const values = [];
  const text = write(value => `$${values.push(value)}`);
  return { text, values };
};

const test = (column, wanted, bind) => {
  if (wanted === undefined) throw new Error(`No value was given for ${column}`);
  if (wanted === null) return `${column} IS NULL`;
  if (Array.isArray(wanted)) return `${column} = ANY(${bind(wanted)})`;
  if (!isPlainObject(wanted)) return `${column} = ${bind(wanted)}`;
  return Object.entries(wanted)
    .map(([comparison, value]) => `${column} ${COMPARISONS[comparison]} ${bind(value)}`)
    .join(' AND ');
};

const conditions = (table, where, bind) =>
  Object.entries(where)
    .map(([path, wanted]) => {
      const [field, itemField] = path.split('.');
      if (!itemField) return test(`main.${columnFor(table, field)}`, wanted, bind);
      const list = table.lists.find(candidate => candidate.field === field);
      if (!list) {
        const item = `item ->> ${bind(itemField)}::text`;
        return `EXISTS (SELECT FROM jsonb_array_elements(main.${columnFor(table, field)}) item WHERE ${test(item, wanted, bind)})`;
      }
      return `EXISTS (SELECT FROM ${ofParent(list)} AND ${test(`item.${columnFor(list, itemField)}`, wanted, bind)})`;
    })
    .join(' AND ') || 'true';

const listAsJson = list => `(
  SELECT coalesce(json_agg(entry), '[]')
  FROM (SELECT ${asFields(list.columns)} FROM ${ofParent(list)} ORDER BY position) entry
) AS "${list.field}"`;

const sqlTypeAt = (table, path) => {
  const [field, itemField] = path.split('.');
  const { columns } = itemField ? table.lists.find(list => list.field === field) : table;
  return columns.find(column => column.field === (itemField ?? field)).sqlType;
};

const search = (table, where, { newestFirstBy, limit, fields, eachOf } = {}) =>
  statement(bind => {
    const wanted = ({ field }) => !fields || fields.includes(field);
    const asked = mapValues(eachOf?.[0], (value, path) => (value === null ? null : path));
    const select = `
      SELECT ${[...asFields(table.columns.filter(wanted)), ...table.lists.filter(wanted).map(listAsJson)]}
      FROM ${table.name} main
      WHERE ${conditions(table, where, bind)} AND ${conditions(table, asked, path => `asked."${path}"`)}
      ${newestFirstBy ? `ORDER BY main.${columnFor(table, newestFirstBy)} DESC` : ''}
      LIMIT ${bind(limit || null)}`;
    if (!eachOf) return select;
    const columns = Object.keys(asked).map(field => ({ field, sqlType: sqlTypeAt(table, field) }));
    return `SELECT found.* FROM (${givenRows(columns, eachOf, bind)}) asked, LATERAL (${select}) found`;
  });

export const selectRows = (table, where, options) =>
  typeof where.id === 'string'
    ? prepared(search(table, where, options))
    : search(table, where, options);

export const deleteRows = (table, where) =>
  statement(bind => `DELETE FROM ${table.name} main WHERE ${conditions(table, where, bind)}`);

export const updateRows = (table, where, values) =>
  statement(bind => {
    const assignments = Object.keys(values).map(
      field => `${columnFor(table, field)} = ${bind(values[field])}`
    );
    return `UPDATE ${table.name} main SET ${assignments} WHERE ${conditions(table, where, bind)}`;
  });

const insert = ({ name, columns }, rows, onConflict) =>
  prepared(
    statement(
      bind => `
        INSERT INTO ${name} AS main (${names(columns)}) ${givenRows(columns, rows, bind)}
        ${onConflict ? `ON CONFLICT ON CONSTRAINT ${name}_pkey DO UPDATE SET ${onConflict}` : ''}`
    )
  );

const emptyList = rows => list => ({
  text: `DELETE FROM ${list.name} WHERE company_id = $1 AND ${list.parentColumn} = ANY($2)`,
  values: [rows[0].companyId, rows.map(({ id }) => id)],
});

const fillList = rows => list => {
  const items = rows.flatMap(({ companyId, id: parentId, [list.field]: ofRow }) =>
    ofRow.map((item, position) => ({ companyId, parentId, position, ...item }))
  );
  return items.length
    ? insert({ name: list.name, columns: [...list.keyColumns, ...list.columns] }, items)
    : [];
};

/** The statements that store one company's rows, however many there are. */
export const saveRows = (table, rows, { areNew } = {}) => [
  insert(table, rows, !areNew && names(table.columns).map(name => `${name} = excluded.${name}`)),
  ...(areNew ? [] : table.lists.map(emptyList(rows))),
  ...table.lists.flatMap(fillList(rows)),
];

/** Locks and returns a row, inserting `initial` if there is none yet. */
export const lockRow = (table, initial) =>
  insert(table, [initial], `id = main.id RETURNING ${asFields(table.columns)}`);

export const selectTokenAndClock = (companyId, id) =>
  prepared({
    text: `
      SELECT kind, user_id AS "userId", session_id AS "sessionId", signed_in_at AS "signedInAt",
        expires_at AS "expiresAt", stamp, setup_stamp AS "setupStamp"
      FROM tokens JOIN clocks USING (company_id) WHERE company_id = $1 AND tokens.id = $2`,
    values: [companyId, id],
  });

export const notification = (channel, payload) =>
  prepared({ text: 'SELECT pg_notify($1, $2)', values: [channel, payload] });

const IS_KEPT = 'body IS NOT NULL AND (dated_on IS NULL OR dated_on >= ($6::jsonb ->> type)::date)';

// Only the rows' addresses are sorted: with their bodies, the sort would spill to disk.
export const selectFeed = ({ companyId, audiences, since, until, baseline, keepFrom, limit }) => ({
  text: `
    SELECT stamp, type, record_id AS "recordId", CASE WHEN ${IS_KEPT} THEN body END AS body
    FROM feed_entries WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM feed_entries
      WHERE company_id = $1 AND (audience = ANY($2) OR other_audience = ANY($2))
        AND stamp > $3 AND stamp <= $4 AND (stamp > $5 OR ${IS_KEPT})
      ORDER BY stamp FETCH FIRST ($7) ROWS WITH TIES
    ))`,
  values: [companyId, audiences, since, until, baseline, keepFrom, limit],
});
