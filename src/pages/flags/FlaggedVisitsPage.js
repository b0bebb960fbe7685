import { useEffect, useState } from 'react';

import { useHeader, useParams, usePullToSync, useSelected, useToast } from '../../hooks';
import { fill, flagStrings } from '../../localization';
import { selectFlaggedVisits, selectPinMoves, selectRecord } from '../../selectors';
import { EmptyState, PageFrame, RowList, SegmentBar } from '../../widgets';
import { FlaggedVisit } from './FlaggedVisit';
import { MovedPin } from './MovedPin';

const REVIEWS = ['open', 'accepted', 'rejected'];

// A decision opens the next entry under the same thumb, which a double tap must not decide unseen.
const PAUSE_MS = 500;

/** The queue of flagged visits and moved pins, with one entry unfolded at a time. */
export const FlaggedVisitsPage = () => {
  const toast = useToast();
  const asked = useSelected(selectRecord, 'visit', useParams().visitId);
  const [review, setReview] = useState(asked?.flagReview ?? 'open');
  const [pickedId, setPickedId] = useState(asked?.id);
  const [isPaused, setIsPaused] = useState(false);
  const moves = useSelected(selectPinMoves, review);
  const entries = [...moves, ...useSelected(selectFlaggedVisits, review)];
  const openCount =
    useSelected(selectPinMoves, 'open').length + useSelected(selectFlaggedVisits, 'open').length;
  useHeader(flagStrings.title);

  useEffect(() => {
    if (!isPaused) return undefined;
    const timer = setTimeout(() => setIsPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  const unfolded = entries.find(({ id }) => id === pickedId) ?? entries[0];
  const renderRow = (entry, index) => {
    const rowProps = {
      index,
      isPaused,
      isUnfolded: entry === unfolded,
      onUnfold: () => setPickedId(entry.id),
      onDecided: message => {
        setPickedId(entries[index + 1]?.id);
        setIsPaused(true);
        toast({ message });
      },
    };
    return index < moves.length ? (
      <MovedPin move={entry} {...rowProps} />
    ) : (
      <FlaggedVisit visit={entry} {...rowProps} />
    );
  };
  const options = REVIEWS.map(id => ({
    id,
    name:
      id === 'open' && openCount
        ? fill(flagStrings.openCount, { count: openCount })
        : flagStrings.reviews[id],
  }));

  return (
    <PageFrame
      scrolls={false}
      toolbar={
        <SegmentBar
          label={flagStrings.review}
          options={options}
          value={review}
          onChange={setReview}
        />
      }
    >
      <RowList
        key={review}
        items={entries}
        renderRow={renderRow}
        refreshControl={usePullToSync()}
        empty={
          <EmptyState
            icon="flag"
            title={flagStrings.empty[review]}
            message={flagStrings.emptyHint}
          />
        }
      />
    </PageFrame>
  );
};
