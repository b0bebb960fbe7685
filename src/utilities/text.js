import deburr from 'lodash/deburr';

// Latin, Greek and Cyrillic accents, and Arabic vowel marks and stretching.
const MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export const compareText = (first, second) => collator.compare(first, second);

/** Text without case, accents or stray spaces, for searching and comparing. */
export const foldText = text =>
  deburr(text.normalize('NFD').replace(MARKS, '')).toLowerCase().replace(/\s+/g, ' ').trim();

const foldedNames = new WeakMap();

export const foldedNameOf = record =>
  foldedNames.get(record) ?? foldedNames.set(record, foldText(record.name)).get(record);

/** Sorted by folded name. A collator would cross into native code for each comparison on Android. */
export const sortByName = records =>
  [...records].sort((first, second) => (foldedNameOf(first) < foldedNameOf(second) ? -1 : 1));

/** The parts that exist, on one line: "Cardiology · Riverside Clinic". */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');
