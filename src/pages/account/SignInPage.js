import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useForm, useNextField, useSession } from '../../hooks';
import { authStrings, generalStrings } from '../../localization';
import { Button, EmailField, Notice, PasswordField, SubmitButton } from '../../widgets';
import { ROUTES } from '../routes';
import { GateFrame } from './GateFrame';
import { ServerField } from './ServerField';

export const SignInPage = () => {
  const navigation = useNavigation();
  const { account, notice, signIn } = useSession();
  const next = useNextField();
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
        <SubmitButton form={form} label={authStrings.signIn}>
          {Boolean(failure) && <Notice tone="danger" message={failure} />}
        </SubmitButton>
      }
    >
      <EmailField {...next.from} {...form.field('email')} />
      <PasswordField
        ref={next.ref}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      <ServerField {...form.field('serverUrl')} />
      <Button
        label={authStrings.useCode}
        kind="plain"
        onPress={() => navigation.navigate(ROUTES.SIGN_IN_CODE, { email, serverUrl })}
      />
    </GateFrame>
  );
};
