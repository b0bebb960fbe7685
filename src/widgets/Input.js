import PropTypes from 'prop-types';
import { StyleSheet, TextInput } from 'react-native';

import { COLORS, TOUCH_SIZE, TYPE } from '../globalStyles';
import { styleProp } from './propTypes';
import { useLargestScale } from './useTextScale';

/** The bare box that fields type into. Other props go to TextInput. */
export const Input = ({ variant = 'body', multiline = false, style, ...inputProps }) => {
  // With a line height, iOS pushes a single line off centre.
  const { lineHeight, ...font } = TYPE[variant];
  return (
    <TextInput
      multiline={multiline}
      maxFontSizeMultiplier={useLargestScale()}
      placeholderTextColor={COLORS.secondary}
      style={[font, localStyles.input, multiline && { lineHeight, verticalAlign: 'top' }, style]}
      {...inputProps}
    />
  );
};

Input.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE)),
  multiline: PropTypes.bool,
  style: styleProp,
};

const localStyles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, color: COLORS.text },
});
