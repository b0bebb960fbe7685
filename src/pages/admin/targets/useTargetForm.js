import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { useDispatch } from 'react-redux';

import { AdminActions } from '../../../actions';
import { useForm, useSelected, useToast } from '../../../hooks';
import { adminStrings, counted } from '../../../localization';
import { editedValues } from '../../../utilities';
import { selectTargetGroups } from './selectTargetGroups';

const NUMBERS = ['visitTarget', 'unitTarget'];

/** The form for one saved `target`, or for setting those of a group. `repIds` are whom it is for. */
export const useTargetForm = (cycleId, target) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const navigation = useNavigation();
  const groups = useSelected(selectTargetGroups);

  const repIdsIn = ({ groupId }) =>
    target ? [target.repId] : (groups.find(({ id }) => id === groupId)?.repIds ?? []);
  const numbersIn = values =>
    target ? pick(values, NUMBERS) : omitBy(pick(values, NUMBERS), isNull);

  const form = useForm({
    initialValues: {
      groupId: null,
      productId: null,
      visitTarget: null,
      unitTarget: null,
      ...pick(target, 'productId', NUMBERS),
    },
    validate: values => ({
      visitTarget: isEmpty(numbersIn(values)) && adminStrings.numberNeeded,
      ...formErrors('target', { cycleId, productId: values.productId, ...numbersIn(values) }),
      repId: !repIdsIn(values).length && adminStrings.targetForNeeded,
    }),
    onSubmit: (values, initialValues) => {
      const repIds = repIdsIn(values);
      const numbers = numbersIn(editedValues(values, initialValues));
      if (!isEmpty(numbers)) {
        dispatch(
          AdminActions.setTargets(repIds, { cycleId, productId: values.productId }, numbers)
        );
        toast({ message: counted(adminStrings.targetsSet, repIds.length) });
      }
      navigation.goBack();
    },
  });
  return { ...form, groups, repIds: repIdsIn(form.values) };
};
