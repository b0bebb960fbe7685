import { randomInt } from 'node:crypto';

import { toIso } from '@dayround/domain';
import times from 'lodash/times.js';

import { digest } from '../digest.js';

// No vowels, and nothing that reads like another character. Twelve of these are 56 bits: too many
// to guess, so wrong guesses need never cancel a code, and a stranger cannot spoil one.
const ALPHABET = '234679BCDFGHJKMNPQRSTVWXZ';

// The address is part of the hash, so a code stops working when its user's e-mail changes.
const rowOf = ({ companyId, id: userId, email }, code) => ({
  companyId,
  userId,
  id: digest(email, code.toUpperCase().replace(/[^A-Z\d]/g, '')),
});

const whereLive = (clock, user, code) => ({
  ...rowOf(user, code),
  expiresAt: { gt: toIso(clock.now()) },
});

/** Makes a code such as K7MQ-2XPD-9RTW. Only its hash is stored, and earlier codes stay valid. */
export const issueCode = async ({ store, clock }, user, lifetimeMs) => {
  const group = () => times(4, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const code = times(3, group).join('-');
  await store.save('signInCode', [
    { ...rowOf(user, code), expiresAt: toIso(clock.now() + lifetimeMs) },
  ]);
  return code;
};

export const isCodeOf = async ({ store, clock }, user, code) =>
  (await store.find('signInCode', whereLive(clock, user, code))).length > 0 && user.active;

export const dropCodesOf = (store, { companyId, id: userId }) =>
  store.remove('signInCode', { companyId, userId });

/** Resolves to true for only one of any callers who hold the same code. */
export const spendCode = async ({ store, clock }, user, code) =>
  (await store.remove('signInCode', whereLive(clock, user, code))) > 0;
