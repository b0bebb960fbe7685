import { useEffect, useState } from 'react';

import { useSelected } from '../../hooks';
import { selectFlaggedVisits, selectPinMoves } from '../../selectors';

const PAUSE_MS = 500;

export const useEntries = review => [
  ...useSelected(selectPinMoves, review),
  ...useSelected(selectFlaggedVisits, review),
];

/**
 * The moved pins and flagged visits of one `review`: the one `shown`, and the `others`. When the one
 * shown is decided the next takes its place under the same thumb, so it `isPaused` for a moment and
 * a double tap cannot decide it unseen.
 */
export const useFlagQueue = askedId => {
  const [review, setReview] = useState('open');
  const [shownId, show] = useState(askedId);
  const [isPaused, setIsPaused] = useState(false);
  const entries = useEntries(review);

  const shown = entries.find(({ id }) => id === shownId) ?? entries[0];
  if (shown?.id !== shownId) {
    show(shown?.id);
    setIsPaused(Boolean(shownId));
  }

  useEffect(() => {
    if (!askedId) return;
    setReview('open');
    show(askedId);
  }, [askedId]);

  useEffect(() => {
    if (!isPaused) return undefined;
    const timer = setTimeout(() => setIsPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  const changeReview = next => {
    setReview(next);
    show(undefined);
  };
  const others = entries.filter(entry => entry !== shown);
  return { review, changeReview, shown, others, show, isPaused };
};
