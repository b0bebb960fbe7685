import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';

import { useNameOf, useSelected, useServerRead } from '../../hooks';
import { selectFirstCarriedDay, selectTable, selectWhere } from '../../selectors';

const useRecords = (type, physicianId, fetched) =>
  unionBy(useSelected(selectWhere, type, 'physicianId', physicianId), fetched?.[type], 'id');

/**
 * A physician's `visits`, `orders` and market `shares`, newest first. The server adds the `older`
 * ones once they are asked for, and all of them if the phone does not carry the physician.
 */
export const usePhysicianHistory = (physicianId, isCarried) => {
  const [wantsOlder, setWantsOlder] = useState(false);
  const before = useSelected(selectFirstCarriedDay);
  const cycles = useSelected(selectTable, 'cycle');
  const productNameOf = useNameOf('product');

  const isAsked = wantsOlder || !isCarried;
  const read = useServerRead(`/physicians/${physicianId}/history`, isCarried ? { before } : {}, {
    enabled: isAsked,
  });
  const fetched = isAsked ? read.data : undefined;

  return {
    visits: orderBy(
      useRecords('visit', physicianId, fetched),
      ['day', 'checkInAt'],
      ['desc', 'desc']
    ),
    orders: orderBy(useRecords('orderRequest', physicianId, fetched), 'createdAt', 'desc'),
    shares: orderBy(
      useRecords('marketShareEntry', physicianId, fetched),
      [({ cycleId }) => cycles.get(cycleId)?.start, ({ productId }) => productNameOf(productId)],
      ['desc', 'asc']
    ),
    older: { isAsked, ask: () => setWantsOlder(true), read },
  };
};
