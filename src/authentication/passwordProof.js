import { newId } from '@dayround/domain';
import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

// Few by a server's standards, because a cheap phone runs them in an interpreter. The proof never
// leaves encrypted storage.
const ROUNDS = 5000;

const derive = async (password, salt) =>
  bytesToHex(await pbkdf2Async(sha256, password.normalize(), salt, { c: ROUNDS }));

/** What lets the password unlock the app offline without being stored. */
export const createPasswordProof = async password => {
  const salt = newId();
  return { salt, hash: await derive(password, salt) };
};

export const provesPassword = async ({ salt, hash }, password) =>
  (await derive(password, salt)) === hash;
