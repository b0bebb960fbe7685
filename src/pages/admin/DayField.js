import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { GAP, layoutStyles } from '../../globalStyles';
import { useServices } from '../../hooks';
import { dayFormat } from '../../utilities';
import { Field, Icon, Touchable, Type } from '../../widgets';

const formatLongDay = dayFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** A day, chosen in the platform's calendar. */
export const DayField = ({ label, value, error, onChange }) => {
  const { DayPicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${formatLongDay(value)}`}
        onPress={open}
        style={[layoutStyles.outlined, localStyles.box]}
      >
        <Type fills>{formatLongDay(value)}</Type>
        <Icon name="calendar-days" size={18} />
      </Touchable>
      {isOpen && (
        <DayPicker title={label} value={value} onPick={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
};

DayField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAP },
});
