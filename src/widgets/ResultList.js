import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';

import { ROWS_AT_FIRST, RowList } from './RowList';

const PAUSE_MS = 300;

// New results then fill the rows that are already drawn.
const keyOfPlace = (_, index) => String(index);

/**
 * A RowList of what a `query` found, whose rows keep no state. Each new query starts at the top and
 * draws one screenful, leaving the rest until typing pauses.
 */
export const ResultList = ({ query, items, ...listProps }) => {
  const list = useRef(null);
  const [settledQuery, setSettledQuery] = useState(query);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setSettledQuery(query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <RowList
      ref={list}
      items={query === settledQuery ? items : items.slice(0, ROWS_AT_FIRST)}
      keyExtractor={keyOfPlace}
      {...listProps}
    />
  );
};

ResultList.propTypes = {
  query: PropTypes.string.isRequired,
  items: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
};
