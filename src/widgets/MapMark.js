import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../globalStyles';
import { Type } from './Type';

/** A round mark with a stop's number or a class in it, or a small dot without a `label`. */
export const MapMark = ({ label, color = COLORS.accent }) => (
  <View
    style={[localStyles.mark, Boolean(label) && localStyles.labelled, { backgroundColor: color }]}
  >
    {Boolean(label) && (
      <Type variant="tag" isFixed style={localStyles.label}>
        {label}
      </Type>
    )}
  </View>
);

MapMark.propTypes = { label: PropTypes.string, color: PropTypes.string };

const localStyles = StyleSheet.create({
  mark: {
    minWidth: 16,
    minHeight: 16,
    borderRadius: 99,
    borderWidth: 2,
    borderColor: COLORS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelled: { minWidth: 30, minHeight: 30, paddingHorizontal: 5 },
  label: { color: COLORS.onFill },
});
