import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { COLORS, TONES, TYPE, layoutStyles } from '../globalStyles';
import { styleProp, toneProp } from './propTypes';

// iOS goes up to 3.6, which leaves no page between the header and the footer.
export const LARGEST_TEXT_SCALE = 2;

/** All text. `fills` takes the free width of a Row. */
export const Type = ({
  variant = 'body',
  tone,
  lines,
  fills = false,
  isCentred = false,
  role,
  style,
  children,
}) => (
  <Text
    role={role}
    numberOfLines={lines}
    maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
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
  role: PropTypes.string,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
