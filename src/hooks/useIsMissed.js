import { cycleOn } from '@dayround/domain';

import { selectCycles } from '../selectors';
import { useSelected } from './useSelected';
import { useToday } from './useToday';

/** Returns a function that says whether a visit was still New when its cycle ended. */
export const useIsMissed = () => {
  const cycles = useSelected(selectCycles);
  const today = useToday();
  return ({ state, day }) => state === 'new' && cycleOn(cycles, day)?.end < today;
};
