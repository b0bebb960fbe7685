import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '../globalStyles';
import { styleProp } from './propTypes';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed or disabled. */
export const Touchable = ({ role = 'button', disabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      localStyles.target,
      style,
      (pressed || disabled) && localStyles.dimmed,
    ]}
    {...pressableProps}
  />
);

Touchable.propTypes = { role: PropTypes.string, disabled: PropTypes.bool, style: styleProp };

const localStyles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
