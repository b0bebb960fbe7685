import { finishTally, narrowToProduct, startExplanation, startFigures } from '@dayround/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useSelected, useServerRead, useSession, useToday } from '../../hooks';
import { selectFigureRecords, selectFiguresFrame } from '../../selectors';

// The server reads the whole cycle for each page, so pages after the first are long.
const FIRST_ROWS = 200;
const LATER_ROWS = 1000;

const useSource = ({ cycleId, repId }) => {
  const isFocused = useIsFocused();
  const frame = useSelected(selectFiguresFrame, useToday(), cycleId, repId);
  // A page that is out of sight is not worked out again for every edit made elsewhere.
  const records = useSelector(
    state => (frame.isCarried ? selectFigureRecords(state) : null),
    (held, next) => held === next || !isFocused
  );
  return { frame, records, readOptions: { enabled: isFocused && !records, staleTime: 0 } };
};

/**
 * `{ figures, read }`. They are worked out on the phone when it carries their records. Otherwise
 * `read` is the query that fetches them.
 */
export const useFigures = ({ cycleId, repId, productId }) => {
  const { frame, records, readOptions } = useSource({ cycleId, repId });
  const read = useServerRead('/figures', { cycleId, repId }, readOptions);
  const carried = useMemo(
    () => records && finishTally(startFigures(frame), records),
    [frame, records]
  );
  const all = carried ?? read.data;
  const figures = useMemo(() => all && narrowToProduct(all, productId), [all, productId]);
  return { figures, read: carried ? null : read };
};

/** `{ explanation, read }`, likewise. The server's rows come a page at a time. */
export const useExplanation = query => {
  const { api } = useSession().workspace;
  const { frame, records, readOptions } = useSource(query);
  const read = useInfiniteQuery({
    ...readOptions,
    queryKey: ['/figures/explanation', query],
    queryFn: ({ queryKey: [url], pageParam: offset, signal }) =>
      api.get(url, { ...query, offset, limit: offset ? LATER_ROWS : FIRST_ROWS }, { signal }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    select: joinPages,
  });
  const carried = useMemo(
    () => records && finishTally(startExplanation(frame, query), records),
    [frame, query, records]
  );
  return { explanation: carried ?? read.data, read: carried ? null : read };
};

// Work that arrives between two pages can push a row onto both.
const joinPages = ({ pages }) => ({
  ...pages[0],
  rows: uniqBy(
    pages.flatMap(({ rows }) => rows),
    'id'
  ),
});
