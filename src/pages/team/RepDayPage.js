import { addDays } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';
import { useState } from 'react';

import { layoutStyles } from '../../globalStyles';
import {
  useHeader,
  useIsMissed,
  useNameOf,
  useParams,
  usePullToSync,
  useSelected,
  useToday,
} from '../../hooks';
import { navStrings, teamStrings } from '../../localization';
import { selectFirstCarriedDay, selectStopsOn, selectCycleOn } from '../../selectors';
import { formatDay, joinParts } from '../../utilities';
import {
  Button,
  Card,
  EmptyState,
  IconAction,
  PageFrame,
  Row,
  StopRow,
  StopsMap,
  Type,
} from '../../widgets';
import { ROUTES } from '../routes';
import { progressOf } from './progress';
import { useLastSyncs } from './useLastSyncs';

/** One representative's visits, a day at a time, as their manager sees them. */
export const RepDayPage = () => {
  const { navigate } = useNavigation();
  const { repId } = useParams();
  const [day, setDay] = useState(useToday());
  const firstDay = useSelected(selectFirstCarriedDay);
  const cycle = useSelected(selectCycleOn, day);
  const stops = useSelected(selectStopsOn, repId, day);
  const isMissed = useIsMissed();
  useHeader(useNameOf('user')(repId), useLastSyncs()(repId)?.text);

  const openVisit = visitId => navigate(ROUTES.VISIT, { visitId });
  return (
    <PageFrame
      refreshControl={usePullToSync()}
      toolbar={
        <Row gap={0} style={layoutStyles.outlined}>
          <IconAction
            icon="chevron-left"
            label={teamStrings.previousDay}
            disabled={day <= firstDay}
            onPress={() => setDay(addDays(day, -1))}
          />
          <Type variant="strong" isCentred fills>
            {joinParts(formatDay(day), progressOf(map(stops, 'visit'))?.text)}
          </Type>
          <IconAction
            icon="chevron-right"
            label={teamStrings.nextDay}
            onPress={() => setDay(addDays(day, 1))}
          />
        </Row>
      }
      actions={
        <>
          <Button
            label={navStrings.cyclePlan}
            icon="calendar-days"
            fills
            onPress={() => navigate(ROUTES.CYCLE_PLAN, { repId, cycleId: cycle?.id })}
          />
          <Button
            label={teamStrings.message}
            icon="message-square"
            kind="filled"
            fills
            onPress={() => navigate(ROUTES.THREAD, { userId: repId })}
          />
        </>
      }
    >
      <Card isFlush>
        <StopsMap label={teamStrings.dayMap} stops={stops} height={170} onPinPress={openVisit} />
        {stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            index={index}
            isMissed={isMissed(stop.visit)}
            onPress={() => openVisit(stop.id)}
          />
        ))}
        {!stops.length && (
          <EmptyState icon="sun" title={teamStrings.emptyDay} message={teamStrings.emptyDayHint} />
        )}
      </Card>
    </PageFrame>
  );
};
