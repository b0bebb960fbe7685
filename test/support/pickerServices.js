import PropTypes from 'prop-types';
import { createElement } from 'react';

// Type a day into it. It is a bare host element, so that this file loads without React Native too.
const DayPicker = ({ title, onPick }) =>
  createElement('TextInput', { 'aria-label': title, onChangeText: onPick });

DayPicker.propTypes = { title: PropTypes.string.isRequired, onPick: PropTypes.func.isRequired };

export const createPickerServices = () => ({ DayPicker });
