import { authStrings } from '../localization';
import { TextField } from './TextField';

export const EmailField = fieldProps => (
  <TextField
    label={authStrings.email}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="email"
    {...fieldProps}
  />
);
