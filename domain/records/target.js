import noop from 'lodash/noop.js';

import { AUDIENCE } from '../rules/access.js';
import { agesWithItsCycle, defineRecord } from './defineRecord.js';
import { count, idOf } from './fields.js';

export const target = defineRecord({
  fields: {
    repId: { ...idOf('user'), title: 'Representative' },
    productId: idOf('product'),
    cycleId: idOf('cycle'),
    visitTarget: count(),
    unitTarget: count(),
  },
  required: ['repId', 'productId', 'cycleId'],
  initial: { visitTarget: 0, unitTarget: 0 },
  naturalKey: ({ repId, productId, cycleId }) => ({ repId, productId, cycleId }),
  audiences: ({ repId }) => [AUDIENCE.workOf(repId)],
  ...agesWithItsCycle,
  allows: viewer => viewer.isAdmin,
  remove: noop,
});
