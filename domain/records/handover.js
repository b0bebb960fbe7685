import { ensure, ensureValid } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { reassignCustomers } from './customers.js';
import { defineRecord } from './defineRecord.js';
import { idOf } from './fields.js';

/** Creating one moves a representative's physicians, pharmacies and coming visits. */
export const handover = defineRecord({
  fields: { fromRepId: idOf('user'), toRepId: { ...idOf('user'), title: 'Successor' } },
  required: ['fromRepId', 'toRepId'],
  initial: { createdAt: null },
  audiences: ({ fromRepId, toRepId }) => [AUDIENCE.workOf(fromRepId), AUDIENCE.workOf(toRepId)],
  errors: ({ fromRepId, toRepId }) => ({
    toRepId: fromRepId === toRepId && 'The successor must be someone else',
  }),
  allows: viewer => viewer.isAdmin,
  write: ({ stored, merged, referred, at }) => {
    ensure(!stored, 'wrongState');
    const successor = referred('user', merged.toRepId);
    const canTakeOver = successor.role === 'rep' && successor.active;
    ensureValid(canTakeOver, 'toRepId', `${successor.name} is not an active representative`);
    return { ...merged, createdAt: at };
  },
  afterWrite: (edit, { fromRepId, toRepId }) => {
    const { territoryId } = edit.world.get('user', toRepId);
    reassignCustomers({ ownerRepId: fromRepId }, { ownerRepId: toRepId, territoryId }, edit);
  },
});
