import { DAY_MS, MINUTE_MS, ensure } from '@dayround/domain';
import { normalizeIP } from '@fastify/rate-limit';

import { digest } from '../digest.js';
import { addToCount, clearCounts, readCounts } from './counters.js';

const WINDOW_MS = 15 * MINUTE_MS;
const WRONG_GUESSES = 10;
const WRONG_GUESSES_UNDER_ATTACK = 2;
// This many wrong guesses at one e-mail, or from one network, count as an attack.
const ATTACK_SIZE = 100;
const PHONE_KNOWN_MS = 365 * DAY_MS;

const SECRETS = ['password', 'code'];

/**
 * Resolves to `isRight()`, which checks a guess at an e-mail's `secret` ('password' or 'code'), or
 * refuses after too many wrong ones. Each network has its own allowance at each e-mail, and so has
 * each phone that has signed in with it before. An attack shrinks the networks' allowances but
 * never ends them, so nobody is locked out by guesses made elsewhere or at a colleague's account.
 */
export const throttledGuess = async (services, { secret, email, ip, deviceId }, isRight) => {
  const network = normalizeIP(ip);
  const phone = digest('phone', email, deviceId);
  const totals = { atEmail: digest('email', email), fromNetwork: digest('network', network) };
  const counts = await readCounts(services, { ...totals, phone });

  const source = counts.phone ? deviceId : network;
  const isAttacked = !counts.phone && Math.max(counts.atEmail, counts.fromNetwork) >= ATTACK_SIZE;
  const ensureAllowed = wrongSoFar =>
    ensure(
      wrongSoFar < (isAttacked ? WRONG_GUESSES_UNDER_ATTACK : WRONG_GUESSES),
      'tooManyRequests'
    );

  const wrong = digest(secret, email, source);
  ensureAllowed((await readCounts(services, { wrong })).wrong);
  const verdict = await isRight();
  // Asked again in turn, or guesses sent all at once would each learn their verdict.
  ensureAllowed(await addToCount(services, wrong, WINDOW_MS, verdict ? 0 : 1));

  if (verdict) {
    await clearCounts(
      services,
      SECRETS.map(each => digest(each, email, source))
    );
    if (deviceId) await addToCount(services, phone, PHONE_KNOWN_MS);
  } else {
    for (const total of Object.values(totals)) await addToCount(services, total, WINDOW_MS);
  }
  return verdict;
};
