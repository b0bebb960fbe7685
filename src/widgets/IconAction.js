import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS } from '../globalStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A button that shows only an icon. `label` is what a screen reader says. */
export const IconAction = ({
  icon,
  label,
  color = COLORS.accent,
  size = 20,
  disabled = false,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={localStyles.centred}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

IconAction.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  color: PropTypes.string,
  size: PropTypes.number,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({ centred: { alignItems: 'center' } });
