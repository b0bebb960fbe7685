import { DEFINITIONS, IMPORT_FIELDS, ensureValid } from '@dayround/domain';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import omit from 'lodash/omit.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import {
  EMAIL_WORDS,
  FILLERS,
  HEADINGS,
  NAME_WORDS,
  STAFF_AREAS,
  SUBJECTS,
  UNMISTAKABLE,
} from './headings.js';
import { fold } from './text.js';

// How surely a heading names a field. Two colleagues may share a name, so their e-mail is best.
const FIT = { none: 0, within: 1, withFillers: 2, exact: 3, byEmail: 4 };
const LONGEST_HEADING = 100;

export const wordsOf = heading => fold(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).split(' ');

const squeezed = text => fold(text).replaceAll(' ', '');

/** Where in a heading an axis, 'lat' or 'lng', is named, or -1. */
export const placeOfAxis = (heading, axis) =>
  wordsOf(heading).findIndex(word => HEADINGS[axis].includes(word));

const vocabularyOf = memoize(type => {
  const extra = { name: SUBJECTS[type], territoryId: type === 'user' ? STAFF_AREAS : [] };
  return IMPORT_FIELDS[type].flatMap(field =>
    [...HEADINGS[field], ...(extra[field] ?? []), ...(field === 'id' ? [] : [`${field}?`])].map(
      (phrase, rank) => ({
        field,
        rank,
        words: fold(phrase).split(' '),
        whole: squeezed(phrase),
        isVague: phrase.endsWith('?') && !phrase.endsWith('Id?'),
        isPerson: DEFINITIONS[type].fields[field]?.refersTo === 'user',
      })
    )
  );
});

/** Every field that a heading could name, as `{ field, fit, rank, isVague }`. */
const meaningsOf = (type, heading) => {
  if (heading.length > LONGEST_HEADING) return [];
  if (type === 'physician' && ['lat', 'lng'].every(axis => placeOfAxis(heading, axis) >= 0))
    return [{ field: 'location', fit: FIT.exact, rank: 0 }];

  const words = wordsOf(heading);
  const whole = words.join('');
  const fitOf = term => {
    if (term.whole === whole) return FIT.exact;
    if (!term.words.every(word => words.includes(word))) return FIT.none;
    const rest = words.filter(
      word => ![term.words, FILLERS, SUBJECTS[type]].some(known => known.includes(word))
    );
    if (!rest.length) return FIT.withFillers;
    if (term.isPerson && rest.some(word => EMAIL_WORDS.includes(word))) return FIT.byEmail;
    return UNMISTAKABLE.includes(term.field) || term.isPerson ? FIT.within : FIT.none;
  };
  return vocabularyOf(type).flatMap(term => {
    const fit = fitOf(term);
    return fit ? { ...term, fit, isVague: term.isVague || fit === FIT.within } : [];
  });
};

/** Returns a function that counts the fields which a row of cells names, if read as headings. */
export const createHeadingCounter = (type, chosen) => {
  const chosenHeadings = Object.values(chosen).filter(Boolean).map(fold);
  const fieldNamedBy = memoize(cell =>
    chosenHeadings.includes(fold(cell))
      ? cell
      : orderBy(meaningsOf(type, cell), 'fit', 'desc').find(({ fit }) => fit > FIT.within)?.field
  );
  return cells => new Set(cells.map(fieldNamedBy).filter(Boolean)).size;
};

const findChosen = (headers, field, wanted) => {
  const header = headers.includes(wanted)
    ? wanted
    : headers.find(name => fold(name) === fold(wanted));
  ensureValid(header, field, `The file has no column “${wanted}”. It has: ${headers.join(', ')}`);
  return header;
};

/** Drops guesses that say again what other columns say, and finds a name for a list of places. */
const settleGuesses = (columns, chosen, headers) => {
  const { name, firstName, lastName, clinic, lat, lng } = columns;
  const repeats = [
    ...(name && (chosen.name || (firstName && lastName)) ? ['firstName', 'lastName'] : []),
    ...(chosen.firstName && chosen.lastName ? ['name'] : []),
    ...(chosen.location ? ['lat', 'lng'] : []),
  ];
  const settled = omit(
    columns,
    repeats.filter(field => !chosen[field])
  );
  if (!name && !firstName && !lastName && !('name' in chosen)) {
    const free = headers.filter(header => !Object.values(columns).includes(header));
    settled.name =
      clinic ?? free.find(header => wordsOf(header).some(word => NAME_WORDS.includes(word)));
  }
  return lat && lat === lng ? { ...omit(settled, 'lat', 'lng'), location: lat } : settled;
};

/** The header for each field: the `chosen` one, none where that is null, and otherwise a guess. */
export const chooseColumns = (type, { headers, samples }, chosen, readers) => {
  const columns = {};
  Object.entries(chosen).forEach(([field, wanted]) => {
    columns[field] = wanted ? findChosen(headers, field, wanted) : null;
  });

  const cellsFit = ({ field, index }) => {
    const read = readers[field]({ header: headers[index], sample: samples[index] });
    const readable = samples[index].filter(text => !isError(attempt(read, text, noop)));
    return readable.length > samples[index].length / 2;
  };
  const candidates = headers.flatMap((header, index) =>
    meaningsOf(type, header).map(meaning => ({
      ...meaning,
      index,
      isFilled: samples[index].length > 0,
    }))
  );
  // Cells that fit a vague heading settle it: "Competitor" holds either yes and no, or a name.
  const order = ['isFilled', 'fit', ({ field }) => field === 'isCompetitor', ({ rank }) => -rank];
  orderBy(
    candidates,
    order,
    order.map(() => 'desc')
  ).forEach(candidate => {
    const { field, index, isVague } = candidate;
    if (field in columns || Object.values(columns).includes(headers[index])) return;
    if (!isVague || cellsFit(candidate)) columns[field] = headers[index];
  });
  return pickBy(pick(settleGuesses(columns, chosen, headers), IMPORT_FIELDS[type]));
};
