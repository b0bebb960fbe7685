import { RefreshControl } from 'react-native';

import { COLORS } from '../globalStyles';
import { useAttempt } from './useAttempt';
import { useSession } from './useSession';

/** A `refreshControl` that syncs, and reads again whatever the page got from the server. */
export const usePullToSync = () => {
  const { sync, queryClient } = useSession().workspace;
  const [refresh, isRefreshing] = useAttempt(() =>
    Promise.all([sync.run(), queryClient.invalidateQueries()])
  );
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[COLORS.accent]}
      tintColor={COLORS.accent}
    />
  );
};
