import noop from 'lodash/noop.js';

import { AUDIENCE } from '../rules/access.js';
import { withHistory } from '../rules/history.js';
import { PLACEMENT_FIELDS, bringFollowers, placeCustomer } from './customers.js';
import { anyRole, defineRecord } from './defineRecord.js';
import { boolean, idOf, name, optional, shortText } from './fields.js';

export const pharmacy = defineRecord({
  fields: {
    name,
    area: optional(shortText),
    phone: optional(shortText),
    archived: boolean,
    externalId: { ...optional(shortText), title: 'External id' },
    ownerRepId: { ...optional(idOf('user')), title: 'Representative' },
    territoryId: idOf('territory'),
  },
  required: ['name'],
  initial: { archived: false, history: [], createdAt: null },
  audiences: ({ territoryId }) => [AUDIENCE.territory(territoryId)],
  allows: anyRole,
  write: edit => {
    const placed = { ...placeCustomer(edit), createdAt: edit.stored?.createdAt ?? edit.at };
    return withHistory(placed, edit.stored, PLACEMENT_FIELDS, edit);
  },
  afterWrite: (edit, record) =>
    edit.stored && bringFollowers('pharmacy', record, edit.stored, edit),
  remove: noop,
  retire: { archived: true },
});
