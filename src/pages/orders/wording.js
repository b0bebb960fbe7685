import { REQUEST_TYPES } from '@dayround/domain';

import { fill, orderStrings } from '../../localization';
import { formatNumber, joinParts } from '../../utilities';

export const STATUS_TONES = {
  open: 'warning',
  approved: 'info',
  rejected: 'danger',
  delivered: 'success',
};

/** "Order", or what a request asks for. */
export const describeKind = ({ kind, type }) => {
  if (kind === 'order') return orderStrings.kinds.order;
  return REQUEST_TYPES.includes(type) ? orderStrings.types[type] : type;
};

/** What is ordered or asked for, on one line: "Samples · Corvanta × 20". */
export const describeContents = (order, productNameOf) =>
  joinParts(
    order.kind === 'request' && describeKind(order),
    order.lines
      .map(({ productId, qty }) =>
        fill(orderStrings.line, { name: productNameOf(productId), qty: formatNumber(qty) })
      )
      .join(', ')
  );

export const titleOf = order => order.customerName ?? orderStrings.kinds[order.kind];
