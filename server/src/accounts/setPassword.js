import { draftOver } from '@dayround/domain';

import { writeRecords } from '../sync/writeRecords.js';

/** Gives a user their password, which also counts their invitation as accepted. */
export const setPassword = async (services, { companyId, id }, passwordHash) => {
  const { store } = services;
  if (!(await store.update('account', { companyId, id }, { passwordHash }))) {
    await store.save('account', [{ companyId, id, passwordHash, lastSyncAt: null }]);
  }
  await writeRecords(services, companyId, ({ settle, now }) =>
    settle(world => {
      const draft = draftOver(world);
      const user = world.get('user', id);
      if (user.invitation !== 'accepted')
        draft.put('user', { ...user, invitation: 'accepted', updatedAt: now });
      return { draft };
    })
  );
};
