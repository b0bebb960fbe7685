import { selectCopiesWorld, selectRecord } from '../selectors';
import { useSelected } from './useSelected';
import { useServerRead } from './useServerRead';

/**
 * A physician, visit or order from the phone or, where the phone does not carry it, from the
 * server. Without a `record`, either it `isGone` or `read` says how the request stands.
 */
export const useAnyRecord = (type, id) => {
  const carried = useSelected(selectRecord, type, id);
  const hasCopy = useSelected(state => Boolean(selectCopiesWorld(state).get(type, id)));
  const isElsewhere = !carried && !hasCopy;
  const read = useServerRead(`/records/${type}/${id}`, undefined, { enabled: isElsewhere });
  if (carried) return { record: carried, isCarried: true };

  // A copy without a record was deleted on this phone, and the server has yet to hear of it.
  const isGone = hasCopy || read.error?.code === 'notFound';
  return { record: isGone ? undefined : read.data?.record, isCarried: false, isGone, read };
};
