import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

/** A Button that asks first. Other props go to the Button. */
export const ConfirmButton = ({
  label,
  title,
  message,
  confirmLabel = label,
  onConfirm,
  ...buttonProps
}) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={label} onPress={() => setIsAsking(true)} {...buttonProps} />
      {isAsking && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={confirmLabel}
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

ConfirmButton.propTypes = {
  label: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string,
  onConfirm: PropTypes.func.isRequired,
};
