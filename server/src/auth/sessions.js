import { ensure, newId, toIso, withoutFieldTimes } from '@dayround/domain';

import { viewerOf } from '../sync/setup.js';
import { matchesHash, passwordHashOf } from './passwords.js';
import { throttledGuess } from './throttle.js';
import { expiryOf, findToken, issueToken } from './tokens.js';
import { userWithEmail } from './users.js';

/**
 * Who holds a token: `{ viewer, session, setup, clock }`, where `setup` is a world of their
 * company's set-up records. Refuses a token that is unknown, expired or from before a deactivation.
 */
export const identify = async ({ store, clock: time, setupAt }, kind, token, carriedTeamId) => {
  const { session, clock } = await findToken(store, kind, token);
  ensure(session, 'signInNeeded');
  const setup = await setupAt(store, clock);

  const user = setup.get('user', session.userId);
  ensure(user?.active, 'deactivated');
  const predatesDeactivation = user.deactivatedAt && session.signedInAt < user.deactivatedAt;
  ensure(session.expiresAt > toIso(time.now()) && !predatesDeactivation, 'signInNeeded');
  return { viewer: viewerOf(setup, user.id, carriedTeamId), session, setup, clock };
};

/** Signs in a user whose identity is already proven. */
export const startSession = async ({ store, clock }, user) => {
  const now = clock.now();
  const signedInAt = toIso(Math.max(now, Date.parse(user.updatedAt)));
  const session = { companyId: user.companyId, userId: user.id, sessionId: newId(), signedInAt };
  return {
    token: await issueToken(store, 'access', session, now),
    refreshToken: await issueToken(store, 'refresh', session, now),
    user: withoutFieldTimes(user),
  };
};

export const signIn = async (services, { email, password, deviceId, ip }) => {
  const { store } = services;
  const user = await userWithEmail(store, email);
  const hash = await passwordHashOf(store, user);
  const guess = { secret: 'password', email: user.email, ip, deviceId };
  ensure(await throttledGuess(services, guess, () => matchesHash(hash, password)), 'wrongPassword');
  ensure(user.active, 'deactivated');

  const session = await startSession(services, user);
  // A password that was changed during the check must not leave this sign-in behind.
  ensure((await passwordHashOf(store, user)) === hash, 'wrongPassword');
  return session;
};

/** The refresh token is prolonged, not replaced: a reply lost on poor signal must cost nothing. */
export const refreshSession = async (services, refreshToken) => {
  const { store, clock } = services;
  const { session } = await identify(services, 'refresh', refreshToken);
  const { companyId, id } = session;
  const token = await issueToken(store, 'access', session, clock.now());
  // Checked after issuing, so that a session revoked meanwhile never hands the new token out.
  const isLive = await store.update(
    'token',
    { companyId, id },
    { expiresAt: expiryOf('refresh', clock.now()) }
  );
  ensure(isLive, 'signInNeeded');
  return { token, refreshToken };
};

export const endSession = async ({ store }, refreshToken) => {
  const { session } = await findToken(store, 'refresh', refreshToken);
  if (!session) return;
  const { companyId, userId, sessionId } = session;
  await store.remove('token', { companyId, userId, sessionId });
};

/** Revokes every sign-in of a user, apart from the one with `keptSessionId`. */
export const endSessionsOf = async (store, { companyId, id: userId }, keptSessionId) => {
  const sessions = await store.find('token', { companyId, userId, kind: 'refresh' });
  const sessionId = sessions.map(row => row.sessionId).filter(id => id !== keptSessionId);
  await store.remove('token', { companyId, userId, sessionId });
};
