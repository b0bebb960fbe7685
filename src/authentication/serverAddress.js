import { ensureValid } from '@dayround/domain';

import { authStrings } from '../localization';

const ADDRESS = /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:\/[^\s?#]*?)?)\/*$/i;

/** A server's base URL from what a person typed. Throws a Problem that says what is wrong. */
export const parseServerAddress = (typed, { allowsPlainHttp }) => {
  const [, scheme = 'https', rest] = ADDRESS.exec(typed.trim()) ?? [];
  ensureValid(rest, 'serverUrl', authStrings.badServer);
  ensureValid(allowsPlainHttp || /^https$/i.test(scheme), 'serverUrl', authStrings.httpsNeeded);
  return `${scheme.toLowerCase()}://${rest.replace(/\/$/, '')}`;
};
