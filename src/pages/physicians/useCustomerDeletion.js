import { useStore } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { fill, generalStrings, physicianStrings } from '../../localization';
import { selectRecord } from '../../selectors';

/**
 * The ConfirmSheet props that delete a physician or pharmacy, or let the rules archive it, and then
 * call `onDone(isKept)`.
 */
export const useCustomerDeletion = (type, customer, onDone) => {
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const { archivedInstead, deleted, deleteTitle, deleteMessages } = physicianStrings;

  const [onConfirm] = useAttempt(() => {
    dispatch(RecordActions.remove(type, customer.id));
    const isKept = Boolean(selectRecord(getState(), type, customer.id));
    toast({ message: fill(isKept ? archivedInstead : deleted, customer) });
    onDone(isKept);
  });
  return {
    title: customer && fill(deleteTitle, customer),
    message: deleteMessages[type],
    confirmLabel: generalStrings.delete,
    onConfirm,
  };
};
