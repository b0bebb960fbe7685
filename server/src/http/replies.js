import { fields } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';

// Parts for the routes' `response` schemas, which docs/openapi.json publishes and the tests hold
// real replies to. An object with a `title` is published once, under that name.

const { shape } = fields;

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const bytes = { type: 'string', format: 'binary' };

export const described = (description, schema) => ({ description, ...schema });
export const named = (title, schema) => ({ title, ...schema });
export const mapOf = values => ({ type: 'object', additionalProperties: values });

/** An object that has all the properties of `always`, and any of `sometimes`. */
export const holding = (always, sometimes) =>
  shape({ ...always, ...sometimes }, Object.keys(always));

/** A body that is not just JSON, from a schema for each media type. */
export const media = schemas => ({ content: mapValues(schemas, schema => ({ schema })) });

export const empty = shape({});

export const problem = named(
  'Problem',
  holding({ code: string, message: string }, { field: string })
);
