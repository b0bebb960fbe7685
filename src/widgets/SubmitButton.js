import PropTypes from 'prop-types';
import { useContext, useEffect } from 'react';

import { FaultsContext } from '../context';
import { SMALL_GAP } from '../globalStyles';
import { counted, generalStrings } from '../localization';
import { Button } from './Button';
import { Column } from './Column';
import { Type } from './Type';

/** Submits a `useForm` form, or scrolls to the field that holds it up. Children go above it. */
export const SubmitButton = ({ form, label = generalStrings.save, children }) => {
  const { errors, isSubmitting, submitCount, submitForm } = form;
  const faults = useContext(FaultsContext);
  useEffect(() => {
    if (submitCount && !isSubmitting) faults.revealFirst();
  }, [submitCount, isSubmitting, faults]);

  const errorCount = Object.keys(errors).length;
  return (
    <Column gap={SMALL_GAP} fills>
      {errorCount > 0 ? (
        <Type variant="secondary" tone="danger" isCentred>
          {counted(generalStrings.checkFields, errorCount)}
        </Type>
      ) : (
        children
      )}
      <Button label={label} kind="filled" isBusy={isSubmitting} onPress={submitForm} />
    </Column>
  );
};

SubmitButton.propTypes = {
  form: PropTypes.shape({
    errors: PropTypes.objectOf(PropTypes.string),
    isSubmitting: PropTypes.bool,
    submitCount: PropTypes.number,
    submitForm: PropTypes.func,
  }).isRequired,
  label: PropTypes.string,
  children: PropTypes.node,
};
