import { ROLES, ensure } from '@dayround/domain';

import { identify } from '../auth/sessions.js';

const ROLES_WITH_ACCESS = {
  public: [],
  signedIn: ROLES,
  overseers: ['manager', 'admin'],
  admins: ['admin'],
};

/** Makes every route state its `config.access`, and gives the non-public ones `request.caller`. */
export const guardRoutes = (app, services) => {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!ROLES_WITH_ACCESS[config?.access]) throw new Error(`${method} ${url} has no access rule`);
  });

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.caller = await identify(services, 'access', token, request.query.team);
    ensure(ROLES_WITH_ACCESS[access].includes(request.caller.viewer.user.role), 'notAllowed');
  });
};

/** Turns away apps older than `minAppVersion`. Other clients send no version and are let in. */
export const requireAppVersion = (app, minAppVersion) =>
  app.addHook('onRequest', async ({ headers }) => {
    const version = headers['x-app-version'] ?? minAppVersion;
    ensure(version.localeCompare(minAppVersion, 'en', { numeric: true }) >= 0, 'updateNeeded');
  });
