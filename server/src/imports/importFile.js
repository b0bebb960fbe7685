import { setImmediate as letOthersRun } from 'node:timers/promises';

import { DEFINITIONS, Problem, SPREADSHEET_LIMITS } from '@dayround/domain';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { createPreviewWriter, createStoreWriter } from './chunkWriters.js';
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
      deleted: await store.find(
        'deletedRecord',
        { companyId, type: 'physician' },
        { fields: ['id'] }
      ),
      setup: Object.fromEntries(
        DEFINITIONS[type].references.map(({ type: referred }) => [referred, setup.all(referred)])
      ),
    }
  );
  if (refusal) throw new Problem(refusal.code, refusal);
  return plan;
};

const applyChunks = async ({ chunks, write, report, total, type }) => {
  const tally = { created: 0, updated: 0, unchanged: 0, newTerritories: [], updates: [] };
  const doneCount = () => tally.created + tally.updated + tally.unchanged;

  const runPass = async (pending, passesLeft) => {
    const doneBefore = doneCount();
    const refused = [];
    const problems = [];
    const rowsAt = index => pending[index] && JSON.parse(pending[index]);
    for (let next = 1, rows = rowsAt(0); rows; next += 1) {
      await report(doneCount() + problems.length, total);
      const nextRows = rowsAt(next);
      const { draft, results } = await write(rows, nextRows);
      results.forEach(({ outcome, update, problem }) => {
        if (update && tally.updates.length < SPREADSHEET_LIMITS.listedRows)
          tally.updates.push(update);
        if (problem) problems.push(problem);
        else tally[outcome] += 1;
      });
      draft.written.territory?.forEach(({ name }) => tally.newTerritories.push(name));
      const refusedRows = rows.filter((_, index) => results[index].problem);
      if (passesLeft && refusedRows.length) refused.push(JSON.stringify(refusedRows));
      rows = nextRows;
      await letOthersRun();
    }
    return refused.length && doneCount() > doneBefore ? runPass(refused, passesLeft - 1) : problems;
  };

  const problems = await runPass(chunks, type === 'user' ? DEEPEST_HIERARCHY : 0);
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

  const job = { ...work, type, userId };
  const write = (preview ? createPreviewWriter : createStoreWriter)(services, caller, job);
  const { problems, ...tally } = await withProgress(services, companyId, progressId, report =>
    applyChunks({ ...job, write, report })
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
