import noop from 'lodash/noop.js';

import { defineSetupRecord } from './defineRecord.js';
import { boolean, name, optional, shortText } from './fields.js';

export const product = defineSetupRecord({
  fields: {
    name,
    line: shortText,
    isCompetitor: boolean,
    competitorName: optional(shortText),
    retired: boolean,
  },
  required: ['name'],
  initial: { line: '', isCompetitor: false, retired: false },
  remove: noop,
  retire: { retired: true },
});
