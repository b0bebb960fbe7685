import { useInfiniteQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';

import { selectCursor } from '../selectors';
import { useSelected } from './useSelected';
import { useSession } from './useSession';

/**
 * Pages back through the news or messages that have aged off the phone, asking for nothing until
 * the first `loadMore()`. Returns `{ records, loadMore, isLoading, hasFailed }`.
 */
export const useOlderRecords = (url, params) => {
  const { api } = useSession().workspace;
  const carriedFrom = useSelected(state => selectCursor(state).keepFrom.recent);
  const [wantedKey, setWantedKey] = useState(null);

  const queryKey = [url, params, carriedFrom];
  const enabled = isEqual(queryKey, wantedKey);
  const { data, isFetching, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam, signal }) => api.get(url, { ...params, before: pageParam }, { signal }),
    initialPageParam: `${carriedFrom}T00:00:00.000Z`,
    getNextPageParam: ({ next }) => next,
    // The key moves on every day, so pages kept on disk would only pile up.
    persister: undefined,
  });

  return {
    records: useMemo(() => data?.pages.flatMap(({ records }) => records) ?? [], [data]),
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    loadMore: () => {
      if (!enabled) setWantedKey(queryKey);
      else if (hasNextPage) fetchNextPage({ cancelRefetch: false });
      else if (isError) refetch();
    },
  };
};
