import { useSyncExternalStore } from 'react';

import { selectClockOffset } from '../selectors';
import { useSelected } from './useSelected';
import { useServices } from './useServices';

const TICK_MS = 2000;

const onEachTick = listener => {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
};

/** `read(nowMs)` by the server's clock. It renders again only when that plain value changes. */
export const useClock = read => {
  const { clock } = useServices();
  const offset = useSelected(selectClockOffset);
  return useSyncExternalStore(onEachTick, () => read(clock.now() + offset));
};
