import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Whether the user can see this page: it is on top, unlocked and in the foreground. */
export const useIsWatching = () => {
  const { appState } = useServices();
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isFocused = useIsFocused();
  return useSession().phase === 'open' && isActive && isFocused;
};
