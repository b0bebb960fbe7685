import { ROLES, ensure } from '@dayround/domain';

import { identify } from '../auth/sessions.js';

const ROLES_WITH_ACCESS = {
  public: [],
  signedIn: ROLES,
  overseers: ['manager', 'admin'],
  admins: ['admin'],
};

const PUBLIC_BODY_BYTES = 16 * 1024;

const admit = async (services, request) => {
  // Refused here, an unknown address costs no reading of its body.
  ensure(!request.is404, 'notFound');
  const { access } = request.routeOptions.config;
  if (access === 'public') return;
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  request.caller = await identify(services, 'access', token, request.query.team);
  ensure(ROLES_WITH_ACCESS[access].includes(request.caller.viewer.user.role), 'notAllowed');
};

/**
 * Makes every route state its `config.access`, and gives the non-public ones `request.caller`.
 * Every request then goes to `countRequest`, admitted or not.
 */
export const guardRoutes = (app, services, countRequest) => {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', route => {
    const { method, url, config } = route;
    if (!ROLES_WITH_ACCESS[config?.access]) throw new Error(`${method} ${url} has no access rule`);
    if (config.access === 'public') Object.assign(route, { bodyLimit: PUBLIC_BODY_BYTES });
  });

  app.addHook('onRequest', (request, reply) =>
    admit(services, request).finally(() => countRequest(request, reply))
  );
};

/** Turns away apps older than `minAppVersion`. Other clients send no version and are let in. */
export const requireAppVersion = (app, minAppVersion) =>
  app.addHook('onRequest', async ({ headers }) => {
    const version = headers['x-app-version'] ?? minAppVersion;
    ensure(version.localeCompare(minAppVersion, 'en', { numeric: true }) >= 0, 'updateNeeded');
  });
