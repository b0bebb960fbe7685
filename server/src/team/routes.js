import { fields } from '@dayround/domain';

import { described, integer, mapOf } from '../http/replies.js';
import { historyRoutes } from './historyRoutes.js';
import { countWaiting } from './waiting.js';

const { id, optional, shape, time } = fields;

const byUser = value => described('By user id', mapOf(value));

const config = { access: 'overseers' };

const lastSyncsSchema = {
  summary: "When each person in the caller's team last synced",
  querystring: shape(
    { team: { ...id, description: 'Which team, for those who oversee over 15 territories' } },
    []
  ),
  response: { 200: shape({ lastSyncAt: byUser(optional(time)) }) },
};

const waitingSchema = {
  summary: "How much of each person's work awaits the caller's decision",
  response: { 200: shape({ waiting: byUser(integer) }) },
};

export const teamRoutes = async (app, { services }) => {
  app.register(historyRoutes, { services });

  app.get('/team/waiting', { config, schema: waitingSchema }, async ({ caller }) => ({
    waiting: await countWaiting(services, caller),
  }));

  app.get(
    '/team/last-syncs',
    { config, schema: lastSyncsSchema },
    async ({ caller: { viewer } }) => {
      const accounts = await services.store.find(
        'account',
        { companyId: viewer.company.id, id: viewer.carried.people.map(person => person.id) },
        { fields: ['id', 'lastSyncAt'] }
      );
      return {
        lastSyncAt: Object.fromEntries(
          accounts.map(account => [account.id, account.lastSyncAt ?? null])
        ),
      };
    }
  );
};
