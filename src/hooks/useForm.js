import { getIn, useFormik } from 'formik';
import pickBy from 'lodash/pickBy';
import { useRef } from 'react';

import { useFailureToast } from './useFailureToast';

/**
 * Formik with this app's habits. `validate` returns a message per dotted field path, shown from the
 * first submit on. What `onSubmit` throws lands beside its field, or else in a toast.
 * `field(path)` gives the props for an input widget.
 */
export const useForm = ({ initialValues, validate, onSubmit }) => {
  const showFailure = useFailureToast();
  const isSaving = useRef(false);

  const formik = useFormik({
    initialValues,
    validate: values => pickBy(validate(values)),
    onSubmit: async (values, { setErrors }) => {
      if (isSaving.current) return;
      isSaving.current = true;
      try {
        await onSubmit(values, formik.initialValues);
      } catch (error) {
        if (error.field in values) setErrors({ [error.field]: error.message });
        else showFailure(error);
      }
      isSaving.current = false;
    },
  });

  const errors = formik.submitCount ? formik.errors : {};
  return {
    ...formik,
    errors,
    isSaving: () => isSaving.current,
    field: path => ({
      value: getIn(formik.values, path),
      error: errors[path],
      onChange: value => formik.setFieldValue(path, value),
    }),
  };
};
