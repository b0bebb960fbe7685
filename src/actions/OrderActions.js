import { RecordActions } from './RecordActions';

// Not an update: the decider's note must travel even where it repeats the order's own.
const decide = (orderId, status, note = '') =>
  RecordActions.saveAll([{ type: 'orderRequest', id: orderId, fields: { status, note } }]);

export const OrderActions = { decide };
