import { fields } from '@dayround/domain';

import { described, holding, integer, mapOf, string } from '../http/replies.js';

const { boolean, listOf, oneOf, optional, shape } = fields;

const strings = listOf(string);

const notesWith = more =>
  listOf(
    holding(
      { ...more, line: integer, column: optional(string), message: string },
      { field: string }
    )
  );

export const importReply = shape({
  preview: boolean,

  sheets: strings,
  sheet: optional(string),
  headerLine: integer,
  headers: strings,
  examples: described('The first value under each heading', strings),
  columns: described('The heading used for each field', mapOf(string)),
  needed: described('The needed fields that have neither a column nor a default', strings),

  rows: described('The sum of the next four', integer),
  created: integer,
  updated: integer,
  unchanged: integer,
  skipped: integer,
  newTerritories: strings,
  updates: listOf(holding({ line: integer, fields: strings }, { name: string })),
  problems: described('Why rows were skipped', notesWith()),
  warnings: described(
    'About rows that are imported',
    notesWith({ kind: oneOf(['noPin', 'farPin', 'sharedPin', 'namesake', 'thousands']) })
  ),
});

export const progressReply = shape({
  done: integer,
  total: described('Null while the file is being read, and once it is done', optional(integer)),
});
