import { hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';

// The library's defaults are OWASP's: Argon2id, 19 MiB, two passes. Keyboards differ in how they
// compose accents, so passwords are normalised first.
export const hashPassword = password => hash(password.normalize());

const decoyHash = once(() => hashPassword('no such account'));

/** Takes as long without an account as with one, so that timing reveals no addresses. */
export const isPasswordOf = async (account, password) =>
  (await verify(account?.passwordHash ?? (await decoyHash()), password.normalize())) &&
  Boolean(account);
