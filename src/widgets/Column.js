import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { GAP, layoutStyles } from '../globalStyles';
import { styleProp } from './propTypes';

export const Column = ({ gap = GAP, fills = false, isPadded = false, style, children }) => (
  <View style={[{ gap }, fills && layoutStyles.fill, isPadded && localStyles.padded, style]}>
    {children}
  </View>
);

Column.propTypes = {
  gap: PropTypes.number,
  fills: PropTypes.bool,
  isPadded: PropTypes.bool,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({ padded: { padding: GAP } });
