import { isTimeZone } from '../dates.js';
import { ensure } from '../problems.js';
import { defineSetupRecord } from './defineRecord.js';
import { count, listOf, name } from './fields.js';

export const company = defineSetupRecord({
  fields: {
    name,
    timeZone: name,
    workingDays: { ...listOf(count(1, 7), 7), minItems: 1, uniqueItems: true },
  },
  required: ['name', 'timeZone'],
  initial: { workingDays: [1, 2, 3, 4, 5] },
  errors: ({ timeZone }) => ({
    timeZone: !isTimeZone(timeZone) && 'Time zone must be a name such as Europe/Lisbon',
  }),
  write: ({ stored, merged }) => {
    ensure(stored, 'notAllowed');
    return merged;
  },
});
