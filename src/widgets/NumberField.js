import PropTypes from 'prop-types';
import { useState } from 'react';

import { parseCount } from '../utilities';
import { TextField } from './TextField';

/** A TextField for a whole number. What is not one is passed on as text, for the form to refuse. */
export const NumberField = ({ value = null, onChange, ...fieldProps }) => {
  const [typed, setTyped] = useState('');
  const change = text => {
    setTyped(text);
    onChange(parseCount(text));
  };
  return (
    <TextField
      inputMode="numeric"
      value={parseCount(typed) === value ? typed : String(value ?? '')}
      onChange={change}
      {...fieldProps}
    />
  );
};

NumberField.propTypes = {
  value: PropTypes.oneOfType([PropTypes.number, PropTypes.string]),
  onChange: PropTypes.func.isRequired,
};
