import { LIMITS } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/** Takes the note that goes with a decision. If `onConfirm(note)` throws, it shows why and stays. */
export const NoteSheet = ({ title, label, confirmLabel, onConfirm, onClose }) => {
  const [note, setNote] = useState('');
  const [error, setError] = useState();
  const confirm = () => {
    try {
      onConfirm(note.trim());
      onClose();
    } catch ({ message }) {
      setError(message);
    }
  };
  return (
    <FormSheet
      isDirty={Boolean(note.trim())}
      title={title}
      onClose={onClose}
      actions={<Button label={confirmLabel} kind="filled" fills onPress={confirm} />}
    >
      <TextField
        label={label}
        value={note}
        error={error}
        onChange={setNote}
        maxLength={LIMITS.commentLength}
        multiline
      />
    </FormSheet>
  );
};

NoteSheet.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
