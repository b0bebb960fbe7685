import { useNavigation } from '@react-navigation/native';

import { useForm, useNextField, useParams, useSession } from '../../hooks';
import { authStrings, passwordStrings } from '../../localization';
import { Button, EmailField, SubmitButton, TextField } from '../../widgets';
import { GateFrame } from '../account/GateFrame';
import { ServerField } from '../account/ServerField';
import { MailCodeButton } from './MailCodeButton';
import { NewPasswordField, newPasswordErrors } from './NewPasswordField';

/** Serves an invitation and a forgotten password alike. */
export const CodePage = () => {
  const navigation = useNavigation();
  const { signIn } = useSession();
  const next = useNextField();

  const form = useForm({
    initialValues: { ...useParams(), code: '', password: '' },
    validate: values => ({
      email: !values.email.trim() && authStrings.emailNeeded,
      code: !values.code.trim() && passwordStrings.codeNeeded,
      ...newPasswordErrors(values),
    }),
    onSubmit: values => signIn(values, '/auth/code/login'),
  });

  return (
    <GateFrame
      title={passwordStrings.codeTitle}
      message={passwordStrings.codeIntro}
      actions={<SubmitButton form={form} label={passwordStrings.saveAndSignIn} />}
    >
      <EmailField {...form.field('email')} />
      <MailCodeButton email={form.values.email.trim()} serverUrl={form.values.serverUrl} />
      <TextField
        label={passwordStrings.code}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        {...next.from}
        {...form.field('code')}
      />
      <NewPasswordField
        ref={next.ref}
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      <ServerField {...form.field('serverUrl')} />
      <Button label={passwordStrings.backToSignIn} kind="plain" onPress={navigation.goBack} />
    </GateFrame>
  );
};
