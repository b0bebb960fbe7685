import { formErrors, reportErrors } from '@dayround/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { VisitActions } from '../../actions';
import { useAttempt, useForm, useNameOf, useToast } from '../../hooks';
import { visitStrings } from '../../localization';

const NEW_ENTRY = { minutes: 5, samples: 0, rating: null, comment: '' };

// The form has one entry per product, which the visit keeps in two lists.
const valuesOf = ({ products, feedback, nextSteps, flagNote }) => ({
  entries: products.map(product => ({
    ...NEW_ENTRY,
    ...product,
    ...feedback.find(({ productId }) => productId === product.productId),
  })),
  nextSteps,
  flagNote,
});

const reportOf = ({ entries, ...notes }) => ({
  products: entries.map(entry => pick(entry, 'productId', 'minutes', 'samples')),
  feedback: entries.map(entry => pick(entry, 'productId', 'rating', 'comment')),
  ...notes,
});

// The rule is asked about one product at a time, so that each error stands beside its rating.
const gapsIn = ({ entries }, productNameOf) => {
  const errorsOf = some => reportErrors(reportOf({ entries: some }), productNameOf);
  if (!entries.length) return errorsOf([]);
  return Object.fromEntries(
    entries.map((entry, index) => [`feedback.${index}.rating`, errorsOf([entry]).feedback])
  );
};

/** The visit report's form. Every change is saved as it is made. */
export const useReportForm = visit => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const productNameOf = useNameOf('product');
  const faultsIn = values =>
    formErrors('visit', { physicianId: visit.physicianId, ...reportOf(values) });

  const form = useForm({
    initialValues: valuesOf(visit),
    validate: values => ({ ...gapsIn(values, productNameOf), ...faultsIn(values) }),
    onSubmit: values => {
      dispatch(VisitActions.submit(visit.id, reportOf(values)));
      navigation.goBack();
      toast({ message: visitStrings.submitted });
    },
  });
  const { entries } = form.values;

  // The same report can be opened again further up the stack, and edited there.
  const { setValues } = form;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) setValues(valuesOf(visit), false);
  }, [isFocused, setValues, visit]);

  const [change] = useAttempt(changed => {
    const values = { ...form.values, ...changed };
    form.setValues(values);
    if (isEmpty(faultsIn(values))) dispatch(VisitActions.saveDraft(visit.id, reportOf(values)));
  });

  // A product that is tapped off by mistake comes back with what was entered for it.
  const setAside = useRef({});
  const toggleProduct = productId => {
    const chosen = entries.find(entry => entry.productId === productId);
    const restored = { ...NEW_ENTRY, productId, ...setAside.current[productId] };
    setAside.current[productId] = chosen;
    change({
      entries: chosen ? entries.filter(entry => entry !== chosen) : [...entries, restored],
    });
  };

  const changeEntry = (changedEntry, fields) =>
    change({
      entries: entries.map(entry => (entry === changedEntry ? { ...entry, ...fields } : entry)),
    });

  const field = name => ({ ...form.field(name), onChange: value => change({ [name]: value }) });

  return { ...form, field, toggleProduct, changeEntry };
};
