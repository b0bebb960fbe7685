import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS, GAP, layoutStyles } from '../globalStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Type } from './Type';

/** A choice that a tap turns on or off. */
export const Chip = ({ label, isOn, onPress }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isOn}
    onPress={() => onPress()}
    style={[layoutStyles.outlined, localStyles.chip, isOn && localStyles.on]}
  >
    {isOn && <Icon name="check" size={16} color={COLORS.accent} />}
    <Type variant={isOn ? 'strong' : 'body'} tone={isOn ? 'accent' : undefined}>
      {label}
    </Type>
  </Touchable>
);

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: GAP,
    paddingVertical: 6,
  },
  on: { backgroundColor: COLORS.accentTint, borderColor: COLORS.accent },
});
