import Ajv from 'ajv';
import lowerCase from 'lodash/lowerCase.js';
import once from 'lodash/once.js';
import upperFirst from 'lodash/upperFirst.js';

import { ensureValid } from './problems.js';

const DAY = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_OF_DAY = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
// PostgreSQL can store neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const EMAIL = /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/;

const isDay = value => {
  const dayOfMonth = Number(value.slice(8));
  return DAY.test(value) && (dayOfMonth <= 28 || new Date(value).getUTCDate() === dayOfMonth);
};

const FORMATS = {
  uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  date: isDay,
  'date-time': value => isDay(value.slice(0, 10)) && TIME_OF_DAY.test(value.slice(10)),
  text: value => !UNSTORABLE.test(value),
  email: value => EMAIL.test(value) && !UNSTORABLE.test(value),
};

const FORMAT_FAULTS = {
  uuid: 'must be a lower-case UUID',
  date: 'must be a real date, as YYYY-MM-DD',
  'date-time': 'must be an ISO 8601 time',
  text: 'holds a character that cannot be stored',
  email: 'must be an address such as name@example.com',
};

const TYPE_NAMES = {
  integer: 'a whole number',
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const FAULTS = {
  required: () => 'is required',
  pattern: () => 'is required',
  type: ({ type }) => `must be ${TYPE_NAMES[type]}`,
  format: ({ format }) => FORMAT_FAULTS[format],
  enum: ({ allowedValues }) => `must be one of ${allowedValues.filter(Boolean).join(', ')}`,
  minimum: ({ limit }) => (limit === 0 ? 'cannot be negative' : `must be at least ${limit}`),
  maximum: ({ limit }) => `must be at most ${limit}`,
  minLength: ({ limit }) => `needs at least ${limit} characters`,
  maxLength: ({ limit }) => `can have at most ${limit} characters`,
  minItems: ({ limit }) => `needs at least ${limit}`,
  maxItems: ({ limit }) => `can have at most ${limit} entries`,
  uniqueItems: () => 'holds the same entry twice',
};

/** An Ajv that knows Dayround's formats, drops unknown properties and coerces nothing. */
export const createAjv = options =>
  new Ajv({
    formats: FORMATS,
    keywords: ['refersTo', 'mayBeGone', 'deviceTime'],
    removeAdditional: true,
    useDefaults: true,
    verbose: true,
    // Checking our own schemas against the meta-schema would slow a phone's first edit.
    validateSchema: false,
    meta: false,
    ...options,
  });

/** An Ajv error as `{ field, message }`, in words that a user can act on. */
export const describeSchemaError = ({
  keyword,
  params,
  instancePath,
  parentSchema,
  data,
  message,
}) => {
  const path = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
  const schema = parentSchema.properties?.[params.missingProperty] ?? parentSchema;
  const key = path.filter(step => !/^\d+$/.test(step)).pop() ?? 'value';
  const label = schema.title ?? upperFirst(lowerCase(key.replace(/Id$/, '')));
  const isBlank = data === null || data === '';
  const fault = FAULTS[isBlank ? 'required' : keyword]?.(params) ?? message;
  return { field: path.join('.'), message: `${label} ${fault}` };
};

const firstErrorAjv = once(createAjv);
const everyErrorAjv = once(() => createAjv({ allErrors: true }));

/** Refuses a value that does not fit. Ajv compiles each schema on first use. */
export const ensureSchema = (schema, value) => {
  const validate = firstErrorAjv().compile(schema);
  if (validate(value)) return;
  const { field, message } = describeSchemaError(validate.errors[0]);
  ensureValid(false, field, message);
};

/** A message for each field of a form that does not fit, keyed by its dotted path. */
export const schemaErrors = (schema, values) => {
  const validate = everyErrorAjv().compile(schema);
  // Ajv drops and fills properties in place, so it gets a copy.
  if (validate(JSON.parse(JSON.stringify(values)))) return {};
  const errors = validate.errors.map(describeSchemaError).reverse();
  return Object.fromEntries(errors.map(({ field, message }) => [field, message]));
};

/** Refuses with the first message in a `{ field: message }` object. */
export const ensureNoErrors = errors =>
  Object.entries(errors).forEach(([field, message]) => ensureValid(!message, field, message));
