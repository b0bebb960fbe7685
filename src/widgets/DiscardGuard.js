import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { generalStrings } from '../localization';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before its page is left while a `useForm` form has unsaved input. */
export const DiscardGuard = ({ form }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.dirty, ({ data }) =>
    form.isSaving() ? navigation.dispatch(data.action) : setLeaving(data.action)
  );

  return (
    leaving && (
      <ConfirmSheet
        title={generalStrings.discardTitle}
        message={generalStrings.discardMessage}
        confirmLabel={generalStrings.discard}
        cancelLabel={generalStrings.keepEditing}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};

DiscardGuard.propTypes = {
  form: PropTypes.shape({ dirty: PropTypes.bool, isSaving: PropTypes.func }).isRequired,
};
