import { RECORD_TYPES } from '@dayround/domain';

export const NO_COPIES = Object.fromEntries(RECORD_TYPES.map(type => [type, new Map()]));

/** A copy of `table` without some ids and with some items; the same table if that changes nothing. */
export const withItems = (table, items = [], removedIds = []) => {
  if (!items.length && !removedIds.some(id => table.has(id))) return table;
  const next = new Map(table);
  removedIds.forEach(id => next.delete(id));
  items.forEach(item => next.set(item.id, item));
  return next;
};

/** Takes in what the server sent. Types that this version does not know are ignored. */
export const withCopies = (tables, { records = {}, removed = {} }) => ({
  ...tables,
  ...Object.fromEntries(
    RECORD_TYPES.map(type => [type, withItems(tables[type], records[type], removed[type])])
  ),
});

/** Holds on to the copies that have gone since `before` for as long as changes to them wait. */
export const withHeld = (tables, before) => {
  const held = new Map();
  tables.outbox.forEach(({ type, recordId: id }) => {
    const record = before[type].get(id) ?? before.held.get(id)?.record;
    if (record && !tables[type].has(id)) held.set(id, { id, type, record });
  });
  return held.size || tables.held.size ? { ...tables, held } : tables;
};
