import { useEffect, useState } from 'react';

import { useForm, useServices, useSession } from '../../hooks';
import { authStrings, fill } from '../../localization';
import { Button, PasswordField } from '../../widgets';
import { GateFrame } from './GateFrame';

export const UnlockPage = () => {
  const { biometrics } = useServices();
  const { account, unlockWithDevice, unlockWithPassword, signOut } = useSession();
  const [hasDeviceLock, setHasDeviceLock] = useState(false);

  useEffect(() => {
    biometrics.isAvailable().then(isAvailable => {
      setHasDeviceLock(isAvailable);
      if (isAvailable) unlockWithDevice();
    });
  }, [biometrics, unlockWithDevice]);

  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({ password: !password && authStrings.passwordNeeded }),
    onSubmit: ({ password }) => unlockWithPassword(password),
  });

  return (
    <GateFrame
      title={fill(authStrings.welcomeBack, account)}
      message={account.email}
      actions={
        <Button
          label={authStrings.unlock}
          kind="filled"
          fills
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {hasDeviceLock && (
        <Button label={authStrings.unlockWithDevice} icon="scan-face" onPress={unlockWithDevice} />
      )}
      <PasswordField
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      <Button label={authStrings.otherAccount} kind="plain" onPress={signOut} />
    </GateFrame>
  );
};
