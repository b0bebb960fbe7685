import { flagVisit, measureVisit, pinAt, toIso } from '@dayround/domain';

import { useClock, useSelected } from '../../hooks';
import { selectRecord, selectVisitsTo } from '../../selectors';
import { describeFlagReasons } from './wording';

/** Why a Pending visit would be flagged if it were submitted now, or '' if it would not. */
export const useFlagForecast = visit => {
  const physician = useSelected(selectRecord, 'physician', visit.physicianId);
  const isDuplicate = useSelected(selectVisitsTo, visit.physicianId).some(
    ({ state, day }) => state === 'submitted' && day === visit.day
  );
  const measured = physician ? measureVisit(visit, pinAt(physician, visit.checkInAt)) : visit;
  return useClock(now =>
    describeFlagReasons(flagVisit({ ...measured, submittedAt: toIso(now) }, isDuplicate))
  );
};
