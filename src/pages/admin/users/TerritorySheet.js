import { formErrors } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../../actions';
import { useForm } from '../../../hooks';
import { adminStrings } from '../../../localization';
import { foldText, trimValues } from '../../../utilities';
import { FormSheet, SubmitButton, TextField, optionsProp } from '../../../widgets';

/** Adds a territory and picks it, unless a `known` one has that name. */
export const TerritorySheet = ({ known, onPick, onClose }) => {
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: { name: '' },
    validate: values => formErrors('territory', trimValues(values)),
    onSubmit: values => {
      const namesake = known.find(({ name }) => foldText(name) === foldText(values.name));
      onPick(namesake?.id ?? dispatch(RecordActions.create('territory', trimValues(values))));
      onClose();
    },
  });
  return (
    <FormSheet
      isDirty={form.dirty}
      title={adminStrings.newTerritory}
      onClose={onClose}
      actions={<SubmitButton form={form} label={adminStrings.kinds.territories.add} />}
    >
      <TextField
        label={adminStrings.territoryName}
        autoCapitalize="words"
        {...form.field('name')}
      />
    </FormSheet>
  );
};

TerritorySheet.propTypes = {
  known: optionsProp.isRequired,
  onPick: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
