import { Problem } from '@dayround/domain';
import deburr from 'lodash/deburr.js';
import truncate from 'lodash/truncate.js';

const UNTIDY = /[^ -~]|^ | $| {2}/;
// Soft hyphens, zero-width spaces and direction marks come along with pasted text.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Text on one line, without stray spaces or invisible marks. */
export const tidy = text =>
  UNTIDY.test(text) ? text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize() : text;

/** The words of a text, without case, accents or punctuation: "Dr. Peña" is "dr pena". */
export const fold = text =>
  text
    ? deburr(text.normalize('NFKC'))
        .toLowerCase()
        .replace(/[^\p{L}\p{M}\p{N}+%]+/gu, ' ')
        .trim()
    : '';

/** The same for "Fischer, Lena" and "Lena Fischer". */
export const personKey = name => fold(name).split(' ').sort().join(' ');

/** The phrases of a comma-separated list. */
export const phrases = list => list.split(',').map(phrase => phrase.trim());

/** Like lodash's `groupBy`, but safe for keys that users wrote. */
export const groupInMap = (items, keyOf) => {
  const groups = new Map();
  items.forEach(item => {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  });
  return groups;
};

/** Refuses a cell, quoting it, unless `condition` holds. */
export const ensureCell = (condition, text, fault) => {
  if (!condition)
    throw new Problem('invalid', { message: `“${truncate(text, { length: 60 })}” ${fault}` });
};
