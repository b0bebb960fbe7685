import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SMALL_GAP, layoutStyles } from '../globalStyles';
import { generalStrings } from '../localization';
import { Field } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { optionsProp } from './propTypes';
import { Touchable } from './Touchable';
import { Type } from './Type';

/** Opens an OptionSheet. As a filter (`isCompact`) it shares a Row and shows its label until set. */
export const Select = ({ label, options, value = null, error, isCompact = false, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(({ id }) => id === value)?.name ?? generalStrings.choose;
  const isNarrowing = isCompact && value !== null && options.some(({ id }) => id === null);
  return (
    <Field label={isCompact ? undefined : label} error={error} fills={isCompact}>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setIsOpen(true)}
        style={[layoutStyles.outlined, localStyles.box, isNarrowing && localStyles.narrowing]}
      >
        <Type
          fills
          lines={isCompact ? 1 : undefined}
          tone={isNarrowing ? 'accent' : undefined}
          style={isCompact && localStyles.compact}
        >
          {isCompact && value === null ? label : chosen}
        </Type>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

Select.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsProp.isRequired,
  value: PropTypes.string,
  error: PropTypes.string,
  isCompact: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    padding: SMALL_GAP,
    paddingLeft: 10,
  },
  narrowing: { backgroundColor: COLORS.accentTint, borderColor: COLORS.accent },
  compact: { fontSize: 13 },
});
