import { DEFINITIONS, NOT_MET_REASONS, fields } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import upperFirst from 'lodash/upperFirst.js';

import { described, holding, integer, named, number, string } from './replies.js';

const { boolean, day, id, latitude, listOf, longitude, oneOf, optional, shape, time } = fields;

const [lat, lng] = [latitude, longitude].map(optional);

const fieldChange = holding(
  { field: string, by: id, at: time },
  { from: {}, to: {}, undone: boolean, decidedBy: id, decidedAt: time }
);
const statusMove = shape({ status: string, by: id, at: time, note: string });

// The fields that only the rules write, for which a definition has just a starting value.
const writtenByRules = definition => ({
  history: listOf(
    definition.fields.status ? named('StatusMove', statusMove) : named('FieldChange', fieldChange)
  ),
  createdAt: time,
  day,

  deactivatedAt: optional(time),
  invitation: oneOf(['pending', 'sent', 'failed', 'accepted']),

  physicianName: string,
  formerRepIds: listOf(id),
  attempts: listOf(shape({ reason: oneOf(NOT_MET_REASONS), at: time, lat, lng })),
  pinLat: lat,
  pinLng: lng,
  distanceM: optional(number),
  durationMin: optional(integer),
  flag: oneOf(['none', 'far', 'duplicate', 'tooShort']),
  flagReasons: listOf(string),
  reviewedBy: optional(id),
  reviewedAt: optional(time),

  customerName: optional(string),
  uploadedPhotos: listOf(id),

  recipientId: optional(id),
  managerId: optional(id),
  receivedAt: time,
  delivered: boolean,
});

const ANY_COLLEAGUE = { user: {} };

/** Each type of record, as replies hold it. */
export const RECORD_SCHEMAS = mapValues(DEFINITIONS, (definition, type) => {
  const known = { ...writtenByRules(definition), ...definition.links, ...definition.fields };
  const properties = {
    id,
    companyId: id,
    updatedAt: time,
    ...pick(known, Object.keys(definition.blank)),
  };
  const shown = Object.keys(definition.redact?.(properties, ANY_COLLEAGUE) ?? properties);
  const required = shown.filter(field => !properties[field].nullable);
  return named(upperFirst(type), shape(properties, required));
});

/** Lists of records, by type. */
export const RECORD_LISTS = mapValues(RECORD_SCHEMAS, record => listOf(record));

/** What `pageBefore` gives for a type. */
export const pageOf = type =>
  shape({
    records: RECORD_LISTS[type],
    next: described('The `before` of the next page, or null after the last', optional(time)),
  });
