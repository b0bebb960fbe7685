import { MINUTE_MS, dayIn } from '@dayround/domain';

import { useIsWatching, useSelected, useServerRead, useToday } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import { selectCarriedTeamId, selectCompany } from '../../selectors';
import { formatDateTime, formatTime } from '../../utilities';

/**
 * Returns a function from a representative's id to `{ text, isToday }` about their last sync, or to
 * null until the server has said.
 */
export const useLastSyncs = () => {
  const today = useToday();
  const { timeZone } = useSelected(selectCompany);
  const { data } = useServerRead(
    '/team/last-syncs',
    { team: useSelected(selectCarriedTeamId) },
    { enabled: useIsWatching(), refetchInterval: MINUTE_MS }
  );

  return repId => {
    if (!data) return null;
    const at = data.lastSyncAt[repId];
    if (!at) return { text: teamStrings.neverSynced, isToday: false };
    const isToday = dayIn(at, timeZone) === today;
    const time = (isToday ? formatTime : formatDateTime)(at);
    return { text: fill(teamStrings.lastSync, { time }), isToday };
  };
};
