import { LIMITS } from '../limits.js';

// JSON Schema for each kind of field. Three keywords are ours: `refersTo` names the type that an id
// points at, `mayBeGone` leaves a missing one to the type's own rules, and `deviceTime` marks a
// time read from a phone's clock.

export const id = { type: 'string', format: 'uuid' };
export const boolean = { type: 'boolean' };
export const day = { type: 'string', format: 'date' };
export const time = { type: 'string', format: 'date-time' };
export const deviceTime = { ...time, deviceTime: true };
export const latitude = { type: 'number', minimum: -90, maximum: 90 };
export const longitude = { type: 'number', minimum: -180, maximum: 180 };
export const email = { type: 'string', format: 'email', maxLength: 254 };

export const text = (maxLength = LIMITS.textLength) => ({
  type: 'string',
  format: 'text',
  maxLength,
});
export const filledText = maxLength => ({ ...text(maxLength), pattern: '\\S' });
export const name = filledText(LIMITS.nameLength);
export const newPassword = { ...text(LIMITS.passwordLength), minLength: 8, title: 'Password' };
export const shortText = text(LIMITS.nameLength);

export const count = (minimum = 0, maximum = LIMITS.quantity) => ({
  type: 'integer',
  minimum,
  maximum,
});
export const oneOf = values => ({ type: 'string', enum: values });
export const idOf = type => ({ ...id, refersTo: type });
export const listOf = (items, maxItems) => ({ type: 'array', items, maxItems });

export const optional = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const shape = (properties, required = Object.keys(properties)) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});
