import meanBy from 'lodash/meanBy';

import { fill, visitStrings } from '../../localization';
import { formatDistance } from '../../utilities';

export const REVIEW_TONES = { open: 'warning', accepted: 'success', rejected: 'danger' };

export const averageRatingOf = ({ feedback }) =>
  meanBy(
    feedback.filter(({ rating }) => rating),
    'rating'
  );

/** Why a visit is flagged, as a phrase: "512 m from the pin, under 3 minutes". */
export const describeFlagReasons = ({ flagReasons, distanceM }) =>
  flagReasons
    .map(reason =>
      fill(visitStrings.reasons[reason] ?? reason, {
        distance: formatDistance(Math.ceil(distanceM)),
      })
    )
    .join(', ');
