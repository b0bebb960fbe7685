import { dropCodesOf } from '../auth/codes.js';
import { endSessionsOf } from '../auth/sessions.js';
import { markInvitations } from './invitations.js';

/**
 * Gives a user their password. That cancels their codes, ends their sign-ins but for the one with
 * `keptSessionId`, and counts their invitation as accepted.
 */
export const setPassword = async (services, user, passwordHash, keptSessionId) => {
  const { store } = services;
  const { companyId, id } = user;
  if (!(await store.update('account', { companyId, id }, { passwordHash }))) {
    await store.save('account', [{ companyId, id, passwordHash, lastSyncAt: null }]);
  }
  await dropCodesOf(store, user);
  await endSessionsOf(store, user, keptSessionId);
  await markInvitations(
    services,
    companyId,
    [id],
    ({ invitation }) => invitation !== 'accepted' && 'accepted'
  );
};
