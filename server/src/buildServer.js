import { LIMITS, MINUTE_MS } from '@dayround/domain';
import compress from '@fastify/compress';
import Fastify from 'fastify';

import { accountsRoutes } from './accounts/routes.js';
import { authRoutes } from './auth/routes.js';
import { exportsRoutes } from './exports/routes.js';
import { figuresRoutes } from './figures/routes.js';
import { guardRoutes, requireAppVersion } from './http/access.js';
import { answerError } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { readJsonBodies } from './http/jsonBodies.js';
import { limitRate } from './http/rateLimit.js';
import { createRequestLog } from './http/requestLog.js';
import { addSafeHeaders } from './http/safeHeaders.js';
import { limitUploads } from './http/uploadLimit.js';
import { compileValidator } from './http/validation.js';
import { importsRoutes } from './imports/routes.js';
import { liveRoutes } from './live/routes.js';
import { messagesRoutes } from './messages/routes.js';
import { newsRoutes } from './news/routes.js';
import { routingRoutes } from './routing/routes.js';
import { createServices } from './services.js';
import { syncRoutes } from './sync/routes.js';
import { teamRoutes } from './team/routes.js';

const TOPICS = [
  healthRoutes,
  authRoutes,
  accountsRoutes,
  syncRoutes,
  liveRoutes,
  routingRoutes,
  figuresRoutes,
  teamRoutes,
  newsRoutes,
  messagesRoutes,
  importsRoutes,
  exportsRoutes,
];

// Fastify would otherwise search every loaded module for each plugin's name.
const named = plugin =>
  Object.assign(plugin, { [Symbol.for('fastify.display-name')]: plugin.name });

// Long enough for a 20 MB import on a slow link.
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** The whole HTTP API over the given services. Other options go to Fastify. */
export const buildServer = ({
  store,
  mail,
  clock,
  publicUrl,
  minAppVersion,
  requestsPerMinute,
  ...fastifyOptions
}) => {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    logController: createRequestLog(),
    ...fastifyOptions,
  });
  const services = createServices({ store, mail, clock, publicUrl, log: app.log });
  app.decorate('services', services);

  app.setValidatorCompiler(compileValidator);
  // Reply schemas only describe. Fastify's own serializer would drop or coerce what does not fit.
  app.setSerializerCompiler(() => JSON.stringify);
  readJsonBodies(app);
  app.setErrorHandler(answerError);
  addSafeHeaders(app);
  app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  if (minAppVersion) requireAppVersion(app, minAppVersion);
  guardRoutes(app, services, limitRate(app, requestsPerMinute));
  limitUploads(app);

  TOPICS.forEach(routes => app.register(named(routes), { services }));
  return app;
};
