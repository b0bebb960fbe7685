import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';

import { usePullToSync } from '../../hooks';
import { adminStrings, importStrings } from '../../localization';
import { createSearch } from '../../utilities';
import {
  Button,
  ListRow,
  NoMatches,
  PageFrame,
  Row,
  RowList,
  SearchField,
  Tag,
  UnsyncedMark,
  optionsProp,
  useIsKeyboardUp,
} from '../../widgets';
import { ROUTES } from '../routes';

const searchRows = createSearch(({ name, detail, tag }) => [name, detail, tag?.label]);

/**
 * A page of `rows`, each a record with a `name`, a `detail` and perhaps a `tag`. `filter` stands
 * above the search, and an `importType` offers a spreadsheet in place of typing.
 */
export const SearchableList = ({ rows, filter, importType, header, empty, actions, onOpen }) => {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const isTyping = useIsKeyboardUp();
  const found = useMemo(() => searchRows(rows, query), [rows, query]);

  const toolbar = (
    <>
      {filter}
      <Row>
        {rows.length > 0 && <SearchField value={query} fills onChange={setQuery} />}
        {Boolean(importType) && (
          <Button
            label={rows.length ? importStrings.import : adminStrings.importFile}
            icon="file-up"
            fills={!rows.length}
            onPress={() => navigation.navigate(ROUTES.IMPORT, { type: importType })}
          />
        )}
      </Row>
    </>
  );
  const renderRow = (row, index) => (
    <ListRow
      index={index}
      title={row.name}
      subtitle={row.detail}
      hasChevron
      onPress={() => onOpen(row)}
    >
      <UnsyncedMark record={row} />
      {row.tag && <Tag {...row.tag} />}
    </ListRow>
  );

  return (
    <PageFrame scrolls={false} toolbar={toolbar} actions={!isTyping && actions}>
      <RowList
        items={found}
        renderRow={renderRow}
        header={header}
        empty={rows.length ? <NoMatches onClear={() => setQuery('')} /> : empty}
        refreshControl={usePullToSync()}
      />
    </PageFrame>
  );
};

SearchableList.propTypes = {
  rows: optionsProp.isRequired,
  filter: PropTypes.node,
  importType: PropTypes.string,
  header: PropTypes.node,
  empty: PropTypes.node,
  actions: PropTypes.node,
  onOpen: PropTypes.func.isRequired,
};
