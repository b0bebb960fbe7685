import mapValues from 'lodash/mapValues.js';

import { AUDIENCE } from '../rules/access.js';
import { shape } from './fields.js';

const referencesIn = (properties, list) =>
  Object.entries(properties).flatMap(([field, schema]) => {
    if (schema.items?.properties) return referencesIn(schema.items.properties, field);
    return schema.refersTo ? [{ list, field, type: schema.refersTo }] : [];
  });

/**
 * Describes one synced type. What a definition leaves out is refused.
 *
 * - `fields`, `required`: what a change may hold, as JSON Schema. Anything else is ignored.
 * - `initial`: starting values, and the fields that only the rules write.
 * - `links`: the ids among those that point at other records.
 * - `guarded`: fields that are never merged; `write` decides what they do.
 * - `commands`: like `guarded`, but not stored.
 * - `pairs`: fields that merge together.
 * - `naturalKey(fields, viewer)`: the values that make two records the same one.
 * - `audiences(record)`: who sees it. `redact(record, viewer)` hides part of it.
 * - `arrivesInOrder`: pulls list these as they were written, not as they compress best.
 * - `window`, `datedOn(record, world)`: how it ages off phones. No date means that it stays.
 * - `errors(record)`: rules across fields, as a message per field, for forms and the server.
 * - `allows(viewer)`: whether the role may change the type at all.
 * - `write(edit)`: returns the record to store, or throws a Problem.
 * - `afterWrite(edit, record)`: changes the other records that follow from it.
 * - `remove(edit)`: throws a Problem unless the record may go.
 * - `retire`: what is set instead of removing a record that others refer to, or that `isInUse`.
 * - `claim(edit)`: the id that a change applies to when its record went to someone else.
 */
export const defineRecord = ({
  fields,
  commands = {},
  required,
  initial,
  guarded = [],
  ...rules
}) => ({
  pairs: [],
  audiences: () => [],
  errors: () => ({}),
  allows: () => false,
  write: ({ merged }) => merged,
  ...rules,
  fields,
  required,
  blank: { ...mapValues(fields, () => null), ...initial },
  mergedFields: Object.keys(fields).filter(field => !guarded.includes(field)),
  deviceTimes: Object.keys(fields).filter(field => fields[field].deviceTime),
  references: referencesIn({ ...fields, ...rules.links }),
  changeSchema: shape({ ...fields, ...commands }, []),
  recordSchema: {
    type: 'object',
    required,
    properties: Object.fromEntries(required.map(field => [field, fields[field]])),
  },
  formSchema: { type: 'object', required, properties: fields },
});

export const anyRole = () => true;

/** A record that admins write and the whole company sees. */
export const defineSetupRecord = definition =>
  defineRecord({
    isSetup: true,
    audiences: () => [AUDIENCE.company],
    allows: viewer => viewer.isAdmin,
    ...definition,
  });

export const agesWithItsCycle = {
  window: 'cycles',
  datedOn: (record, world) => world.get('cycle', record.cycleId)?.end,
};

export const repeatedProductError = lines =>
  new Set(lines?.map(line => line.productId)).size < (lines?.length ?? 0) &&
  'A product can be listed only once';
