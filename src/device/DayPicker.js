import { MINUTE_MS, toIso } from '@dayround/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COLORS, IS_DARK } from '../globalStyles';
import { adminStrings } from '../localization';
import { Button, Sheet } from '../widgets';

// The pickers work in the phone's zone. Noon exists on every day, which midnight does not.
const noonOn = day => {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
};
const dayOf = date => toIso(date - date.getTimezoneOffset() * MINUTE_MS).slice(0, 10);

const CalendarSheet = ({ title, value, onPick, onClose }) => (
  <Sheet
    title={title}
    onClose={onClose}
    actions={<Button label={adminStrings.done} kind="filled" fills onPress={onClose} />}
  >
    <DateTimePicker
      display="inline"
      value={noonOn(value)}
      accentColor={COLORS.accent}
      themeVariant={IS_DARK ? 'dark' : 'light'}
      onValueChange={(_, date) => onPick(dayOf(date))}
      style={localStyles.calendar}
    />
  </Sheet>
);

const CalendarDialog = ({ value, onPick, onClose }) => {
  const pick = (_, date) => {
    onClose();
    onPick(dayOf(date));
  };
  // Made once, because the library opens its dialog afresh whenever it is given new props.
  const [dialog] = useState(() => (
    <DateTimePicker
      value={noonOn(value)}
      onValueChange={pick}
      onDismiss={onClose}
      onError={onClose}
    />
  ));
  return dialog;
};

const pickerPropTypes = {
  title: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onPick: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
CalendarSheet.propTypes = pickerPropTypes;
CalendarDialog.propTypes = pickerPropTypes;

/** The platform's calendar, shown for as long as it is mounted. Days are `YYYY-MM-DD`. */
export const DayPicker = Platform.select({ ios: CalendarSheet, android: CalendarDialog });

const localStyles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
