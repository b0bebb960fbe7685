import { planCycle } from '@dayround/domain';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { useAttempt, useToday } from '../../hooks';
import { selectDailyLoad, selectOpenDays } from '../../selectors';
import { nextTurn } from '../../utilities';

const WORK_BETWEEN_FRAMES_MS = 30;
const STOPPED = new Error('Stopped');

/**
 * Runs the planner in short spells, so that the screen stays alive, and gives its visits to
 * `onPlanned`. `progress` goes from 0 to 1 meanwhile. Leaving the screen stops it.
 */
export const usePlanner = ({ cycle, start, physicians, visits }, onPlanned) => {
  const store = useStore();
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const isStopped = useRef(false);
  const stop = () => {
    isStopped.current = true;
  };
  useEffect(() => stop, []);

  const [run, isRunning] = useAttempt(async () => {
    isStopped.current = false;
    let spellStart = 0;
    const onProgress = async share => {
      if (Date.now() - spellStart < WORK_BETWEEN_FRAMES_MS) return;
      setProgress(share);
      await nextTurn();
      if (isStopped.current) throw STOPPED;
      spellStart = Date.now();
    };

    const days = selectOpenDays(store.getState(), cycle, today);
    const isEven = selectDailyLoad(store.getState()) === 'even';
    const { requiredFreq } = cycle;
    try {
      onPlanned(
        await planCycle({ start, days, physicians, requiredFreq, visits, isEven, onProgress })
      );
    } catch (error) {
      if (error !== STOPPED) throw error;
    }
  });
  return { run, stop, isRunning, progress };
};
