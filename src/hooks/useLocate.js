import { ensureValid } from '@dayround/domain';

import { physicianStrings } from '../localization';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

/** Returns `[locate, isLocating]`: gives `onPoint` the phone's position, or says why there is none. */
export const useLocate = onPoint => {
  const { location } = useServices();
  return useAttempt(async () => {
    const { fix, problem } = await location.read();
    ensureValid(fix, 'lat', physicianStrings.locationProblems[problem]);
    await onPoint({ lat: fix.lat, lng: fix.lng });
  });
};
