import { setImmediate as letOthersRun } from 'node:timers/promises';

import { DEFINITIONS, draftOver, toIso } from '@dayround/domain';
import chunk from 'lodash/chunk.js';
import noop from 'lodash/noop.js';

import { createWorkingSet } from '../sync/workingSet.js';
import { writeRecords } from '../sync/writeRecords.js';
import { startRows } from './applyRows.js';

// Both return `write(rows, nextRows)`, which resolves to the `draft` and each row's `results`.

const ROWS_PER_TURN = 20;

const loadStored = (settle, { type }, rows) =>
  settle(world => rows.filter(({ recordId }) => world.get(type, recordId)));

const applyAll = (settle, job, rows, now) =>
  settle(world => {
    const { draft, apply } = startRows(world, job, now);
    return { draft, results: rows.map(apply) };
  });

/** Takes no lock and stores nothing, but each chunk sees the users and territories of those before. */
export const createPreviewWriter = ({ store, clock: time }, { viewer, setup, clock }, job) => {
  const now = toIso(Math.max(time.now(), clock.stamp + 1));
  const setupSoFar = draftOver(setup);
  return async rows => {
    const { settle } = createWorkingSet(store, viewer.company.id, setupSoFar);
    await loadStored(settle, job, rows);
    const outcome = await applyAll(settle, job, rows, now);
    setupSoFar.apply(outcome.draft.writes().filter(({ type }) => DEFINITIONS[type]?.isSetup));
    return outcome;
  };
};

const prepare = async (setup, job, rows, now) => {
  const { draft, apply } = startRows(setup, job, now);
  const results = [];
  for (const part of chunk(rows, ROWS_PER_TURN)) {
    await letOthersRun();
    results.push(...part.map(apply));
  }
  return { setup, results, writes: draft.writes() };
};

const adopt = ({ writes, results }, world, now) => {
  const draft = draftOver(world);
  // No phone has seen these records, so there is no earlier edit for field times to win against.
  writes.forEach(({ type, record }) =>
    draft.put(type, Object.assign(record, { updatedAt: now, fieldTimes: null }))
  );
  return { draft, results };
};

/**
 * Stores each chunk in a transaction of its own. The rules for a new physician or pharmacy read only
 * the set-up, so the next chunk goes through them while the database is busy with this one. That
 * work is used only if, under the lock, the set-up is the same and the records are still new.
 */
export const createStoreWriter = (services, { viewer }, job) => {
  const canPrepare = ['physician', 'pharmacy'].includes(job.type);
  let preparing;
  return async (rows, nextRows) => {
    const prepared = await preparing;
    return writeRecords(services, viewer.company.id, async ({ settle, setup, now }) => {
      // A fault in preparing shows again when the rows are applied under the lock.
      preparing =
        canPrepare &&
        nextRows?.every(({ isNew }) => isNew) &&
        prepare(setup, job, nextRows, now).catch(noop);
      const stored = await loadStored(settle, job, rows);
      return prepared && prepared.setup === setup && !stored.length
        ? settle(world => adopt(prepared, world, now))
        : applyAll(settle, job, rows, now);
    });
  };
};
