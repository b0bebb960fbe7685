import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';

import { LockedContext } from '../context';
import { layoutStyles } from '../globalStyles';
import { useSelected, useSession } from '../hooks';
import { FirstSyncPage, StorageFailedPage, UnlockPage } from '../pages';
import { selectIsReady } from '../selectors';
import { Navigator, SignedOutNavigator } from './Navigator';

const SyncedNavigator = () => (useSelected(selectIsReady) ? <Navigator /> : <FirstSyncPage />);

// The pages behind the lock would otherwise keep the keyboard, and take Android's back button.
const shutOutPages = () => {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
};

/** Shows what the session's phase calls for. */
export const SessionGate = () => {
  const { phase, workspace } = useSession();
  const isLocked = phase === 'locked';
  useEffect(() => (isLocked ? shutOutPages() : undefined), [isLocked]);

  if (phase === 'starting') return null;
  if (phase === 'failed') return <StorageFailedPage />;
  if (phase === 'signedOut') return <SignedOutNavigator />;

  // The app stays mounted behind the lock, so that a half-filled form is still there afterwards.
  return (
    <Provider store={workspace.store}>
      <QueryClientProvider client={workspace.queryClient}>
        <View style={[layoutStyles.fill, isLocked && localStyles.hidden]}>
          <LockedContext value={isLocked}>
            <SyncedNavigator />
          </LockedContext>
        </View>
        {isLocked && <UnlockPage />}
      </QueryClientProvider>
    </Provider>
  );
};

const localStyles = StyleSheet.create({ hidden: { display: 'none' } });
