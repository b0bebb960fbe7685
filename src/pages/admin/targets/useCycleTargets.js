import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSelected, useServerRead, useSession } from '../../../hooks';
import {
  selectCarriesWholeCycle,
  selectCycleTargets,
  selectIsOffline,
  selectLastSentAt,
} from '../../../selectors';

/** Everybody's `targets` in a cycle. Those that the phone does not carry are read from the server. */
export const useCycleTargets = cycleId => {
  const { api } = useSession().workspace;
  const needsServer = !useSelected(selectCarriesWholeCycle, cycleId);
  const isOffline = useSelected(selectIsOffline);
  const lastSentAt = useSelected(selectLastSentAt);
  const enabled = useIsFocused() && needsServer;

  const { data, isError, isPending, refetch } = useServerRead(
    '/targets',
    { cycleId },
    {
      enabled,
      staleTime: 0,
      // The reading notes how many of this phone's changes it already includes.
      queryFn: async ({ queryKey }) => ({ ...(await api.get(...queryKey)), lastSentAt }),
    }
  );

  useEffect(() => {
    if (enabled && !isOffline) refetch();
  }, [enabled, isOffline, lastSentAt, refetch]);

  return {
    targets: useSelected(selectCycleTargets, cycleId, data),
    isLoading: needsServer && isPending,
    isUncertain: needsServer && (isError || isOffline),
  };
};
