import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, layoutStyles } from '../globalStyles';
import { Touchable } from './Touchable';
import { Type } from './Type';

/** One of a few `options`, each `{ id, name }`, side by side for as long as they fit. */
export const SegmentBar = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={[layoutStyles.outlined, localStyles.bar]}>
    {options.map(({ id, name }) => (
      <Touchable
        key={id}
        role="radio"
        aria-checked={id === value}
        onPress={() => onChange(id)}
        style={[localStyles.segment, id === value && localStyles.chosen]}
      >
        <Type
          variant={id === value ? 'strong' : 'body'}
          tone="accent"
          isCentred
          style={id === value && localStyles.chosenText}
        >
          {name}
        </Type>
      </Touchable>
    ))}
  </View>
);

const idProp = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

SegmentBar.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ id: idProp, name: PropTypes.string })).isRequired,
  value: idProp,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  // The lines between segments are the bar's own colour, showing through the gaps.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    backgroundColor: COLORS.accent,
    borderColor: COLORS.accent,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 2, backgroundColor: COLORS.card },
  chosen: { backgroundColor: COLORS.accent },
  chosenText: { color: COLORS.onFill },
});
