import { cycleOn } from '@dayround/domain';

import { useSelected, useToday } from '../../hooks';
import { selectCycles } from '../../selectors';

/** Returns a function that says whether a visit was still New when its cycle ended. */
export const useIsMissed = () => {
  const cycles = useSelected(selectCycles);
  const today = useToday();
  return ({ state, day }) => state === 'new' && cycleOn(cycles, day)?.end < today;
};
