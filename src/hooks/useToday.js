import { dayIn } from '@dayround/domain';

import { selectCompany } from '../selectors';
import { useClock } from './useClock';
import { useSelected } from './useSelected';

/** Today as `YYYY-MM-DD`, in the company's time zone. */
export const useToday = () => {
  const { timeZone } = useSelected(selectCompany);
  return useClock(now => dayIn(now, timeZone));
};
