import isEqual from 'lodash/isEqual.js';

import { pinOf } from '../geography.js';

const valueOf = (record, field) => (field === 'pin' ? pinOf(record) : record[field]);

/** Adds a `{ field, from, to, by, at }` entry for each of `fields` that differs from `stored`. */
export const withHistory = (record, stored, fields, { viewer, at, now }) => {
  if (!stored) return record;
  const entries = fields
    .map(field => ({ field, from: valueOf(stored, field), to: valueOf(record, field) }))
    .filter(({ from, to }) => !isEqual(from, to))
    // A territory gives access, which ends when the server hears of a move, not when it was made.
    .map(entry => ({ ...entry, by: viewer.user.id, at: entry.field === 'territoryId' ? now : at }));
  return entries.length ? { ...record, history: [...record.history, ...entries] } : record;
};

/** What a field with history held at an ISO `time`. */
export const valueAt = (record, field, time) => {
  const next = record.history.find(entry => entry.field === field && entry.at > time);
  return next ? next.from : valueOf(record, field);
};

/**
 * The pin that a check-in at `time` is measured against. A move that was undone never counted,
 * and a physician's first pin also serves the visit during which it was set.
 */
export const pinAt = (physician, time) => {
  const moves = physician.history.filter(({ field }) => field === 'pin');
  if (!moves.length) return pinOf(physician);
  const standing = moves.filter(move => !move.undone);
  const latest = standing.filter(move => move.at <= time).pop();
  return latest ? latest.to : (moves[0].from ?? standing[0]?.to ?? null);
};
