import { ensureValid } from '../problems.js';
import { defineSetupRecord } from './defineRecord.js';
import { boolean, name } from './fields.js';

const ensureVacant = (world, { id }) => {
  const [worker] = world.find('user', { territoryId: id, active: true });
  ensureValid(!worker, 'retired', `${worker?.name} still works in this territory`);
};

export const territory = defineSetupRecord({
  fields: { name, retired: boolean },
  required: ['name'],
  initial: { retired: false },
  write: ({ world, merged }) => {
    if (merged.retired) ensureVacant(world, merged);
    return merged;
  },
  remove: ({ world, stored }) => ensureVacant(world, stored),
  retire: { retired: true },
});
