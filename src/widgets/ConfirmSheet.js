import PropTypes from 'prop-types';

import { generalStrings } from '../localization';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Type } from './Type';

/** Asks before something that is hard to take back. It closes on either answer. */
export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = generalStrings.cancel,
  onConfirm,
  onClose,
}) => {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={cancelLabel} fills onPress={onClose} />
          <Button label={confirmLabel} kind="filled" fills onPress={confirm} />
        </>
      }
    >
      <Type>{message}</Type>
    </Sheet>
  );
};

ConfirmSheet.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
