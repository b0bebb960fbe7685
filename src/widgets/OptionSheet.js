import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';

import { generalStrings } from '../localization';
import { createSearch } from '../utilities';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { NoMatches } from './NoMatches';
import { optionsProp } from './propTypes';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 9;

const searchOptions = createSearch(({ name, detail }) => [name, detail]);

/** Picks one of `options`, each `{ id, name, detail? }`, and closes. A long list gets a search. */
export const OptionSheet = ({ title, options, value, onPick, onClose }) => {
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchOptions(options, query), [options, query]);
  const isShort = options.length <= MOST_WITHOUT_SEARCH;

  const pick = id => {
    onClose();
    onPick(id);
  };
  const renderRow = ({ id, name, detail }, index) => (
    <ListRow
      key={id}
      index={index}
      title={name}
      subtitle={detail}
      isChosen={id === value}
      onPress={() => pick(id)}
    />
  );

  return (
    <Sheet title={title} scrolls={isShort} onClose={onClose}>
      {isShort ? (
        <Card isFlush>
          {options.map(renderRow)}
          {!options.length && <EmptyState icon="list" title={generalStrings.noOptions} />}
        </Card>
      ) : (
        <ResultList
          query={query}
          items={found}
          renderRow={renderRow}
          header={<SearchField value={query} onChange={setQuery} />}
          empty={<NoMatches onClear={() => setQuery('')} />}
        />
      )}
    </Sheet>
  );
};

OptionSheet.propTypes = {
  title: PropTypes.string.isRequired,
  options: optionsProp.isRequired,
  value: PropTypes.string,
  onPick: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
