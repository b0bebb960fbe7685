import { LIMITS, fields } from '@dayround/domain';

import { endSession, refreshSession, signIn } from './sessions.js';

const { shape, text } = fields;

const credentials = shape({ email: text(320), password: text(LIMITS.passwordLength) });
const withRefreshToken = shape({ refreshToken: text() });

const publicRoute = (summary, body) => ({
  config: { access: 'public' },
  schema: { summary, body },
});

export const authRoutes = async (app, { services }) => {
  app.post('/auth/login', publicRoute('Sign in', credentials), ({ body }) =>
    signIn(services, body)
  );

  app.post('/auth/refresh', publicRoute('Get a new token', withRefreshToken), ({ body }) =>
    refreshSession(services, body.refreshToken)
  );

  app.post('/auth/logout', publicRoute('Revoke a sign-in', withRefreshToken), async ({ body }) => {
    await endSession(services, body.refreshToken);
    return {};
  });
};
