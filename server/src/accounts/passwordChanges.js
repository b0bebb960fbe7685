import { MINUTE_MS, ensureValid } from '@dayround/domain';

import { isCodeOf, issueCode, spendCode } from '../auth/codes.js';
import { addToCount, clearCounts } from '../auth/counters.js';
import { hashPassword, matchesHash, passwordHashOf } from '../auth/passwords.js';
import { startSession } from '../auth/sessions.js';
import { throttledGuess } from '../auth/throttle.js';
import { userWithEmail } from '../auth/users.js';
import { digest } from '../digest.js';
import { resetLetter } from '../mail/letters.js';
import { trySend } from '../mail/trySend.js';
import { setPassword } from './setPassword.js';

const CODE_MINUTES = 60;
const CODE_LIFETIME_MS = CODE_MINUTES * MINUTE_MS;
// Counted over a code's lifetime, so whoever is denied another has a working one in their inbox.
const MOST_CODES_MAILED = 3;

const WRONG_CODE = 'This code is wrong, used or expired. Check it, or ask for a new one.';

const codesMailedTo = ({ email }) => digest('mailed', email);

const replacePassword = async (services, user, password, keptSessionId) => {
  await setPassword(services, user, await hashPassword(password), keptSessionId);
  await clearCounts(services, [codesMailedTo(user)]);
};

/** Mails a "Forgot password" code, if the address belongs to an active user. */
export const mailResetCode = async (services, email) => {
  const user = await userWithEmail(services.store, email);
  if (!user.active) return;
  const count = amount => addToCount(services, codesMailedTo(user), CODE_LIFETIME_MS, amount);

  if ((await count(1)) < MOST_CODES_MAILED) {
    const code = await issueCode(services, user, CODE_LIFETIME_MS);
    const outcome = await trySend(services, resetLetter({ user, code, minutes: CODE_MINUTES }));
    if (outcome === 'sent') return;
  }
  await count(-1);
};

/** Spends a mailed code on a new password, and signs its user in. */
export const signInWithCode = async (services, { email, code, password, deviceId, ip }) => {
  const user = await userWithEmail(services.store, email);
  const guess = { secret: 'code', email: user.email, ip, deviceId };
  const isRight = await throttledGuess(services, guess, () => isCodeOf(services, user, code));
  ensureValid(isRight && (await spendCode(services, user, code)), 'code', WRONG_CODE);

  await replacePassword(services, user, password);
  return startSession(services, { ...user, invitation: 'accepted' });
};

export const changePassword = async (services, caller, { currentPassword, password, ip }) => {
  const { user } = caller.viewer;
  const hash = await passwordHashOf(services.store, user);
  const guess = { secret: 'password', email: user.email, ip };
  const isRight = await throttledGuess(services, guess, () => matchesHash(hash, currentPassword));
  ensureValid(isRight, 'currentPassword', 'That is not your current password');

  await replacePassword(services, user, password, caller.session.sessionId);
};
