import { fields, schemaErrors } from '@dayround/domain';

import { fill, passwordStrings } from '../../localization';
import { PasswordField } from '../../widgets';

const SCHEMA = fields.shape({ password: fields.newPassword });

/** What the server would say against a form's new `password`. */
export const newPasswordErrors = ({ password }) => schemaErrors(SCHEMA, { password });

export const NewPasswordField = fieldProps => (
  <PasswordField
    label={passwordStrings.newPassword}
    placeholder={fill(passwordStrings.passwordHint, fields.newPassword)}
    autoComplete="new-password"
    enterKeyHint="go"
    {...fieldProps}
  />
);
