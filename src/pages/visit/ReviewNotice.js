import { useNameOf } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import { joinSentences } from '../../utilities';
import { Notice, Type, recordProp } from '../../widgets';
import { REVIEW_TONES, describeFlagReasons } from './wording';

/** Why a visit is flagged and what came of it, with the manager's note. */
export const ReviewNotice = ({ visit }) => {
  const userNameOf = useNameOf('user');
  const { flagReview, reviewNote } = visit;
  return (
    <Notice
      tone={REVIEW_TONES[flagReview]}
      message={joinSentences(
        fill(visitStrings.flagged, { reasons: describeFlagReasons(visit) }),
        fill(visitStrings.reviews[flagReview], { name: userNameOf(visit.reviewedBy) })
      )}
    >
      {flagReview !== 'open' && Boolean(reviewNote) && <Type variant="strong">{reviewNote}</Type>}
    </Notice>
  );
};

ReviewNotice.propTypes = { visit: recordProp.isRequired };
