import pick from 'lodash/pick';

import { RecordActions } from './RecordActions';

// An approval carries these, so that it is refused if the author changed them meanwhile.
const TERMS = ['kind', 'type', 'physicianId', 'pharmacyId', 'lines'];

const decide = (order, status, note = '') =>
  RecordActions.saveAll([
    {
      type: 'orderRequest',
      id: order.id,
      fields: { ...(status === 'approved' && pick(order, TERMS)), status, note },
    },
  ]);

export const OrderActions = { decide };
