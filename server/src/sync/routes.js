import { LIMITS, MINUTE_MS, fields, toIso } from '@dayround/domain';
import { LRUCache } from 'lru-cache';

import { pull } from './pull.js';
import { push } from './push.js';
import { pullReply, pushReply } from './replies.js';

const { count, id, shape, shortText, time } = fields;

const seen = { ...time, description: 'The latest `until` or `stamp` that the device received' };

const pullSchema = {
  summary: 'Read what changed',
  querystring: shape(
    {
      since: { ...time, description: 'The previous `until`; left out the first time' },
      view: { ...shortText, description: 'The previous `view`; left out the first time' },
      seen,
      team: {
        ...id,
        description: 'Whose team to carry, for those who oversee over 15 territories',
      },
      limit: { ...count(1, LIMITS.recordsPerPull), default: LIMITS.recordsPerPull },
    },
    []
  ),
  response: { 200: pullReply },
};

const pushSchema = {
  summary: 'Send changes',
  body: shape(
    {
      sentAt: { ...time, description: "Now, by the device's clock" },
      deviceId: id,
      seen,
      changes: {
        type: 'array',
        maxItems: LIMITS.changesPerPush,
        description: 'Each is checked alone, and gets its own result',
      },
    },
    ['sentAt', 'changes']
  ),
  response: { 200: pushReply },
};

export const syncRoutes = async (app, { services }) => {
  // "Last synced" is right to the minute, which spares most polls a write.
  const lastNoted = new LRUCache({ max: 20000 });
  const noteSync = async ({ companyId, id: userId }) => {
    const now = services.clock.now();
    if (now - lastNoted.get(companyId + userId) < MINUTE_MS) return;
    lastNoted.set(companyId + userId, now);
    await services.store.update('account', { companyId, id: userId }, { lastSyncAt: toIso(now) });
  };

  app.get(
    '/sync',
    { config: { access: 'signedIn' }, schema: pullSchema },
    async ({ caller, query }, reply) => {
      const { json, next } = await pull(services, caller, query);
      await noteSync(caller.viewer.user);
      if (next) reply.header('x-next-page', next);
      return reply.type('application/json').send(json);
    }
  );

  app.post('/sync', { config: { access: 'signedIn' }, schema: pushSchema }, ({ caller, body }) =>
    push(services, caller, body)
  );
};
