import { useEffect, useState } from 'react';

import { useSelected } from '../../hooks';
import { selectFlaggedVisits, selectPinMoves } from '../../selectors';

export const useEntries = review => [
  ...useSelected(selectPinMoves, review),
  ...useSelected(selectFlaggedVisits, review),
];

/** The moved pins and flagged visits of one `review`: the one `shown`, and the `others`. */
export const useFlagQueue = askedId => {
  const [review, setReview] = useState('open');
  const [shownId, show] = useState(askedId);
  const entries = useEntries(review);

  const shown = entries.find(({ id }) => id === shownId) ?? entries[0];
  // Held by its id, so that one which syncs in cannot take its place.
  if (shown?.id !== shownId) show(shown?.id);

  useEffect(() => {
    if (!askedId) return;
    setReview('open');
    show(askedId);
  }, [askedId]);

  const changeReview = next => {
    setReview(next);
    show(undefined);
  };
  const others = entries.filter(entry => entry !== shown);
  return { review, changeReview, shown, others, show };
};
