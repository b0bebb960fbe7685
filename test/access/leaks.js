import { TERRITORY_SECRET, THREAD_SECRET, id } from './cast.js';
import { SIGHTS } from './recordCases.js';

const WORDS = { doctor: TERRITORY_SECRET, pairMessage: THREAD_SECRET };

/** The records hidden from `account` whose id or words are in `text`. */
export const leaksTo = (account, text) =>
  SIGHTS.filter(({ who }) => !who.includes(account))
    .map(({ name }) => name)
    .filter(name => [id(name), WORDS[name]].some(secret => secret && text.includes(secret)));
