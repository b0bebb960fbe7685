import { DEFINITIONS, ensureValid, startBatch } from '@dayround/domain';
import pick from 'lodash/pick.js';

import { refusalOf } from '../sync/runChanges.js';
import { tidy } from './reading/text.js';
import { withDefaults } from './withDefaults.js';

const isSame = (held, given) =>
  held === given || (typeof held === 'string' && tidy(held) === given);

const changesTo = (stored, type, cells) => {
  const pairOf = field => DEFINITIONS[type].pairs.find(pair => pair.includes(field)) ?? [field];
  const differs = field => !isSame(stored[field], cells[field]);
  return pick(cells, Object.keys(cells).filter(differs).flatMap(pairOf));
};

const ensurePeopleFit = (world, { ownerRepId, territoryId, managerId }) => {
  const owner = ownerRepId && world.get('user', ownerRepId);
  if (owner?.territoryId && territoryId && owner.territoryId !== territoryId) {
    const { name } = world.get('territory', owner.territoryId);
    ensureValid(false, 'territoryId', `${owner.name} works in ${name}, not in this territory`);
  }
  ensureValid(
    !managerId || world.get('user', managerId),
    'managerId',
    "The manager's own row has a problem, or they report to each other"
  );
};

/**
 * Runs planned rows through the records' rules, into a `draft` over `world`. `apply(row)` returns
 * the row's `problem`, or its `outcome` and any `update`.
 */
export const startRows = (world, { type, userId, defaults, plannedTerritories }, now) => {
  const batchOver = base => startBatch({ world: base, userId, isImport: true });
  const batch = batchOver(world);

  const applyRow = ({ line, recordId, cells }) => {
    const stored = batch.world.get(type, recordId);
    // Defaults are for new records: importing a list again must not undo the field's own edits.
    const fields = stored ? changesTo(stored, type, cells) : withDefaults(cells, defaults);
    if (stored && !Object.keys(fields).length) return { outcome: 'unchanged' };
    ensurePeopleFit(batch.world, stored ? cells : fields);

    const change = { type, recordId, at: now, fields };
    const name = plannedTerritories[fields.territoryId];
    if (name && !batch.world.get('territory', fields.territoryId)) {
      // Tried together, so that a refused row leaves no empty territory behind.
      const both = batchOver(batch.world);
      both.apply(
        { type: 'territory', recordId: fields.territoryId, at: now, fields: { name } },
        now
      );
      both.apply(change, now);
      batch.adopt(both.world.writes());
    } else batch.apply(change, now);
    if (!stored) return { outcome: 'created' };
    return { outcome: 'updated', update: { line, name: stored.name, fields: Object.keys(fields) } };
  };

  const apply = row => {
    try {
      return applyRow(row);
    } catch (error) {
      const { field, message } = refusalOf(error).error;
      return { problem: { line: row.line, field, message } };
    }
  };
  return { draft: batch.world, apply };
};
