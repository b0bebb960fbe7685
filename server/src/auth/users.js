import { normaliseEmail } from '@dayround/domain';

export const NIL_ID = '00000000-0000-0000-0000-000000000000';

/**
 * The user with an e-mail. An address without one gives an inactive stand-in who owns no rows, so
 * that callers run the same statements, and take the same time, for both.
 */
export const userWithEmail = async (store, address) => {
  const email = normaliseEmail(address);
  const [user] = await store.find('user', { email });
  return user ?? { id: NIL_ID, companyId: NIL_ID, email, active: false };
};
