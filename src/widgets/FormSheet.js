import PropTypes from 'prop-types';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

/** A Sheet that asks before it closes on unsaved input. */
export const FormSheet = ({ isDirty, onClose, ...sheetProps }) => {
  const [isAsking, setIsAsking] = useState(false);
  return isAsking ? (
    <DiscardSheet onConfirm={onClose} onClose={() => setIsAsking(false)} />
  ) : (
    <Sheet onClose={isDirty ? () => setIsAsking(true) : onClose} {...sheetProps} />
  );
};

FormSheet.propTypes = { isDirty: PropTypes.bool.isRequired, onClose: PropTypes.func.isRequired };
