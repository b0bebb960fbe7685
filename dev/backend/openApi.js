import { DEFINITIONS, changeSchema, fields } from '@dayround/domain';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import mapValues from 'lodash/mapValues.js';
import set from 'lodash/set.js';

import { listRoutes } from './listRoutes.js';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const OUR_KEYWORDS = ['refersTo', 'mayBeGone', 'deviceTime'];
const STRING = { type: 'string' };

const overview = {
  openapi: '3.0.3',
  info: {
    title: 'Dayround',
    version: '1.0.0',
    description:
      "api.md describes the replies. The schemas here are the `fields` of each type's changes.",
  },
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    schemas: mapValues(DEFINITIONS, 'changeSchema'),
    responses: {
      refusal: {
        description: 'A refusal or a failure',
        content: {
          'application/json': {
            schema: fields.shape({
              error: fields.shape({ code: STRING, message: STRING, field: STRING }, [
                'code',
                'message',
              ]),
            }),
          },
        },
      },
    },
  },
};

const responses = {
  '2XX': { description: 'Done' },
  default: { $ref: '#/components/responses/refusal' },
};

/** The OpenAPI document, from the schemas that the server validates with. */
export const describeApi = async () => {
  const app = Fastify();
  app.setValidatorCompiler(() => () => true);
  await app.register(swagger, { openapi: overview });
  for (const { method, url, access, schema } of await listRoutes()) {
    const security = access === 'public' ? [] : [{ token: [] }];
    app.route({
      method,
      url,
      schema: { ...schema, hide: false, security, 'x-access': access },
      handler: () => {},
    });
  }
  await app.ready();

  const api = JSON.parse(
    JSON.stringify(app.swagger(), (key, value) => (OUR_KEYWORDS.includes(key) ? undefined : value))
  );
  Object.values(api.paths)
    .flatMap(Object.values)
    .forEach(operation => Object.assign(operation, { responses }));
  // The route leaves changes unchecked, so that each can be refused alone.
  const push = api.paths['/sync'].post.requestBody.content['application/json'];
  set(push, 'schema.properties.changes.items', changeSchema);
  return api;
};
