import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../globalStyles';
import { Icon, ListRow } from '../../widgets';

/** A ListRow with `tags` at its end, whose children show while it is unfolded. */
export const FoldingRow = ({ index, tags, isUnfolded, onUnfold, children, ...rowProps }) =>
  isUnfolded ? (
    <View style={[localStyles.unfolded, index > 0 && localStyles.belowAnother]}>
      <ListRow {...rowProps}>{tags}</ListRow>
      {children}
    </View>
  ) : (
    <ListRow index={index} onPress={onUnfold} {...rowProps}>
      {tags}
      <Icon name="chevron-down" size={18} />
    </ListRow>
  );

FoldingRow.propTypes = {
  index: PropTypes.number.isRequired,
  tags: PropTypes.node,
  isUnfolded: PropTypes.bool.isRequired,
  onUnfold: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  unfolded: { backgroundColor: COLORS.card, borderColor: COLORS.line, borderBottomWidth: 1 },
  belowAnother: { borderTopWidth: 1 },
});
