import { fields } from '@dayround/domain';

import { historyRoutes } from './historyRoutes.js';

const { id, shape } = fields;

const options = {
  config: { access: 'overseers' },
  schema: {
    summary: "When each person in the caller's team last synced",
    querystring: shape(
      { team: { ...id, description: 'Which team, for those who oversee over 15 territories' } },
      []
    ),
  },
};

export const teamRoutes = async (app, { services }) => {
  app.register(historyRoutes, { services });

  app.get('/team/last-syncs', options, async ({ caller: { viewer } }) => {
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
  });
};
