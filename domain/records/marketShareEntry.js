import noop from 'lodash/noop.js';

import { AUDIENCE } from '../rules/access.js';
import { ensureCalledOn } from './customers.js';
import { agesWithItsCycle, anyRole, defineRecord } from './defineRecord.js';
import { count, idOf } from './fields.js';

export const marketShareEntry = defineRecord({
  fields: {
    physicianId: idOf('physician'),
    productId: idOf('product'),
    cycleId: idOf('cycle'),
    ownRx: { ...count(), title: 'Own prescriptions' },
    categoryRx: { ...count(), title: 'Category prescriptions' },
  },
  required: ['physicianId', 'productId', 'cycleId', 'ownRx', 'categoryRx'],
  initial: { territoryId: null },
  links: { territoryId: idOf('territory') },
  pairs: [['ownRx', 'categoryRx']],
  naturalKey: ({ physicianId, productId, cycleId }) => ({ physicianId, productId, cycleId }),
  audiences: ({ territoryId }) => [AUDIENCE.territory(territoryId)],
  ...agesWithItsCycle,
  errors: ({ ownRx, categoryRx }) => ({
    ownRx:
      Number.isFinite(categoryRx) &&
      ownRx > categoryRx &&
      'Own prescriptions cannot exceed the category total',
  }),
  allows: anyRole,
  write: edit => {
    const physician = edit.referred('physician', edit.merged.physicianId);
    if (!edit.viewer.isIn(AUDIENCE.territory(physician.territoryId)))
      ensureCalledOn(physician, edit);
    return { ...edit.merged, territoryId: physician.territoryId };
  },
  remove: noop,
});
