import { STATUS_CODES } from 'node:http';

import { DEFINITIONS, changeSchema, fields } from '@dayround/domain';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import cloneDeep from 'lodash/cloneDeep.js';
import mapValues from 'lodash/mapValues.js';
import noop from 'lodash/noop.js';
import set from 'lodash/set.js';
import upperFirst from 'lodash/upperFirst.js';

import { named, problem } from '../../server/src/http/replies.js';
import { listRoutes } from './listRoutes.js';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const OUR_KEYWORDS = ['refersTo', 'mayBeGone', 'deviceTime'];

const overview = {
  openapi: '3.0.3',
  info: { title: 'Dayround', version: '1.0.0', description: 'api.md gives the conventions.' },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
};

const refusal = named('Refusal', fields.shape({ error: problem }));

const anyFields = Object.entries(DEFINITIONS).map(([type, definition]) =>
  named(`${upperFirst(type)}Fields`, definition.changeSchema)
);

const routeSchemaOf = ({ access, schema: { upload, response, ...schema } }) => ({
  ...schema,
  ...(upload && { body: upload }),
  response: mapValues({ ...response, default: refusal }, (reply, status) => ({
    ...reply,
    'x-response-description': STATUS_CODES[status] ?? 'A refusal or a failure',
  })),
  hide: false,
  security: access === 'public' ? [] : [{ token: [] }],
  'x-access': access,
});

const publish = api => {
  const schemas = {};
  const published = JSON.parse(JSON.stringify(api), (key, value) => {
    // Server and clients ignore the fields that they do not know, so no object is published closed.
    const isPrivate = OUR_KEYWORDS.includes(key) || (key === 'additionalProperties' && !value);
    if (isPrivate || (key === 'required' && value.length === 0)) return undefined;
    if (!value?.title || !value.properties) return value;
    schemas[value.title] = value;
    return { $ref: `#/components/schemas/${value.title}` };
  });
  return set(published, 'components.schemas', schemas);
};

/** The OpenAPI document, from the routes' own schemas. */
export const describeApi = async () => {
  const app = Fastify();
  app.setValidatorCompiler(() => noop);
  app.setSerializerCompiler(() => noop);
  await app.register(swagger, { openapi: overview });
  for (const { method, url, ...route } of await listRoutes())
    app.route({ method, url, schema: routeSchemaOf(route), handler: noop });
  await app.ready();

  const api = app.swagger();
  // The route leaves changes unchecked, so that each can be refused alone.
  const push = api.paths['/sync'].post.requestBody.content['application/json'];
  const change = set(cloneDeep(changeSchema), 'properties.fields', { anyOf: anyFields });
  set(push, 'schema.properties.changes.items', change);
  return publish(api);
};
