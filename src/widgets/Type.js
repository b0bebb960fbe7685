import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { COLORS, LARGEST_SCALES, TONES, TYPE } from '../globalStyles';
import { styleProp, toneProp } from './propTypes';
import { useLargestScale } from './useTextScale';

/** All text. `fills` takes the free width of a Row, and `isFixed` has no room to be much enlarged. */
export const Type = ({
  variant = 'body',
  tone,
  lines,
  fills = false,
  isCentred = false,
  isFixed = false,
  selectable,
  role,
  style,
  children,
}) => {
  const largestScale = useLargestScale();
  return (
    <Text
      role={role}
      selectable={selectable}
      numberOfLines={lines}
      maxFontSizeMultiplier={isFixed ? LARGEST_SCALES.fixed : largestScale}
      style={[
        TYPE[variant],
        { color: TONES[tone]?.color ?? (variant === 'secondary' ? COLORS.secondary : COLORS.text) },
        fills ? localStyles.fills : localStyles.wraps,
        isCentred && localStyles.centred,
        style,
      ]}
    >
      {children}
    </Text>
  );
};

Type.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE)),
  tone: toneProp,
  lines: PropTypes.number,
  fills: PropTypes.bool,
  isCentred: PropTypes.bool,
  isFixed: PropTypes.bool,
  selectable: PropTypes.bool,
  role: PropTypes.string,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  fills: { flex: 1, minWidth: 0 },
  wraps: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
