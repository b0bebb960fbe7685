import { useServerRead } from '../../../hooks';
import { adminStrings, fill } from '../../../localization';
import { formatDateTime } from '../../../utilities';

/** A sentence on when a user last synced. It is read afresh, since an old answer would mislead. */
export const useLastSyncLine = ({ id }) => {
  const { data, isError, isFetching } = useServerRead(
    '/team/last-syncs',
    { team: id },
    { staleTime: 0, persister: undefined }
  );
  if (isFetching) return adminStrings.lastSyncLoading;
  if (isError || !data) return adminStrings.lastSyncUnknown;
  const at = data.lastSyncAt[id];
  return at
    ? fill(adminStrings.lastSynced, { time: formatDateTime(at) })
    : adminStrings.neverSynced;
};
