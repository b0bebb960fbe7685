import { hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';

// The library's defaults are OWASP's: Argon2id, 19 MiB, two passes. Keyboards differ in how they
// compose accents, so passwords are normalised first.
export const hashPassword = password => hash(password.normalize());

const decoyHash = once(() => hashPassword('no such account'));

/** Undefined until the user has chosen a password. */
export const passwordHashOf = async (store, { companyId, id }) =>
  (await store.find('account', { companyId, id }))[0]?.passwordHash;

/** Takes as long without a hash as with one, so that timing reveals no addresses. */
export const matchesHash = async (passwordHash, password) => {
  const decoy = await decoyHash();
  return (await verify(passwordHash ?? decoy, password.normalize())) && Boolean(passwordHash);
};
