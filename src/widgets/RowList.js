import PropTypes from 'prop-types';
import { FlatList, StyleSheet, View } from 'react-native';

import { COLORS, GAP, GUTTER, RADIUS, layoutStyles } from '../globalStyles';
import { Column } from './Column';

export const ROWS_AT_FIRST = 14;

/** A virtualised card of rows, with an optional `header` above it. Other props go to FlatList. */
export const RowList = ({ items, renderRow, header, empty, ...listProps }) => (
  <FlatList
    data={items}
    renderItem={({ item, index }) => (
      <View
        style={[
          localStyles.row,
          index === 0 && localStyles.first,
          index === items.length - 1 && localStyles.last,
        ]}
      >
        {renderRow(item, index)}
      </View>
    )}
    ListHeaderComponent={header ? <Column style={localStyles.header}>{header}</Column> : null}
    ListEmptyComponent={empty}
    contentContainerStyle={[layoutStyles.column, localStyles.content]}
    keyboardShouldPersistTaps="handled"
    initialNumToRender={ROWS_AT_FIRST}
    windowSize={7}
    {...listProps}
  />
);

RowList.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string })).isRequired,
  renderRow: PropTypes.func.isRequired,
  header: PropTypes.node,
  empty: PropTypes.node,
};

const localStyles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  header: { marginBottom: GAP },
  row: { borderColor: COLORS.line, borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
