import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import find from 'lodash/find';
import pick from 'lodash/pick';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useSelected, useToast } from '../../hooks';
import { shareStrings } from '../../localization';
import { selectWhere } from '../../selectors';

/** The form for a market share entry, with the `existing` one for the product and cycle chosen. */
export const useShareForm = ({ physicianId, entryId, productId = null }, cycleId) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const entries = useSelected(selectWhere, 'marketShareEntry', 'physicianId', physicianId);
  const entryFor = values => find(entries, pick(values, 'productId', 'cycleId'));
  const blank = { physicianId, cycleId, productId, ownRx: null, categoryRx: null };

  const form = useForm({
    initialValues: { ...blank, ...pick(find(entries, { id: entryId }), Object.keys(blank)) },
    validate: values => formErrors('marketShareEntry', values),
    onSubmit: values => {
      // Both counts travel even if only one changed, since they merge as a pair.
      const edit = { type: 'marketShareEntry', id: entryFor(values)?.id, fields: values };
      if (form.dirty) dispatch(RecordActions.saveAll([edit]));
      toast({ message: shareStrings.saved });
      navigation.goBack();
    },
  });
  return { ...form, existing: entryFor(form.values) };
};
