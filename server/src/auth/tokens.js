import { randomBytes } from 'node:crypto';

import { DAY_MS, MINUTE_MS, toIso } from '@dayround/domain';

import { digest } from '../digest.js';

const LIFETIME_MS = { access: 15 * MINUTE_MS, refresh: 60 * DAY_MS };

// A token starts with its company's id, so that looking it up needs only that company's rows.
const TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{43}$/;

export const expiryOf = (kind, nowMs) => toIso(nowMs + LIFETIME_MS[kind]);

/** Makes an 'access' or 'refresh' token for a session. Only its hash is stored. */
export const issueToken = async (
  store,
  kind,
  { companyId, userId, sessionId, signedInAt },
  nowMs
) => {
  const token = `${companyId}.${randomBytes(32).toString('base64url')}`;
  await store.save('token', [
    {
      companyId,
      id: digest(token),
      kind,
      userId,
      sessionId,
      signedInAt,
      expiresAt: expiryOf(kind, nowMs),
    },
  ]);
  return token;
};

/** The stored row of a token, expired or not, as `session`, and its company's `clock`. */
export const findToken = async (store, kind, token) => {
  const companyId = TOKEN.exec(token)?.[1];
  const found = companyId && (await store.findTokenAndClock(companyId, digest(token)));
  return found?.token.kind === kind ? { session: found.token, clock: found.clock } : {};
};
