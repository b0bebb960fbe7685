import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAttempt, useNameOf, useToast } from '../../hooks';
import { fill, generalStrings, shareStrings } from '../../localization';
import { ConfirmButton, recordProp } from '../../widgets';

export const DeleteShareButton = ({ entry, onDeleted }) => {
  const dispatch = useDispatch();
  const toast = useToast();
  const name = useNameOf('product')(entry.productId);
  const [remove] = useAttempt(() => {
    dispatch(RecordActions.remove('marketShareEntry', entry.id));
    toast({ message: shareStrings.deleted });
    onDeleted();
  });

  return (
    <ConfirmButton
      label={shareStrings.delete}
      icon="trash-2"
      kind="plain"
      title={shareStrings.deleteTitle}
      message={fill(shareStrings.deleteMessage, { name })}
      confirmLabel={generalStrings.delete}
      onConfirm={remove}
    />
  );
};

DeleteShareButton.propTypes = {
  entry: recordProp.isRequired,
  onDeleted: PropTypes.func.isRequired,
};
