import { fields } from '@dayround/domain';

import { empty } from '../http/replies.js';
import {
  publicRoute,
  refreshReply,
  signInBody,
  signInReply,
  typedPassword,
} from './routeOptions.js';
import { endSession, refreshSession, signIn } from './sessions.js';

const withPassword = signInBody({ password: typedPassword });
const withRefreshToken = fields.shape({ refreshToken: fields.text() });

const login = publicRoute('Sign in', withPassword, { 200: signInReply });
const refresh = publicRoute('Get a new token', withRefreshToken, { 200: refreshReply });
const logout = publicRoute('Revoke a sign-in', withRefreshToken, { 200: empty });

export const authRoutes = async (app, { services }) => {
  app.post('/auth/login', login, ({ body, ip }) => signIn(services, { ...body, ip }));

  app.post('/auth/refresh', refresh, ({ body }) => refreshSession(services, body.refreshToken));

  app.post('/auth/logout', logout, async ({ body }) => {
    await endSession(services, body.refreshToken);
    return {};
  });
};
