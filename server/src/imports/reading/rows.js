import { ensureValid, takesDefault } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import noop from 'lodash/noop.js';
import omitBy from 'lodash/omitBy.js';

import { refusalOf } from '../../sync/runChanges.js';
import { readAddress } from './cells.js';
import { wordsOf } from './columns.js';
import { COMPETITOR } from './headings.js';
import { groupInMap, phrases, tidy } from './text.js';

const NO_VALUE = /^([-–—?.]*|#?n\/[ad]|null|\\N|#(ref!|value!|name\?|div\/0!))$/i;
const TOTAL = /^((grand |sub-? ?)?tota(l|ls|les|ux)( general| geral)?|summe|gesamt)\b[\d :.,]*$/i;

const isBlank = text => !text || NO_VALUE.test(text);

const fullName = ({ firstName, name, lastName }) =>
  [firstName, name, lastName]
    .filter(
      (part, index) => part && (index === 1 || !` ${name} `.includes(` ${part} `) || name === part)
    )
    .join(' ');

/** The values for blank cells, read as cells are. */
export const readDefaults = (given, readers) =>
  mapValues(
    omitBy(given, value => !tidy(String(value ?? ''))),
    (value, field) => {
      ensureValid(takesDefault(field), field, `Each row needs its own ${field}`);
      ensureValid(typeof value !== 'object', field, `The default ${field} must be a single value`);
      try {
        return readers[field]()(tidy(String(value)), noop);
      } catch (error) {
        return ensureValid(false, field, `The default ${refusalOf(error).error.message}`);
      }
    }
  );

/** Returns a function that says why a row is no entry of the list, if it is not. */
const createMisfitTest = (body, headers) => {
  const lengths = groupInMap(body, ({ cells }) => cells.length);
  const [usualLength] = maxBy([...lengths], ([, rows]) => rows.length);
  const isLone = ({ cells }) => cells.filter(Boolean).length === 1;
  const lastEntry = headers.length > 1 ? body.findLastIndex(row => !isLone(row)) : -1;

  return ({ line, cells }, index) => {
    if (
      cells.length > Math.max(usualLength, headers.length) ||
      cells.slice(headers.length).some(Boolean)
    )
      return 'The row has more cells than there are headings. Put text that holds a separator in quotation marks';
    if (TOTAL.test(cells.find(Boolean))) return 'This looks like a total, not an entry';
    const isBelowGap = lastEntry >= 0 && line - body[lastEntry].line > index - lastEntry;
    return (
      ((index > lastEntry && isBelowGap) || /^# /.test(cells[0])) &&
      'This looks like a note, not an entry'
    );
  };
};

/** Turns what a row's columns hold into the record's own fields. */
const createAssembler = ({ columns, defaults }) => {
  const namesCompetitors = wordsOf(columns.competitorName ?? '').some(word =>
    phrases(COMPETITOR).includes(word)
  );
  return ({ id, firstName, lastName, location, lat, lng, competitorName, ...others }) => {
    const cells = others;
    if (firstName || lastName) cells.name = fullName({ firstName, name: cells.name, lastName });

    const pin = lat === undefined && lng === undefined ? location : { lat, lng };
    // 0, 0 is what many systems write for "unknown".
    if (pin?.lat || pin?.lng) Object.assign(cells, { lat: pin.lat ?? null, lng: pin.lng ?? null });

    // A "Manufacturer" column names the company itself beside its own products.
    if (competitorName && namesCompetitors) cells.isCompetitor ??= true;
    if (competitorName && (cells.isCompetitor ?? defaults.isCompetitor))
      cells.competitorName = competitorName;
    return cells;
  };
};

/** The readable rows as `{ line, id, cells }`, where `cells` holds a value for each filled field. */
export const readRows = (body, context) => {
  const { type, headers, samples, columns, readers, directory, notes } = context;
  const indexes = mapValues(columns, header => headers.indexOf(header));
  const fields = Object.entries(indexes).map(([field, index]) => ({
    field,
    index,
    read: readers[field]({ header: headers[index], sample: samples[index] }),
  }));
  const misfitOf = createMisfitTest(body, headers);
  const assemble = createAssembler(context);

  if (type === 'user') {
    body
      .map(({ cells }) => mapValues(indexes, index => cells[index]))
      .filter(({ email }) => email)
      .forEach(texts =>
        directory.expectUser({ name: fullName(texts), email: readAddress(texts.email) })
      );
  }

  return body.flatMap((row, position) => {
    const { line, cells } = row;
    const misfit = misfitOf(row, position);
    if (misfit) return notes.refuse(line, undefined, misfit);

    const values = {};
    const problemCount = notes.problems.length;
    fields.forEach(({ field, index, read }) => {
      if (isBlank(cells[index])) return;
      try {
        const value = read(cells[index], (kind, message) => notes.warn(kind, line, field, message));
        if (value !== undefined) values[field] = value;
      } catch (error) {
        notes.refuse(line, field, refusalOf(error).error.message);
      }
    });
    return notes.problems.length > problemCount
      ? []
      : { line, id: values.id, cells: assemble(values) };
  });
};
