import { useAttempt, useSession } from '../../hooks';
import { authStrings, generalStrings } from '../../localization';
import { Button } from '../../widgets';
import { GateFrame } from './GateFrame';

export const StorageFailedPage = () => {
  const [retry, isRetrying] = useAttempt(useSession().start);
  return (
    <GateFrame
      title={authStrings.storageTitle}
      message={authStrings.storageMessage}
      actions={
        <Button
          label={generalStrings.tryAgain}
          kind="filled"
          fills
          isBusy={isRetrying}
          onPress={retry}
        />
      }
    />
  );
};
