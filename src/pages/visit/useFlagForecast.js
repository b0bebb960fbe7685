import { flagVisit, measureVisit, pinAt, toIso } from '@dayround/domain';
import without from 'lodash/without';

import { useClock, useSelected } from '../../hooks';
import { selectRecord, selectVisitsTo } from '../../selectors';
import { describeFlagReasons } from './wording';

/** The `reasons` to flag a Pending visit that waiting will not cure, in words, and if it `isEarly`. */
export const useFlagForecast = visit => {
  const physician = useSelected(selectRecord, 'physician', visit.physicianId);
  const isDuplicate = useSelected(selectVisitsTo, visit.physicianId).some(
    ({ state, day }) => state === 'submitted' && day === visit.day
  );
  const measured = physician ? measureVisit(visit, pinAt(physician, visit.checkInAt)) : visit;
  const reasonsAt = now =>
    flagVisit({ ...measured, submittedAt: toIso(now) }, isDuplicate).flagReasons;
  return {
    reasons: useClock(now =>
      describeFlagReasons({ ...measured, flagReasons: without(reasonsAt(now), 'tooShort') })
    ),
    isEarly: useClock(now => reasonsAt(now).includes('tooShort')),
  };
};
