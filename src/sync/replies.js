import { ensureSchema, fields } from '@dayround/domain';

import { ApiError } from '../api';

const { boolean, time } = fields;

const listsByType = { type: 'object', additionalProperties: { type: 'array' } };
const holding = properties => ({ type: 'object', properties, required: Object.keys(properties) });

export const PULL_REPLY = holding({
  records: listsByType,
  removed: listsByType,
  until: time,
  now: time,
  view: { type: 'string' },
  more: boolean,
});

export const PUSH_REPLY = holding({
  results: {
    type: 'array',
    items: holding({ id: { type: 'string' }, status: { type: 'integer' } }),
  },
});

/** Whatever answered with something else was not the server. */
export const checkedReply = (schema, reply) => {
  try {
    ensureSchema(schema, reply);
    return reply;
  } catch {
    throw new ApiError();
  }
};
