import { DEFINITIONS, fields } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';

import { RECORD_LISTS, RECORD_SCHEMAS } from '../http/recordSchemas.js';
import { holding, integer, problem, string } from '../http/replies.js';

const { boolean, day, id, listOf, optional, shape, time } = fields;

const idsByType = mapValues(DEFINITIONS, () => listOf(id));

export const pullReply = holding(
  {
    records: holding({}, RECORD_LISTS),
    removed: holding({}, idsByType),
    until: time,
    view: string,
    more: boolean,
    reset: boolean,
    keepFrom: shape({ cycles: day, recent: day }),
    now: time,
  },
  { restored: boolean }
);

const result = holding(
  { id: optional(string), status: integer },
  { record: { anyOf: Object.values(RECORD_SCHEMAS) }, error: problem }
);

export const pushReply = holding({ results: listOf(result) }, { stamp: time, restored: boolean });
