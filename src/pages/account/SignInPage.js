import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useForm, useSession } from '../../hooks';
import { authStrings, fill, generalStrings } from '../../localization';
import { Button, Notice, PasswordField, Row, TextField, Type } from '../../widgets';
import { ROUTES } from '../routes';
import { GateFrame } from './GateFrame';

export const SignInPage = () => {
  const navigation = useNavigation();
  const { account, notice, signIn } = useSession();
  const [isServerShown, setIsServerShown] = useState(!account.serverUrl);
  const [failure, setFailure] = useState(notice);

  const form = useForm({
    initialValues: { email: account.email ?? '', password: '', serverUrl: account.serverUrl },
    validate: ({ email, password }) => ({
      email: !email.trim() && authStrings.emailNeeded,
      password: !password && authStrings.passwordNeeded,
    }),
    onSubmit: values => {
      setFailure(null);
      return signIn(values).catch(error => {
        if (error.name !== 'ApiError') throw error;
        setFailure(error.message);
      });
    },
  });
  const { email, serverUrl } = form.values;

  return (
    <GateFrame
      title={generalStrings.appName}
      message={authStrings.tagline}
      actions={
        <Button
          label={authStrings.signIn}
          kind="filled"
          fills
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {Boolean(failure) && <Notice tone="danger" message={failure} />}
      <TextField
        label={authStrings.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        {...form.field('email')}
      />
      <PasswordField
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      {isServerShown || form.errors.serverUrl ? (
        <TextField
          label={authStrings.server}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setIsServerShown(true)}
          {...form.field('serverUrl')}
        />
      ) : (
        <Row>
          <Type variant="secondary" fills lines={1}>
            {fill(authStrings.serverLine, { address: serverUrl })}
          </Type>
          <Button
            label={authStrings.changeServer}
            kind="plain"
            onPress={() => setIsServerShown(true)}
          />
        </Row>
      )}
      <Button
        label={authStrings.useCode}
        kind="plain"
        onPress={() => navigation.navigate(ROUTES.SIGN_IN_CODE, { email, serverUrl })}
      />
    </GateFrame>
  );
};
