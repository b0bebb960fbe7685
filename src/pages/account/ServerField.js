import PropTypes from 'prop-types';
import { useState } from 'react';

import { authStrings, fill } from '../../localization';
import { Button, Row, TextField, Type } from '../../widgets';

/** The server's address: a quiet line while it is known, and a field once it needs typing. */
export const ServerField = ({ value, error, onChange }) => {
  const [isEditing, setIsEditing] = useState(!value);
  const edit = () => setIsEditing(true);

  return isEditing || error ? (
    <TextField
      label={authStrings.server}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      error={error}
      onFocus={edit}
      onChange={onChange}
    />
  ) : (
    <Row>
      <Type variant="secondary" fills lines={1}>
        {fill(authStrings.serverLine, { address: value })}
      </Type>
      <Button label={authStrings.changeServer} kind="plain" onPress={edit} />
    </Row>
  );
};

ServerField.propTypes = {
  value: PropTypes.string,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
