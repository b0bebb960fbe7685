import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';

import { useSelected, useServerRead } from '../../hooks';
import { selectFirstCarriedDay, selectWhere } from '../../selectors';

const useRecords = (type, physicianId, fetched) =>
  unionBy(useSelected(selectWhere, type, 'physicianId', physicianId), fetched?.[type], 'id');

/**
 * A physician's `visits` and `orders`, newest first, and `shares`. The server adds the `older`
 * ones once they are asked for, and all of them if the phone does not carry the physician.
 */
export const usePhysicianHistory = (physicianId, isCarried) => {
  const [wantsOlder, setWantsOlder] = useState(false);
  const before = useSelected(selectFirstCarriedDay);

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
    shares: useRecords('marketShareEntry', physicianId, fetched),
    older: { isAsked, ask: () => setWantsOlder(true), read },
  };
};
