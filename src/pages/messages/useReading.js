import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { MessageActions } from '../../actions';
import { useIsWatching, useSelected } from '../../hooks';
import { selectUnreadIn } from '../../selectors';

/** While the user can see a thread, marks its messages read and keeps its alerts away. */
export const useReading = threadId => {
  const dispatch = useDispatch();
  const isWatching = useIsWatching();
  const latestUnread = useSelected(state => selectUnreadIn(state, threadId).at(-1));

  useEffect(() => {
    if (isWatching && latestUnread) dispatch(MessageActions.markRead(latestUnread));
  }, [dispatch, isWatching, latestUnread]);

  useEffect(() => {
    if (!isWatching) return undefined;
    dispatch(MessageActions.watched(threadId));
    return () => dispatch(MessageActions.watched(null));
  }, [dispatch, isWatching, threadId]);
};
