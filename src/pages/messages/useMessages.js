import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';

import { useOlderRecords, useSelected } from '../../hooks';
import {
  comesAfter,
  selectAsksForOlder,
  selectMessagesIn,
  selectRefusedMessagesIn,
} from '../../selectors';

const MESSAGES_PER_STEP = 100;

/**
 * A thread's latest `messages`, newest first. `showMore()` reaches further back: through what the
 * phone carries, and then through the `older` ones on the server.
 */
export const useMessages = threadId => {
  const carried = useSelected(selectMessagesIn, threadId);
  const refused = useSelected(selectRefusedMessagesIn, threadId);
  const asksForOlder = useSelected(selectAsksForOlder, threadId);
  const older = useOlderRecords(`/threads/${threadId}/messages`);
  const [shownCount, setShownCount] = useState(MESSAGES_PER_STEP);
  const showsAllCarried = shownCount >= carried.length;

  const messages = useMemo(() => {
    const earlier = showsAllCarried ? [...older.records] : [];
    earlier.sort((first, second) => (comesAfter(first, second) ? 1 : -1));
    return uniqBy([...earlier, ...carried.slice(-shownCount), ...refused].reverse(), 'id');
  }, [carried, older.records, refused, shownCount, showsAllCarried]);

  const showMore = () => {
    setShownCount(showsAllCarried ? Infinity : shownCount + MESSAGES_PER_STEP);
    if (showsAllCarried && asksForOlder && !older.hasFailed) older.loadMore();
  };
  return { messages, older, showMore };
};
