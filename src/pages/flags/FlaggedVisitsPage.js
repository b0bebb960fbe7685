import { useHeader, useParams, usePullToSync, useSelected } from '../../hooks';
import { fill, flagStrings } from '../../localization';
import { selectCarriedTeamName } from '../../selectors';
import { formatNumber } from '../../utilities';
import { Card, EmptyState, PageFrame, RowList, SegmentBar } from '../../widgets';
import { FlaggedVisit } from './FlaggedVisit';
import { MovedPin } from './MovedPin';
import { QueueRow, isPinMove } from './QueueRow';
import { useEntries, useFlagQueue } from './useFlagQueue';

const REVIEWS = ['open', 'accepted', 'rejected'];

/** One flagged visit or moved pin in full, above the rest of the queue. */
export const FlaggedVisitsPage = () => {
  const { review, changeReview, shown, others, show } = useFlagQueue(useParams().visitId);
  const count = useEntries('open').length;
  const refreshControl = usePullToSync();
  useHeader(flagStrings.title, useSelected(selectCarriedTeamName));

  const options = REVIEWS.map(id => ({
    id,
    name:
      id === 'open' && count
        ? fill(flagStrings.openCount, { count: formatNumber(count) })
        : flagStrings.reviews[id],
  }));
  const header = shown ? (
    <Card isFlush>
      <QueueRow entry={shown} />
      {isPinMove(shown) ? <MovedPin move={shown} /> : <FlaggedVisit visit={shown} />}
    </Card>
  ) : (
    <EmptyState icon="flag" title={flagStrings.empty[review]} message={flagStrings.emptyHint} />
  );

  return (
    <PageFrame
      scrolls={false}
      toolbar={
        <SegmentBar
          label={flagStrings.review}
          options={options}
          value={review}
          onChange={changeReview}
        />
      }
    >
      <RowList
        // A new key starts the card afresh, at the top of the list.
        key={shown?.id}
        header={header}
        items={others}
        renderRow={(entry, index) => (
          <QueueRow entry={entry} index={index} onPress={() => show(entry.id)} />
        )}
        refreshControl={refreshControl}
      />
    </PageFrame>
  );
};
