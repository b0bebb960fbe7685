import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES } from '../globalStyles';
import { toneProp } from './propTypes';
import { Type } from './Type';

/** A state or a class, as a word on a tint. */
export const Tag = ({ label, tone = 'info' }) => (
  <View style={[localStyles.tag, { backgroundColor: TONES[tone].tint }]}>
    <Type variant="tag" tone={tone}>
      {label}
    </Type>
  </View>
);

Tag.propTypes = { label: PropTypes.string.isRequired, tone: toneProp };

const localStyles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
});
