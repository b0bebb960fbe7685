import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useForm, useToast } from '../../hooks';
import { orderStrings } from '../../localization';
import { editedValues, trimValues } from '../../utilities';

const BLANK = { kind: 'order', physicianId: null, pharmacyId: null, lines: [], note: '' };

// The form remembers what was chosen on each side of its switches; the record holds the side shown.
const valuesOf = ({ kind, type, physicianId, pharmacyId, lines, note }) => ({
  kind,
  type: kind === 'request' ? type : '',
  customerType: pharmacyId ? 'pharmacy' : 'physician',
  physicianId,
  pharmacyId,
  lines,
  note,
});

const fieldsOf = ({ customerType, ...values }) => ({
  ...values,
  type: values.kind === 'request' ? values.type : customerType,
  [customerType === 'physician' ? 'pharmacyId' : 'physicianId']: null,
});

/** The form for an open `order`, or for a new one that may start from a physician or a visit. */
export const useOrderForm = (order, { physicianId = null, visitId = null }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();

  const form = useForm({
    initialValues: valuesOf(order ?? { ...BLANK, physicianId }),
    validate: values => formErrors('orderRequest', fieldsOf(values)),
    onSubmit: (values, initialValues) => {
      const fields = fieldsOf(values);
      dispatch(
        order
          ? RecordActions.update(
              'orderRequest',
              order.id,
              editedValues(fields, fieldsOf(initialValues))
            )
          : RecordActions.create('orderRequest', { ...trimValues(fields), visitId })
      );
      toast({ message: orderStrings.saved[values.kind] });
      navigation.goBack();
    },
  });

  const toggleProduct = productId => {
    const { lines } = form.values;
    const others = lines.filter(line => line.productId !== productId);
    form.setFieldValue(
      'lines',
      others.length < lines.length ? others : [...lines, { productId, qty: null }]
    );
  };
  return { ...form, toggleProduct };
};
