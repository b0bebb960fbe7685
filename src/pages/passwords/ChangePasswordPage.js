import { useNavigation } from '@react-navigation/native';

import { useForm, useHeader, useNextField, useSession, useToast } from '../../hooks';
import { authStrings, passwordStrings } from '../../localization';
import { Notice, PageFrame, PasswordField, SubmitButton } from '../../widgets';
import { NewPasswordField, newPasswordErrors } from './NewPasswordField';

export const ChangePasswordPage = () => {
  const navigation = useNavigation();
  const toast = useToast();
  const { workspace, rememberPassword } = useSession();
  const next = useNextField();
  useHeader(authStrings.changePassword);

  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    validate: values => ({
      currentPassword: !values.currentPassword && authStrings.passwordNeeded,
      ...newPasswordErrors(values),
    }),
    onSubmit: async values => {
      await workspace.api.post('/auth/password', values);
      await rememberPassword(values.password);
      toast({ message: passwordStrings.changed });
      navigation.goBack();
    },
  });

  return (
    <PageFrame actions={<SubmitButton form={form} />}>
      <PasswordField
        label={passwordStrings.currentPassword}
        {...next.from}
        {...form.field('currentPassword')}
      />
      <NewPasswordField
        ref={next.ref}
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      <Notice message={passwordStrings.changeIntro} />
    </PageFrame>
  );
};
