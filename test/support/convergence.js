import {
  RECORD_TYPES,
  createViewer,
  hasAgedOut,
  historyWindowOn,
  isCarriedBy,
  shownTo,
  worldOf,
} from '@dayround/domain';
import sortBy from 'lodash/sortBy.js';

const byType = read =>
  Object.fromEntries(RECORD_TYPES.map((type, index) => [type, read(type, index)]));

/** What a user's phone should hold, worked out from the server's tables and not from its feed. */
export const serverViewFor = async ({ store, today }, userId) => {
  const tables = await Promise.all(RECORD_TYPES.map(type => store.find(type, {})));
  const world = worldOf(
    byType((_, index) => new Map(tables[index].map(record => [record.id, record])))
  );
  const viewer = createViewer(world, userId);
  const keepFrom = historyWindowOn(world.all('cycle'), today());
  const isHeld = type => record =>
    isCarriedBy(viewer, type, record) && !hasAgedOut(type, record, keepFrom, world);
  return byType(type =>
    sortBy(world.all(type).filter(isHeld(type)), 'id').map(record => shownTo(viewer, type, record))
  );
};

export const phoneViewOf = phone => byType(type => sortBy(phone.all(type), 'id'));
