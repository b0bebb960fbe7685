import { formErrors } from '@dayround/domain';
import pick from 'lodash/pick';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useSelected } from '../../hooks';
import { generalStrings, orderStrings, physicianStrings } from '../../localization';
import { selectPharmacyOptions } from '../../selectors';
import { editedValues, foldText, trimValues } from '../../utilities';
import {
  Button,
  Card,
  ConfirmSheet,
  Field,
  FormSheet,
  ListRow,
  SubmitButton,
  TextField,
  recordProp,
} from '../../widgets';
import { SuggestingField } from '../physicians/SuggestingField';
import { useCustomerDeletion } from '../physicians/useCustomerDeletion';

const BLANK = { name: '', area: '', phone: '' };

/** Edits a `pharmacy`, or adds one and picks it. One that already has the name is offered first. */
export const PharmacySheet = ({ pharmacy, onPick, onClose }) => {
  const dispatch = useDispatch();
  const finishWith = id => {
    onClose();
    onPick(id);
  };
  const form = useForm({
    initialValues: { ...BLANK, ...pick(pharmacy, Object.keys(BLANK)) },
    validate: values => formErrors('pharmacy', values),
    onSubmit: (values, initialValues) => {
      if (pharmacy) {
        dispatch(
          RecordActions.update('pharmacy', pharmacy.id, editedValues(values, initialValues))
        );
        onClose();
      } else finishWith(dispatch(RecordActions.create('pharmacy', trimValues(values))));
    },
  });
  const namesakes = useSelected(selectPharmacyOptions).filter(
    ({ name }) => !pharmacy && foldText(name) === foldText(form.values.name)
  );
  const deletion = useCustomerDeletion('pharmacy', pharmacy, () => finishWith(null));
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) return <ConfirmSheet {...deletion} onClose={() => setIsDeleting(false)} />;

  const addLabel = namesakes.length ? physicianStrings.addAnyway : orderStrings.savePharmacy;
  return (
    <FormSheet
      isDirty={form.dirty}
      title={pharmacy ? orderStrings.editPharmacy : orderStrings.addPharmacy}
      onClose={onClose}
      actions={<SubmitButton form={form} label={pharmacy ? generalStrings.save : addLabel} />}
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
                onPress={() => finishWith(id)}
              />
            ))}
          </Card>
        </Field>
      )}
      <SuggestingField field="area" {...form.field('area')} />
      <TextField label={physicianStrings.phone} inputMode="tel" {...form.field('phone')} />
      {pharmacy && (
        <Button
          label={generalStrings.delete}
          icon="trash-2"
          kind="plain"
          onPress={() => setIsDeleting(true)}
        />
      )}
    </FormSheet>
  );
};

PharmacySheet.propTypes = {
  pharmacy: recordProp,
  onPick: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
