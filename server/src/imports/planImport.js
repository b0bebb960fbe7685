import { DEFINITIONS, IMPORT_FIELDS, ensureValid } from '@dayround/domain';
import chunk from 'lodash/chunk.js';

import { refusalOf } from '../sync/runChanges.js';
import { matchRecords } from './matchRecords.js';
import { createIds } from './newIds.js';
import { warnOfPins } from './pinWarnings.js';
import { createCellReaders } from './reading/cells.js';
import { chooseColumns } from './reading/columns.js';
import { createDirectory } from './reading/directory.js';
import { readDefaults, readRows } from './reading/rows.js';
import { readTable } from './reading/table.js';

// Rows per transaction. The rules work out afresh who sees what after each user.
const CHUNK_ROWS = 500;
const USER_CHUNK_ROWS = 100;

const createNotes = () => {
  const problems = [];
  const warnings = [];
  return {
    problems,
    warnings,
    /** Returns an empty list, which drops the row from a `flatMap`. */
    refuse: (line, field, message) => {
      problems.push({ line, field, message });
      return [];
    },
    warn: (kind, line, field, message) => warnings.push({ kind, line, field, message }),
  };
};

/** The fields that new records cannot do without, and that have neither a column nor a default. */
const neededFields = (rows, { type, columns, defaults }) => {
  if (rows.length && !rows.some(({ isNew }) => isNew)) return [];
  const given = { ...columns, ...defaults };
  given.name ??= given.firstName ?? given.lastName;
  given.ownerRepId ??= given.territoryId;
  const hasReps =
    type === 'user' && rows.some(({ cells }) => (cells.role ?? defaults.role) === 'rep');
  const required = [...DEFINITIONS[type].required, 'ownerRepId', hasReps && 'territoryId'];
  return IMPORT_FIELDS[type].filter(field => required.includes(field) && !given[field]);
};

const plan = (task, { body, ...table }) => {
  const { type, options, setup } = task;
  Object.keys({ ...options.columns, ...options.defaults }).forEach(field =>
    ensureValid(
      IMPORT_FIELDS[type].includes(field),
      field,
      `A ${type} has no ${field}. Its fields are ${IMPORT_FIELDS[type].join(', ')}`
    )
  );

  const notes = createNotes();
  const ids = createIds(task);
  const directory = createDirectory(setup, ids);
  const readers = createCellReaders(type, directory);
  const columns = chooseColumns(type, table, options.columns, readers);
  const defaults = readDefaults(options.defaults, readers);
  const context = { ...task, ...table, columns, defaults, readers, directory, ids, notes };

  const rows = matchRecords(readRows(body, context), context);
  if (type === 'physician') warnOfPins(rows, context);

  const { samples, ...layout } = table;
  const chunks = chunk(rows, type === 'user' ? USER_CHUNK_ROWS : CHUNK_ROWS);
  return {
    layout: {
      ...layout,
      examples: samples.map(([first = '']) => first.slice(0, 100)),
      columns,
      needed: neededFields(rows, context),
      rows: body.length,
    },
    problems: notes.problems,
    warnings: notes.warnings,
    work: {
      defaults,
      plannedTerritories: directory.plannedTerritories,
      total: rows.length,
      // As text, they cost the main thread nothing until their turn.
      chunks: chunks.map(part => JSON.stringify(part)),
    },
  };
};

/**
 * Turns a file into rows that are ready for the records' rules, given the `stored` records of its
 * type and the `setup` records that it may name. It runs in a worker, from which a Problem can only
 * return as a `refusal`.
 */
export const planImport = task =>
  readTable(task)
    .then(table => plan(task, table))
    .catch(error => ({ refusal: refusalOf(error).error }));
