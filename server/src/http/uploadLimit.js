import { finished } from 'node:stream';

import { ensure } from '@dayround/domain';

const BYTES_UNDER_WAY = 64 * 1024 * 1024;

const mostBytesOf = ({ headers, routeOptions }) =>
  headers['content-encoding'] || headers['transfer-encoding']
    ? routeOptions.bodyLimit
    : Number(headers['content-length'] ?? 0);

/** Stops one user from filling memory with many bodies at once, each within its own limit. */
export const limitUploads = app => {
  const bytesByUser = new Map();

  app.addHook('onRequest', async (request, reply) => {
    const bytes = request.caller && mostBytesOf(request);
    if (!bytes) return;
    const { companyId, userId } = request.caller.session;
    const underWay = () => bytesByUser.get(companyId + userId) ?? 0;
    const add = more => bytesByUser.set(companyId + userId, underWay() + more);

    ensure(underWay() < BYTES_UNDER_WAY, 'tooManyRequests', {
      message: 'Too much is being sent at once. Try again when the rest has arrived.',
    });
    add(bytes);
    finished(reply.raw, () => add(-bytes));
  });
};
