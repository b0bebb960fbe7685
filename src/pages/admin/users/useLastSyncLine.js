import { useServerRead } from '../../../hooks';
import { adminStrings, fill } from '../../../localization';
import { formatDateTime } from '../../../utilities';

/** A sentence on when a user last synced. It is read afresh, since an old answer would mislead. */
export const useLastSyncLine = ({ id, invitation }) => {
  const { data, isError, isFetching } = useServerRead(
    '/team/last-syncs',
    { team: id },
    { staleTime: 0, persister: undefined }
  );
  if (invitation !== 'accepted') return adminStrings.neverSynced;
  if (isFetching) return adminStrings.lastSyncLoading;
  const at = data?.lastSyncAt[id];
  if (isError || at === undefined) return adminStrings.lastSyncUnknown;
  return at
    ? fill(adminStrings.lastSynced, { time: formatDateTime(at) })
    : adminStrings.neverSynced;
};
