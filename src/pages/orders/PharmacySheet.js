import { formErrors } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useSelected } from '../../hooks';
import { orderStrings, physicianStrings } from '../../localization';
import { selectPharmacyOptions } from '../../selectors';
import { foldText, trimValues } from '../../utilities';
import { Card, Field, FormSheet, ListRow, SubmitButton, TextField } from '../../widgets';
import { SuggestingField } from '../physicians/SuggestingField';

/** Adds a pharmacy and picks it. One that already has the name is offered first. */
export const PharmacySheet = ({ onPick, onClose }) => {
  const dispatch = useDispatch();
  const pick = id => {
    onClose();
    onPick(id);
  };
  const form = useForm({
    initialValues: { name: '', area: '', phone: '' },
    validate: values => formErrors('pharmacy', values),
    onSubmit: values => pick(dispatch(RecordActions.create('pharmacy', trimValues(values)))),
  });
  const typedName = foldText(form.values.name);
  const namesakes = useSelected(selectPharmacyOptions).filter(
    ({ name }) => foldText(name) === typedName
  );

  const label = namesakes.length ? physicianStrings.addAnyway : orderStrings.savePharmacy;
  return (
    <FormSheet
      isDirty={form.dirty}
      title={orderStrings.addPharmacy}
      onClose={onClose}
      actions={<SubmitButton form={form} label={label} />}
    >
      <TextField label={physicianStrings.name} autoCapitalize="words" {...form.field('name')} />
      {namesakes.length > 0 && (
        <Field label={physicianStrings.alreadyListed}>
          <Card isFlush>
            {namesakes.map(({ id, name, detail }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={detail}
                hasChevron
                onPress={() => pick(id)}
              />
            ))}
          </Card>
        </Field>
      )}
      <SuggestingField field="area" {...form.field('area')} />
      <TextField label={physicianStrings.phone} inputMode="tel" {...form.field('phone')} />
    </FormSheet>
  );
};

PharmacySheet.propTypes = { onPick: PropTypes.func.isRequired, onClose: PropTypes.func.isRequired };
