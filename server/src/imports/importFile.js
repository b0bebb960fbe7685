import { setImmediate as letOthersRun } from 'node:timers/promises';

import { DEFINITIONS, Problem, SPREADSHEET_LIMITS, draftOver, toIso } from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { createWorkingSet } from '../sync/workingSet.js';
import { writeRecords } from '../sync/writeRecords.js';
import { applyRows } from './applyRows.js';
import { IDENTITIES } from './identities.js';
import { inWorker } from './inWorker.js';
import { withProgress } from './progress.js';

// A manager may come after their team in the file, so refused users get a pass per level.
const DEEPEST_HIERARCHY = 12;

const makePlan = async ({ store }, { viewer, setup }, type, upload) => {
  const companyId = viewer.company.id;
  const { refusal, ...plan } = await inWorker(
    new URL('./planImport.js', import.meta.url),
    'planImport',
    {
      ...upload,
      type,
      companyId,
      stored: await store.find(type, { companyId }, { fields: ['id', ...IDENTITIES[type].fields] }),
      setup: Object.fromEntries(
        DEFINITIONS[type].references.map(({ type: referred }) => [referred, setup.all(referred)])
      ),
    }
  );
  if (refusal) throw new Problem(refusal.code, refusal);
  return plan;
};

/** Like `writeRecords`, but takes no lock and stores nothing. */
const createRehearsal = ({ store, clock: time }, { viewer, setup, clock }) => {
  const now = toIso(Math.max(time.now(), clock.stamp + 1));
  const rehearsed = draftOver(setup);
  return async decide => {
    const { settle } = createWorkingSet(store, viewer.company.id, rehearsed);
    const outcome = await decide({ settle, now });
    rehearsed.apply(outcome.draft.writes().filter(({ type }) => DEFINITIONS[type]?.isSetup));
    return outcome;
  };
};

const applyChunks = async ({ chunks, write, report, total, ...job }) => {
  const tally = { created: 0, updated: 0, unchanged: 0, newTerritories: [], updates: [] };
  const doneCount = () => tally.created + tally.updated + tally.unchanged;

  const runPass = async (pending, passesLeft) => {
    const doneBefore = doneCount();
    const refused = [];
    const problems = [];
    for (const chunk of pending) {
      await report(doneCount() + problems.length, total);
      const rows = JSON.parse(chunk);
      const { draft, results } = await write(session => applyRows(session, job, rows));
      results.forEach(({ outcome, update, problem }) => {
        if (update && tally.updates.length < SPREADSHEET_LIMITS.listedRows)
          tally.updates.push(update);
        if (problem) problems.push(problem);
        else tally[outcome] += 1;
      });
      draft.written.territory?.forEach(({ name }) => tally.newTerritories.push(name));
      const refusedRows = rows.filter((_, index) => results[index].problem);
      if (passesLeft && refusedRows.length) refused.push(JSON.stringify(refusedRows));
      await letOthersRun();
    }
    return refused.length && doneCount() > doneBefore ? runPass(refused, passesLeft - 1) : problems;
  };

  const problems = await runPass(chunks, job.type === 'user' ? DEEPEST_HIERARCHY : 0);
  return { ...tally, problems };
};

/**
 * Answers `POST /imports/<type>`. Each chunk of rows is a transaction of its own, so the field's
 * changes get their turn at the company's clock in between.
 */
export const importFile = async (services, caller, type, upload) => {
  const { preview, progressId } = upload.options;
  const { id: userId, companyId } = caller.viewer.user;
  const { layout, work, ...plan } = await makePlan(services, caller, type, upload);

  const write = preview
    ? createRehearsal(services, caller)
    : decide => writeRecords(services, companyId, decide);
  const { problems, ...tally } = await withProgress(services, companyId, progressId, report =>
    applyChunks({ ...work, type, userId, write, report })
  );

  const refusedLines = new Set(problems.map(({ line }) => line));
  const listed = notes =>
    sortBy(notes, 'line')
      .slice(0, SPREADSHEET_LIMITS.listedRows)
      .map(note => ({ ...note, column: layout.columns[note.field] ?? null }));
  const warnings = plan.warnings.filter(({ line }) => !refusedLines.has(line));
  return {
    preview,
    ...layout,
    ...tally,
    skipped: layout.rows - work.total + problems.length,
    problems: listed([...plan.problems, ...problems]),
    warnings: Object.values(groupBy(warnings, 'kind')).flatMap(listed),
  };
};
