import { pinOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAnyRecord, useIsMissed, useLocate, useSelected } from '../../hooks';
import { fill, visitStrings } from '../../localization';
import { selectVisitsTo } from '../../selectors';
import {
  formatDateTime,
  formatDay,
  formatDecimal,
  formatShortDay,
  joinSentences,
} from '../../utilities';
import {
  Button,
  Card,
  Column,
  ListRow,
  Notice,
  PhysicianRow,
  Type,
  VisitTags,
  recordProp,
} from '../../widgets';
import { ROUTES } from '../routes';
import { CheckInLine } from './CheckInLine';
import { VisitMap } from './VisitMap';
import { averageRatingOf } from './wording';

const lastVisitLine = last =>
  joinSentences(
    fill(visitStrings.lastVisit, {
      day: formatShortDay(last.day),
      rating: formatDecimal(averageRatingOf(last)),
    }),
    last.nextSteps && fill(visitStrings.lastNextSteps, { text: last.nextSteps })
  );

/** Who, where and when, with what the last visit left to do. */
export const VisitSummary = ({ visit, isReadOnly = false }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { physicianId } = visit;
  const { record: physician, isCarried } = useAnyRecord('physician', physicianId);
  const isMissed = useIsMissed()(visit);
  const last = useSelected(selectVisitsTo, physicianId).find(({ state }) => state === 'submitted');
  const [setPinHere, isLocating] = useLocate(pin =>
    dispatch(RecordActions.update('physician', physicianId, pin))
  );

  const tags = <VisitTags visit={visit} isMissed={isMissed} />;
  return (
    <Card isFlush>
      {physician ? (
        <PhysicianRow
          physician={physician}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.PHYSICIAN, { physicianId })}
        >
          {tags}
        </PhysicianRow>
      ) : (
        <ListRow title={visit.physicianName}>{tags}</ListRow>
      )}
      <VisitMap visit={visit} physician={physician} height={visit.state === 'pending' ? 80 : 150} />
      <Column gap={4} isPadded>
        {visit.checkInAt ? (
          <CheckInLine visit={visit} />
        ) : (
          <Type>{fill(visitStrings.plannedFor, { day: formatDay(visit.day) })}</Type>
        )}
        {isMissed && <Type variant="secondary">{visitStrings.missedNotice}</Type>}
        {!isReadOnly && last && <Type variant="secondary">{lastVisitLine(last)}</Type>}
        {visit.attempts.map(({ at, reason }) => (
          <Type key={at} variant="secondary">
            {fill(visitStrings.attempt, {
              time: formatDateTime(at),
              reason: visitStrings.notMetReasons[reason],
            })}
          </Type>
        ))}
        {!isReadOnly && isCarried && !pinOf(physician) && (
          <Notice message={visitStrings.noPin}>
            <Button
              label={visitStrings.setPinHere}
              kind="plain"
              isBusy={isLocating}
              onPress={setPinHere}
            />
          </Notice>
        )}
      </Column>
    </Card>
  );
};

VisitSummary.propTypes = { visit: recordProp.isRequired, isReadOnly: PropTypes.bool };
