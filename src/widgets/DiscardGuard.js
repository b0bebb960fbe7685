import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** Asks before its page is left while a `useForm` form has unsaved input. */
export const DiscardGuard = ({ form }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.dirty, ({ data }) =>
    form.isSaving() ? navigation.dispatch(data.action) : setLeaving(data.action)
  );

  return (
    leaving && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};

DiscardGuard.propTypes = {
  form: PropTypes.shape({ dirty: PropTypes.bool, isSaving: PropTypes.func }).isRequired,
};
