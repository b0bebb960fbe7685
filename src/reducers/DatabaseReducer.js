import { DAY_MS } from '@dayround/domain';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import reject from 'lodash/reject';
import takeWhile from 'lodash/takeWhile';

import { LocalActions, SyncActions } from '../actions';
import { NO_COPIES, withCopies, withHeld, withItems } from './copies';

const SENT_KEPT_MS = 7 * DAY_MS;

// Everything that is saved on the phone, as Maps by id: the server's copies by type, and then…
const EMPTY = {
  ...NO_COPIES,
  outbox: new Map(), // changes that wait, oldest first
  refused: new Map(), // changes that the server refused, with its reason
  sent: new Map(), // acknowledged changes, oldest first, in case the server is restored from a backup
  held: new Map(), // removed copies that waiting changes still need
  cursor: new Map(),
  local: new Map(),
};

const valuesOf = table => Array.from(table.values());
const idOf = ({ id }) => id;

// By the server's stamps, because the phone's own clock may be years out.
const isStaleAt = stamp => entry => Date.parse(stamp) - Date.parse(entry.stamp) > SENT_KEPT_MS;

const withCursor = (tables, values) => {
  const previous = tables.cursor.get('cursor');
  const cursor = { id: 'cursor', ...previous, ...values };
  return isEqual(cursor, previous)
    ? tables
    : { ...tables, cursor: withItems(tables.cursor, [cursor]) };
};

// Only for a change that the user could correct: a 409 is news that they have yet to read.
const isCorrectedBy =
  changes =>
  ({ change, status }) =>
    status === 422 &&
    changes.some(
      ({ recordId, fields = {} }) =>
        recordId === change.recordId &&
        change.fields &&
        Object.keys(change.fields).every(field => field in fields)
    );

const byType = (outcomes, read) =>
  mapValues(groupBy(outcomes, 'change.type'), ofType => ofType.map(read));

// Written without Immer, whose drafting and freezing would walk every record.
const CASES = {
  [SyncActions.queued]: (tables, { changes, replacedId }) => ({
    ...tables,
    outbox: withItems(tables.outbox, changes, [replacedId]),
    refused: withItems(
      tables.refused,
      [],
      valuesOf(tables.refused).filter(isCorrectedBy(changes)).map(idOf)
    ),
  }),

  [SyncActions.pushed]: (tables, { outcomes, stamp }) => {
    const [applied, refused] = partition(outcomes, { status: 200 });
    const [present, absent] = partition(
      outcomes.filter(({ status }) => status === 200 || status === 409),
      'record'
    );
    const next = {
      ...withCopies(tables, {
        records: byType(present, ({ record }) => record),
        removed: byType(absent, ({ change }) => change.recordId),
      }),
      outbox: withItems(
        tables.outbox,
        [],
        outcomes.map(({ change }) => change.id)
      ),
      refused: withItems(
        tables.refused,
        refused.map(({ change, status, error }) => ({
          id: change.id,
          change,
          status,
          error,
          // The record itself may be about to leave the phone.
          name: tables[change.type].get(change.recordId)?.name,
        }))
      ),
      sent: withItems(
        tables.sent,
        applied.map(({ change }) => ({ id: change.id, change, stamp })),
        takeWhile(valuesOf(tables.sent), isStaleAt(stamp)).map(idOf)
      ),
    };
    return withCursor(withHeld(next, tables), stamp && { seen: stamp });
  },

  [SyncActions.pulled]: (tables, { pages, startsOver, cursor }) =>
    withCursor(
      withHeld(pages.reduce(withCopies, startsOver ? { ...tables, ...NO_COPIES } : tables), tables),
      cursor
    ),

  [SyncActions.agedOut]: (tables, removed) => withHeld(withCopies(tables, { removed }), tables),

  [SyncActions.restoreNoticed]: tables => {
    const resent = reject(valuesOf(tables.sent), isStaleAt(tables.cursor.get('cursor')?.seen)).map(
      ({ change }) => ({ ...change, isResent: true })
    );
    return withCursor(
      { ...tables, outbox: withItems(tables.outbox, resent), sent: EMPTY.sent },
      { since: null, view: null, seen: null }
    );
  },

  [SyncActions.refusalDiscarded]: (tables, id) => ({
    ...tables,
    refused: withItems(tables.refused, [], [id]),
  }),

  [SyncActions.wiped]: ({ outbox, refused, local }) => ({ ...EMPTY, outbox, refused, local }),

  [LocalActions.keep]: (tables, item) => ({
    ...tables,
    local:
      item.value === null
        ? withItems(tables.local, [], [item.id])
        : withItems(tables.local, [item]),
  }),
};

export const DatabaseReducer = (tables, { type, payload }) =>
  CASES[type]?.(tables, payload) ?? tables ?? EMPTY;
