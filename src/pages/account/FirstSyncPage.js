import { useSelected, useSession } from '../../hooks';
import { authStrings, counted, generalStrings } from '../../localization';
import { selectCopyCount, selectIsSyncing, selectSyncFailure } from '../../selectors';
import { Button, Notice, Waiting } from '../../widgets';
import { GateFrame } from './GateFrame';
import { SignOutButton } from './SignOutButton';

export const FirstSyncPage = () => {
  const { workspace } = useSession();
  const received = useSelected(selectCopyCount);
  const failure = useSelected(selectSyncFailure);
  const isSyncing = useSelected(selectIsSyncing);
  return (
    <GateFrame
      title={authStrings.firstSync}
      message={failure ? authStrings.firstSyncStalled : undefined}
      actions={
        failure && (
          <>
            <SignOutButton fills />
            <Button
              label={generalStrings.tryAgain}
              kind="filled"
              fills
              isBusy={isSyncing}
              onPress={workspace.sync.run}
            />
          </>
        )
      }
    >
      {failure ? (
        <Notice tone="warning" message={failure.message} />
      ) : (
        <Waiting message={counted(authStrings.firstSyncCount, received)} />
      )}
    </GateFrame>
  );
};
