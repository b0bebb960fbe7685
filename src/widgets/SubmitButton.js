import PropTypes from 'prop-types';

import { SMALL_GAP } from '../globalStyles';
import { counted, generalStrings } from '../localization';
import { Button } from './Button';
import { Column } from './Column';
import { Type } from './Type';

/** Submits a `useForm` form, and says so when a field, perhaps out of sight, holds it up. */
export const SubmitButton = ({ form, label = generalStrings.save }) => {
  const errorCount = Object.keys(form.errors).length;
  return (
    <Column gap={SMALL_GAP} fills>
      {errorCount > 0 && (
        <Type variant="secondary" tone="danger" isCentred>
          {counted(generalStrings.checkFields, errorCount)}
        </Type>
      )}
      <Button label={label} kind="filled" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
};

SubmitButton.propTypes = {
  form: PropTypes.shape({
    errors: PropTypes.objectOf(PropTypes.string),
    isSubmitting: PropTypes.bool,
    submitForm: PropTypes.func,
  }).isRequired,
  label: PropTypes.string,
};
