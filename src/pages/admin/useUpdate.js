import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt } from '../../hooks';

/** Returns a handler that sets some values of a record, and shows any refusal. */
export const useUpdate = (type, id, values) => {
  const dispatch = useDispatch();
  return useAttempt(() => dispatch(RecordActions.update(type, id, values)))[0];
};
