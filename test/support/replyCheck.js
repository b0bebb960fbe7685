import { text } from 'node:stream/consumers';

import { createAjv } from '@dayround/domain';

import { afterTest } from './cleanup.js';

const ajv = createAjv({ removeAdditional: false, useDefaults: false, verbose: false });

const faultsOf = ({ routeOptions }, reply, payload) => {
  const declared = routeOptions.schema.response?.[reply.statusCode];
  const [type] = reply.getHeader('content-type').split(';');
  const { schema } =
    (declared?.content ?? { 'application/json': { schema: declared } })[type] ?? {};
  if (!schema) return [`No schema for ${reply.statusCode} as ${type}`];
  return schema.format === 'binary' || ajv.validate(schema, JSON.parse(payload)) ? [] : ajv.errors;
};

/**
 * Fails the test if a server gives a successful reply that its route's schema does not describe,
 * field for field. Returns the set of routes whose replies have been checked.
 */
export const checkReplies = app => {
  const checked = new Set();
  const misfits = {};
  app.addHook('onSend', async (request, reply, sent) => {
    if (reply.statusCode >= 300) return sent;
    const payload = sent.pipe ? await text(sent) : sent;
    const route = `${request.method} ${request.routeOptions.url}`;
    const faults = faultsOf(request, reply, payload);
    checked.add(route);
    if (faults.length) misfits[route] = faults;
    return payload;
  });
  afterTest(() => expect(misfits).toEqual({}));
  return checked;
};
