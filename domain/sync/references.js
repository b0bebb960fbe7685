import lowerCase from 'lodash/lowerCase.js';

import { Problem } from '../problems.js';
import { DEFINITIONS, RECORD_TYPES } from '../records/definitions.js';

const idsAt = (record, { list, field }) =>
  (list ? record[list].map(item => item[field]) : [record[field]]).filter(Boolean);

const firmReferencesOf = type =>
  DEFINITIONS[type].references.filter(({ field }) => !DEFINITIONS[type].fields[field]?.mayBeGone);

/**
 * The record that a change points at. One that was deleted while a phone still used it comes back
 * retired, so that the work is kept. A field record that is missing gets the same refusal as one
 * that is someone else's, which tells a stranger nothing.
 */
export const referredRecord = (world, type, id) => {
  const found = world.get(type, id);
  if (found) return found;

  const { retire, isSetup } = DEFINITIONS[type];
  const deleted = retire && world.get('deletedRecord', id);
  if (deleted?.type !== type) {
    throw isSetup
      ? new Problem('invalid', {
          field: `${type}Id`,
          message: `That ${lowerCase(type)} does not exist`,
        })
      : new Problem('notYours');
  }
  const revived = deleted.record;
  world.remove('deletedRecord', id);
  world.put(type, revived);
  firmReferencesOf(type).forEach(reference =>
    idsAt(revived, reference).forEach(otherId => referredRecord(world, reference.type, otherId))
  );
  return revived;
};

/** Refuses a record that newly points at something that does not exist. */
export const ensureReferences = (world, type, record, stored) =>
  firmReferencesOf(type)
    .filter(({ list, field }) => record[list ?? field] !== stored?.[list ?? field])
    .forEach(reference =>
      idsAt(record, reference).forEach(id => referredRecord(world, reference.type, id))
    );

/** The types that hold a record pointing at this one. */
export const typesReferringTo = (world, type, id) => {
  // A product can be in a million visits, so set-up records stop at the first match.
  const search = DEFINITIONS[type].isSetup ? world.some : world.find;
  return RECORD_TYPES.filter(other =>
    firmReferencesOf(other).some(
      ({ list, field, type: referred }) =>
        referred === type && search(other, { [list ? `${list}.${field}` : field]: id }).length
    )
  );
};
