import PropTypes from 'prop-types';

import { adminStrings } from '../../src/localization';
import { Button, Sheet } from '../../src/widgets';

/** The browser's date input, in place of the phone's calendar. */
const DayPicker = ({ value, onPick, ...sheet }) => (
  <Sheet {...sheet}>
    <input
      type="date"
      aria-label={sheet.title}
      max="2999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{ font: '16px sans-serif', padding: 12 }}
    />
    <Button label={adminStrings.done} kind="filled" onPress={sheet.onClose} />
  </Sheet>
);

DayPicker.propTypes = { value: PropTypes.string.isRequired, onPick: PropTypes.func.isRequired };

export const pickerServices = { DayPicker };
