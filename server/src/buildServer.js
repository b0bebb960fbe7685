import { LIMITS } from '@dayround/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';

import { accountsRoutes } from './accounts/routes.js';
import { authRoutes } from './auth/routes.js';
import { exportsRoutes } from './exports/routes.js';
import { figuresRoutes } from './figures/routes.js';
import { guardRoutes, requireAppVersion } from './http/access.js';
import { answerErrors } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { createValidatorCompiler } from './http/validation.js';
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

/** The whole HTTP API over the given services. Other options go to Fastify. */
export const buildServer = ({ store, mail, clock, minAppVersion, ...fastifyOptions }) => {
  const app = Fastify({ bodyLimit: LIMITS.bodyBytes, ...fastifyOptions });
  const services = createServices({ store, mail, clock, log: app.log });
  app.decorate('services', services);

  app.setValidatorCompiler(createValidatorCompiler());
  answerErrors(app);
  app.register(helmet);
  app.register(compress, { encodings: ['gzip'] });
  if (minAppVersion) requireAppVersion(app, minAppVersion);
  guardRoutes(app, services);

  TOPICS.forEach(routes => app.register(routes, { services }));
  return app;
};
