import { MINUTE_MS, Problem } from '@dayround/domain';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import once from 'lodash/once.js';

export const REQUESTS_PER_MINUTE = 60000;

const CALLERS_TRACKED = 50000;

/**
 * Returns `countRequest(request, reply)`, which refuses a caller who is past `max` a minute. People
 * who are signed in count one by one, so nobody can use up an office's share. The rest count by
 * address.
 */
export const limitRate = (app, max = REQUESTS_PER_MINUTE) => {
  app.register(rateLimit, {
    global: false,
    max,
    timeWindow: MINUTE_MS,
    cache: CALLERS_TRACKED,
    keyGenerator: ({ caller, ip }) =>
      caller ? caller.session.companyId + caller.session.userId : normalizeIP(ip ?? ''),
  });
  const limiter = once(() => app.createRateLimit());

  return async (request, reply) => {
    const { isExceeded, ttlInSeconds } = await limiter()(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Problem('tooManyRequests', { message: 'Too many requests. Try again in a minute.' });
  };
};
