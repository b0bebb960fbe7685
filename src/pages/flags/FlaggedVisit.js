import { checkInPointOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { COLORS, SMALL_GAP } from '../../globalStyles';
import { useNameOf, useSelected } from '../../hooks';
import { fill, flagStrings } from '../../localization';
import { selectFlagCause, selectRecord } from '../../selectors';
import { formatDay } from '../../utilities';
import { Button, Column, Notice, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { ReviewNotice } from '../visit/ReviewNotice';
import { VisitMap } from '../visit/VisitMap';
import { MovePinButton } from './MovePinButton';
import { ReviewButtons } from './ReviewButtons';
import { explainCause, explainReason } from './wording';

// They all lie on one spot, so more would only slow the map.
const MOST_DOTS = 12;

const dotOf = visit => ({
  id: visit.id,
  name: fill(flagStrings.otherCheckIn, { day: formatDay(visit.day) }),
  color: COLORS.secondary,
  ...checkInPointOf(visit),
});

/** Everything that bears on a flagged visit, and then the decision or the buttons to make it. */
export const FlaggedVisit = ({ visit }) => {
  const { navigate } = useNavigation();
  const userNameOf = useNameOf('user');
  const physician = useSelected(selectRecord, 'physician', visit.physicianId);
  const cause = useSelected(selectFlagCause, visit);
  const reportLink = (
    <Button
      label={flagStrings.openVisit}
      kind="plain"
      fills={visit.flagReview === 'open'}
      onPress={() => navigate(ROUTES.VISIT, { visitId: visit.id })}
    />
  );

  return (
    <>
      <VisitMap
        visit={visit}
        physician={physician}
        extraPins={cause?.evidence.slice(0, MOST_DOTS).map(dotOf)}
        height={160}
      />
      <Column gap={SMALL_GAP} isPadded>
        {visit.flagReasons.map(reason => (
          <Type key={reason}>{explainReason(reason, visit)}</Type>
        ))}
        {Boolean(visit.flagNote) && (
          <Type variant="secondary">
            {fill(flagStrings.quoted, { name: userNameOf(visit.repId), text: visit.flagNote })}
          </Type>
        )}
        {cause && (
          <Notice
            tone={cause.kind === 'sharedSpot' ? 'warning' : 'info'}
            message={explainCause(cause)}
          >
            {cause.kind === 'wrongPin' && <MovePinButton physician={physician} cause={cause} />}
          </Notice>
        )}
        {visit.flagReview === 'open' ? (
          <ReviewButtons visit={visit}>{reportLink}</ReviewButtons>
        ) : (
          <>
            <ReviewNotice visit={visit} />
            {reportLink}
          </>
        )}
      </Column>
    </>
  );
};

FlaggedVisit.propTypes = { visit: recordProp.isRequired };
