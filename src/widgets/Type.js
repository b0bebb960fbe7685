import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { COLORS, LARGEST_SCALES, TONES, TYPE, layoutStyles } from '../globalStyles';
import { styleProp, toneProp } from './propTypes';

/** All text. `fills` takes the free width of a Row, and `isFixed` is for what never scrolls away. */
export const Type = ({
  variant = 'body',
  tone,
  lines,
  fills = false,
  isCentred = false,
  isFixed = false,
  role,
  style,
  children,
}) => (
  <Text
    role={role}
    numberOfLines={lines}
    maxFontSizeMultiplier={isFixed ? LARGEST_SCALES.fixed : LARGEST_SCALES.scrolling}
    style={[
      TYPE[variant],
      { color: TONES[tone]?.color ?? (variant === 'secondary' ? COLORS.secondary : COLORS.text) },
      fills ? layoutStyles.fill : localStyles.wraps,
      isCentred && localStyles.centred,
      style,
    ]}
  >
    {children}
  </Text>
);

Type.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE)),
  tone: toneProp,
  lines: PropTypes.number,
  fills: PropTypes.bool,
  isCentred: PropTypes.bool,
  isFixed: PropTypes.bool,
  role: PropTypes.string,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
