import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

// Latin, Greek and Cyrillic accents, and Arabic vowel marks and stretching.
const MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export const compareText = (first, second) => collator.compare(first, second);

/** Text without case, accents or stray spaces, for searching and comparing. Each is folded once. */
export const foldText = memoize(text =>
  deburr(text.normalize('NFD').replace(MARKS, '')).toLowerCase().replace(/\s+/g, ' ').trim()
);

// Padding its numbers puts "Region 2" before "Region 10".
const sortKeyOf = memoize(name =>
  foldText(name).replace(/\d+/g, digits => digits.padStart(12, '0'))
);

/** Sorted by folded name. A collator would cross into native code for each comparison on Android. */
export const sortByName = records =>
  records
    .map(record => ({ record, key: sortKeyOf(record.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ record }) => record);

/** The parts that exist, on one line: "Cardiology · Riverside Clinic". */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');
