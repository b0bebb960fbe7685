import filter from 'lodash/filter';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { useOlderRecords, useSelected } from '../../hooks';
import { selectNews, selectRemovedPostIds } from '../../selectors';

/** The `posts` that match `filters`: those on the phone, then the `older` ones read so far. */
export const useFeed = filters => {
  const carried = useSelected(selectNews);
  const removedIds = useSelected(selectRemovedPostIds);
  const older = useOlderRecords('/news', filters);
  const posts = useMemo(() => {
    const earlier = older.records.filter(({ id }) => !removedIds.includes(id));
    return uniqBy([...filter(carried, filters), ...earlier], 'id');
  }, [carried, filters, older.records, removedIds]);
  return { posts, older };
};
