import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SMALL_GAP } from '../globalStyles';
import { styleProp } from './propTypes';

export const Row = ({ gap = SMALL_GAP, wraps = false, style, children }) => (
  <View style={[localStyles.row, { gap }, wraps && localStyles.wraps, style]}>{children}</View>
);

Row.propTypes = {
  gap: PropTypes.number,
  wraps: PropTypes.bool,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
