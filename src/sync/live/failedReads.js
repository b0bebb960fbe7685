import { SyncActions } from '../../actions';
import { selectSyncFailure } from '../../selectors';
import { listen } from './listen';

/** When the signal returns, reads again what a page could not get from the server without it. */
export const retryFailedReads = ({ store, queryClient }) => {
  const retry = () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.error?.code === 'unreachable',
    });
  return listen(store, {
    [SyncActions.connectionChanged]: isConnected => isConnected && retry(),
    [SyncActions.finished]: (failure, before) => !failure && selectSyncFailure(before) && retry(),
  });
};
