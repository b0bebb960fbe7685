import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';

import { pinOf, pointAt } from '../geography.js';
import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { CLASSES } from '../rules/frequency.js';
import { pinAt, withHistory } from '../rules/history.js';
import { flagVisit, measureVisit } from '../rules/visits.js';
import { PLACEMENT_FIELDS, bringFollowers, placeCustomer, upcomingVisitsTo } from './customers.js';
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

// Later moves started from the undone one, so they go with it.
const undoPinMove = (record, { viewer, fields }) => {
  const isUndone = entry => entry.field === 'pin' && entry.at >= fields.undoPinMove;
  const move = record.history.find(isUndone);
  ensure(viewer.user.role !== 'rep', 'notAllowed');
  ensure(move?.at === fields.undoPinMove, 'wrongState');
  ensure(!move.undone, 'alreadyDecided');
  return {
    ...record,
    ...(move.from ?? { lat: null, lng: null }),
    history: record.history.map(entry => (isUndone(entry) ? { ...entry, undone: true } : entry)),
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
  commands: { undoPinMove: time },
  required: ['name', 'class'],
  initial: { specialty: '', clinic: '', archived: false, history: [], createdAt: null },
  pairs: [['lat', 'lng']],
  audiences: ({ territoryId }) => [AUDIENCE.territory(territoryId)],
  errors: ({ lat, lng }) => ({
    lat: (lat === null) !== (lng === null) && 'A pin needs both latitude and longitude',
  }),
  allows: anyRole,

  write: edit => {
    const { stored, merged, fields, at, isImport } = edit;
    const mayLackPin = stored ? !pinOf(stored) : isImport;
    ensureValid(pinOf(merged) || mayLackPin, 'lat', PIN_NEEDED);
    const placed = { ...placeCustomer(edit), createdAt: stored?.createdAt ?? at };
    return withHistory(
      fields.undoPinMove ? undoPinMove(placed, edit) : placed,
      stored,
      TRACKED_FIELDS,
      edit
    );
  },

  afterWrite: (edit, record) => {
    const { world, stored, fields } = edit;
    if (!stored) return;
    bringFollowers('physician', record, stored, edit);
    if (fields.undoPinMove) measureVisitsAgain(world, record);
    if (record.archived && !stored.archived) {
      upcomingVisitsTo(record, edit).forEach(visit => world.remove('visit', visit.id));
    }
  },

  remove: noop,
  retire: { archived: true },
});
