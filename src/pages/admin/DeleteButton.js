import PropTypes from 'prop-types';
import { useStore } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt, useToast } from '../../hooks';
import { adminStrings, fill, generalStrings } from '../../localization';
import { selectCarriesWholeCycle, selectCycles, selectRecord } from '../../selectors';
import { ConfirmButton, recordProp } from '../../widgets';

const outcomeIn = (state, type, id) => {
  if (selectRecord(state, type, id))
    return type === 'user' ? adminStrings.deactivatedInstead : adminStrings.retiredInstead;
  // Only the server knows whether records that this phone lacks use it.
  const seesEverything = selectCarriesWholeCycle(state, selectCycles(state)[0]?.id);
  return seesEverything ? adminStrings.deleted : adminStrings.deleteQueued;
};

/** Deletes a set-up record, or lets the rules retire it, and says which happened. */
export const DeleteButton = ({ type, record, preface, message, onDone }) => {
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const [remove] = useAttempt(() => {
    dispatch(RecordActions.remove(type, record.id));
    toast({ message: fill(outcomeIn(getState(), type, record.id), record) });
    onDone();
  });

  return (
    <ConfirmButton
      label={generalStrings.delete}
      icon="trash-2"
      kind="plain"
      title={fill(adminStrings.deleteTitle, record)}
      message={preface ? `${preface}\n\n${message}` : message}
      onConfirm={remove}
    />
  );
};

DeleteButton.propTypes = {
  type: PropTypes.string.isRequired,
  record: recordProp.isRequired,
  preface: PropTypes.string,
  message: PropTypes.string.isRequired,
  onDone: PropTypes.func.isRequired,
};
