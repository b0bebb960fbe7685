import { DEFINITIONS, RECORD_TYPES } from '../records/definitions.js';
import { boolean, filledText, id, oneOf, shape, time } from '../records/fields.js';
import { ensureSchema } from '../validation.js';

export const changeSchema = shape(
  {
    id: { ...filledText(100), description: 'Resending an id has no second effect' },
    type: oneOf(RECORD_TYPES),
    recordId: { ...id, title: 'Record id' },
    at: { ...time, description: "When it was made, by the device's clock" },
    after: { ...time, description: 'The `updatedAt` of the copy that was edited' },
    syncedAt: { ...time, description: "The device's last sync before it, by the server's clock" },
    fields: { type: 'object', default: {} },
    remove: boolean,
  },
  ['id', 'type', 'recordId', 'at']
);

/** Refuses a malformed change, and drops whatever in it a phone may not write. */
export const ensureChangeShape = change => {
  ensureSchema(changeSchema, change);
  ensureSchema(DEFINITIONS[change.type].changeSchema, change.fields);
};
