import { useRef, useState } from 'react';

import { useFailureToast } from './useFailureToast';

/** Returns `[attempt, isBusy]` for a handler that may throw. A second tap while it runs is ignored. */
export const useAttempt = handler => {
  const showFailure = useFailureToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  const attempt = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = handler(...args);
      if (result?.then) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      showFailure(error);
    }
    isRunning.current = false;
    setIsBusy(false);
  };
  return [attempt, isBusy];
};
