import { ensureSchema, fields } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { useAttempt, useSession } from '../../hooks';
import { authStrings, fill, passwordStrings } from '../../localization';
import { Button, Notice } from '../../widgets';

const REQUEST = fields.shape({ email: { ...fields.email, title: authStrings.email } });

export const MailCodeButton = ({ email, serverUrl }) => {
  const { postTo } = useSession();
  const [askedFor, setAskedFor] = useState(null);

  const [ask, isAsking] = useAttempt(async () => {
    ensureSchema(REQUEST, { email });
    await postTo(serverUrl, '/auth/code', { email });
    setAskedFor(email);
  });

  return (
    <>
      <Button label={passwordStrings.mailCode} icon="mail" isBusy={isAsking} onPress={ask} />
      {askedFor === email && (
        <Notice tone="success" message={fill(passwordStrings.codeMailed, { email })} />
      )}
    </>
  );
};

MailCodeButton.propTypes = {
  email: PropTypes.string.isRequired,
  serverUrl: PropTypes.string.isRequired,
};
