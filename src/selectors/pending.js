import {
  DEFINITIONS,
  RECORD_TYPES,
  draftOver,
  shiftChange,
  startBatch,
  worldOf,
} from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import zipObject from 'lodash/zipObject';

import { selectClockOffset, selectOutbox } from './sync';

/** The server's copies alone, as a world for the domain's rules. */
export const selectCopiesWorld = createSelector(
  [state => state.database.held, ...RECORD_TYPES.map(type => state => state.database[type])],
  (held, ...tables) => {
    const world = draftOver(worldOf(zipObject(RECORD_TYPES, tables)));
    world.apply(Array.from(held.values()));
    return world;
  }
);

const writesOf = (batch, change) => {
  try {
    return batch.apply(change, change.at).writes.filter(({ type }) => DEFINITIONS[type]);
  } catch {
    // The copies moved under a change that was valid when it was made. The server may still take
    // it, so it stays on screen as it was entered.
    const { type, recordId: id, fields } = change;
    const record = batch.world.get(type, id);
    return record ? [{ type, id, record: { ...record, ...fields } }] : [];
  }
};

const markLocal = write => ({
  ...write,
  record: write.record && { ...write.record, syncState: 'local' },
});

const holdsTheSame = (table, other) =>
  table.size === other?.size && Array.from(table).every(([id, record]) => other.get(id) === record);

const lastReplayOver = new WeakMap();

/**
 * The outbox replayed over the copies by the server's own rules: the resulting `world`, and by type
 * the records that it `changed` (null where removed). An edit replays only itself.
 */
export const selectPending = createSelector(
  [selectCopiesWorld, selectOutbox, selectClockOffset, state => state.userId],
  (world, changes, offset, userId) => {
    const last = lastReplayOver.get(world);
    const batch = startBatch({ world, userId, isPreview: true });

    let isReusable = last?.offset === offset;
    const steps = changes.map((change, index) => {
      isReusable &&= last.steps[index]?.change === change;
      const step = isReusable
        ? last.steps[index]
        : { change, writes: writesOf(batch, shiftChange(change, offset)).map(markLocal) };
      batch.adopt(step.writes);
      return step;
    });

    const changed = mapValues(batch.world.written, (table, type) =>
      holdsTheSame(table, last?.changed[type]) ? last.changed[type] : table
    );
    lastReplayOver.set(world, { offset, steps, changed });
    return { world: batch.world, changed };
  }
);
