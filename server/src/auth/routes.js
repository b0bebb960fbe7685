import { fields } from '@dayround/domain';

import { publicRoute, signInBody, typedPassword } from './routeOptions.js';
import { endSession, refreshSession, signIn } from './sessions.js';

const withPassword = signInBody({ password: typedPassword });
const withRefreshToken = fields.shape({ refreshToken: fields.text() });

export const authRoutes = async (app, { services }) => {
  app.post('/auth/login', publicRoute('Sign in', withPassword), ({ body, ip }) =>
    signIn(services, { ...body, ip })
  );

  app.post('/auth/refresh', publicRoute('Get a new token', withRefreshToken), ({ body }) =>
    refreshSession(services, body.refreshToken)
  );

  app.post('/auth/logout', publicRoute('Revoke a sign-in', withRefreshToken), async ({ body }) => {
    await endSession(services, body.refreshToken);
    return {};
  });
};
