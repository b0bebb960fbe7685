import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';

import { pinOf, pointAt } from '../geography.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { CLASSES } from '../rules/frequency.js';
import { pinAt, withHistory } from '../rules/history.js';
import { flagVisit, measureVisit } from '../rules/visits.js';
import {
  PLACEMENT_FIELDS,
  bringFollowers,
  placeCustomer,
  removeVisit,
  upcomingVisitsTo,
} from './customers.js';
import { anyRole, defineRecord } from './defineRecord.js';
import {
  boolean,
  idOf,
  latitude,
  longitude,
  name,
  oneOf,
  optional,
  shortText,
  time,
} from './fields.js';

export const PIN_NEEDED = 'Set the location by GPS or on the map';

const TRACKED_FIELDS = ['class', 'archived', 'pin', ...PLACEMENT_FIELDS];

// Later moves started from an undone one, so they go with it.
const decidePinMove = (record, { viewer, fields, at }) => {
  const movedAt = fields.undoPinMove ?? fields.keepPinMove;
  if (!movedAt) return record;
  const isSince = entry => entry.field === 'pin' && entry.at >= movedAt;
  const move = record.history.find(isSince);
  ensure(viewer.user.role !== 'rep', 'notAllowed');
  ensure(move?.at === movedAt, 'wrongState');
  ensure(move.by !== viewer.user.id, 'ownWork');
  ensure(!move.decidedBy, 'alreadyDecided');

  const undone = Boolean(fields.undoPinMove);
  const decision = { undone, decidedBy: viewer.user.id, decidedAt: at };
  const isDecided = entry => entry === move || (undone && isSince(entry));
  return {
    ...record,
    ...(undone && (move.from ?? { lat: null, lng: null })),
    history: record.history.map(entry => (isDecided(entry) ? { ...entry, ...decision } : entry)),
  };
};

const measureVisitsAgain = (world, record) =>
  world
    .find('visit', { physicianId: record.id })
    .filter(visit => visit.state !== 'new')
    .forEach(visit => {
      const pin = pinAt(record, visit.checkInAt);
      if (isEqual(pin, pointAt(visit.pinLat, visit.pinLng))) return;
      const measured = measureVisit(visit, pin);
      const isDuplicate = visit.flagReasons.includes('duplicate');
      world.put('visit', visit.state === 'submitted' ? flagVisit(measured, isDuplicate) : measured);
    });

export const physician = defineRecord({
  fields: {
    name,
    specialty: shortText,
    class: oneOf(CLASSES),
    clinic: shortText,
    area: optional(shortText),
    phone: optional(shortText),
    lat: { ...optional(latitude), title: 'Latitude' },
    lng: { ...optional(longitude), title: 'Longitude' },
    archived: boolean,
    externalId: { ...optional(shortText), title: 'External id' },
    ownerRepId: { ...optional(idOf('user')), title: 'Representative' },
    territoryId: idOf('territory'),
  },
  commands: { undoPinMove: time, keepPinMove: time },
  required: ['name', 'class'],
  initial: { specialty: '', clinic: '', archived: false, history: [], createdAt: null },
  pairs: [['lat', 'lng']],
  audiences: ({ territoryId }) => [AUDIENCE.territory(territoryId)],
  errors: ({ lat, lng }) => ({
    lat: (lat === null) !== (lng === null) && 'A pin needs both latitude and longitude',
  }),
  allows: anyRole,

  write: edit => {
    const { world, stored, merged, at, isImport } = edit;
    // Starting afresh under a deleted id would erase its pin's history and rewrite ended cycles.
    ensure(stored || !world.get('deletedRecord', merged.id), 'gone');
    const mayLackPin = stored ? !pinOf(stored) : isImport;
    ensureValid(pinOf(merged) || mayLackPin, 'lat', PIN_NEEDED);
    const placed = { ...placeCustomer(edit), createdAt: stored?.createdAt ?? at };
    return withHistory(decidePinMove(placed, edit), stored, TRACKED_FIELDS, edit);
  },

  afterWrite: (edit, record) => {
    const { world, stored, fields } = edit;
    if (!stored) return;
    bringFollowers('physician', record, stored, edit);
    if (fields.undoPinMove) measureVisitsAgain(world, record);
    if (record.archived && !stored.archived) {
      upcomingVisitsTo(record, edit).forEach(visit => removeVisit(world, visit));
    }
  },

  remove: noop,
  retire: { archived: true },
});
