import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useToast, useToday } from '../../hooks';
import { adminStrings, fill } from '../../localization';
import { selectAll } from '../../selectors';
import { editedValues, foldText, trimValues } from '../../utilities';

/** The form for a new or saved record of one of SETUP_KINDS, with any `namesake` that it has. */
export const useSetupForm = ({ type, blank }, record) => {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const [initialValues] = useState(() => {
    const values = { name: '', ...blank(getState(), today) };
    return { ...values, ...pick(record, Object.keys(values)) };
  });

  const form = useForm({
    initialValues,
    validate: values => formErrors(type, trimValues(values)),
    onSubmit: values => {
      if (record)
        dispatch(RecordActions.update(type, record.id, editedValues(values, initialValues)));
      else {
        dispatch(RecordActions.create(type, trimValues(values)));
        toast({ message: fill(adminStrings.added, trimValues(values)) });
      }
      navigation.goBack();
    },
  });

  // As they stood on opening, or a record would be its own namesake while the page slides away.
  const [othersByName] = useState(() => {
    const others = selectAll(getState(), type).filter(({ id }) => id !== record?.id);
    return new Map(others.map(other => [foldText(other.name), other]));
  });
  return { ...form, namesake: othersByName.get(foldText(form.values.name)) };
};
