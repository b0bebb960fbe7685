import { useEffect, useState } from 'react';

import { useForm, useServices, useSession } from '../../hooks';
import { authStrings, fill } from '../../localization';
import { Button, PasswordField, SubmitButton } from '../../widgets';
import { GateFrame } from './GateFrame';
import { SignOutButton } from './SignOutButton';

export const UnlockPage = () => {
  const { appState, biometrics } = useServices();
  const { account, unlockWithDevice, unlockWithPassword } = useSession();
  const [hasDeviceLock, setHasDeviceLock] = useState(false);
  const [wasSeen, setWasSeen] = useState(() => appState.isActive());

  useEffect(() => {
    biometrics.isAvailable().then(setHasDeviceLock);
  }, [biometrics]);

  // iOS mounts the app for a background sync too, when there is nobody to ask. The prompt itself
  // makes the app inactive, so it is shown only the first time that the app is in front.
  useEffect(() => appState.subscribe(isActive => isActive && setWasSeen(true)), [appState]);
  useEffect(() => {
    if (hasDeviceLock && wasSeen) unlockWithDevice();
  }, [hasDeviceLock, wasSeen, unlockWithDevice]);

  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({ password: !password && authStrings.passwordNeeded }),
    onSubmit: ({ password }) => unlockWithPassword(password),
  });

  return (
    <GateFrame
      title={fill(authStrings.welcomeBack, account)}
      message={account.email}
      actions={<SubmitButton form={form} label={authStrings.unlock} />}
    >
      {hasDeviceLock && (
        <Button label={authStrings.unlockWithDevice} icon="scan-face" onPress={unlockWithDevice} />
      )}
      <PasswordField
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.field('password')}
      />
      <SignOutButton label={authStrings.otherAccount} kind="plain" />
    </GateFrame>
  );
};
