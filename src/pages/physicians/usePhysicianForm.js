import { PIN_NEEDED, formErrors, pinOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useSelected, useToast } from '../../hooks';
import { fill, physicianStrings } from '../../localization';
import { selectMe, selectPhysicians, selectRecord } from '../../selectors';
import { editedValues, foldText, trimValues } from '../../utilities';

const BLANK = {
  name: '',
  specialty: '',
  class: null,
  clinic: '',
  area: '',
  phone: '',
  lat: null,
  lng: null,
  ownerRepId: null,
};

const withoutTitle = name => foldText(name).replace(/^(dr|dra|prof)(\. ?| )/, '');

/** The form for a new or existing physician, with the `namesakes` that a new one already has. */
export const usePhysicianForm = physician => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const me = useSelected(selectMe);
  const everyone = useSelected(selectPhysicians);
  const choosesOwner = me.role !== 'rep';

  const form = useForm({
    initialValues: { ...BLANK, ...pick(physician, Object.keys(BLANK)) },
    validate: values => ({
      ...formErrors('physician', values),
      ownerRepId: !physician && choosesOwner && !values.ownerRepId && physicianStrings.ownerNeeded,
      lat: !physician && !pinOf(values) && PIN_NEEDED,
    }),
    onSubmit: (values, initialValues) => {
      if (physician)
        dispatch(
          RecordActions.update('physician', physician.id, editedValues(values, initialValues))
        );
      else {
        dispatch(RecordActions.create('physician', trimValues(values)));
        toast({ message: fill(physicianStrings.added, values) });
      }
      navigation.goBack();
    },
  });

  const { territoryId } = useSelected(selectRecord, 'user', form.values.ownerRepId) ?? me;
  const typedName = withoutTitle(form.values.name);
  const namesakes = physician
    ? []
    : everyone.filter(
        other => other.territoryId === territoryId && withoutTitle(other.name) === typedName
      );
  return { ...form, choosesOwner, namesakes };
};
