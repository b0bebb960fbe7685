import { useState } from 'react';

import { COLORS } from '../globalStyles';
import { authStrings } from '../localization';
import { IconAction } from './IconAction';
import { TextField } from './TextField';

/** A TextField whose text is hidden until asked for. */
export const PasswordField = fieldProps => {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={authStrings.password}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconAction
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? authStrings.hidePassword : authStrings.showPassword}
          color={COLORS.secondary}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...fieldProps}
    />
  );
};
