import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True for a moment after mounting, so that a double tap cannot press a button unseen. */
export const useIsJustShown = () => {
  const [isJustShown, setIsJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isJustShown;
};
