import { routeOfDay } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { useHeader, usePullToSync, useSelected, useToday } from '../../hooks';
import { fill, navStrings, todayStrings } from '../../localization';
import { selectMe, selectStartOn, selectStopsOn } from '../../selectors';
import { formatDay, formatEstimate, joinParts } from '../../utilities';
import { Card, Notice, PageFrame, Section, StopRow, StopsMap } from '../../widgets';
import { ROUTES } from '../routes';
import { Outcomes } from '../team/Outcomes';
import { NextVisit } from './NextVisit';
import { NoVisits } from './NoVisits';
import { OverdueVisits } from './OverdueVisits';
import { PlanDecisions } from './PlanDecisions';
import { Shortcuts } from './Shortcuts';
import { UnplannedVisitButton } from './UnplannedVisitButton';

export const TodayPage = () => {
  const navigation = useNavigation();
  const today = useToday();
  const stops = useSelected(selectStopsOn, useSelected(selectMe).id, today);
  const { distanceM } = routeOfDay(stops, { start: useSelected(selectStartOn, today) });

  const inState = state => stops.filter(({ visit }) => visit.state === state);
  const [next] = [...inState('pending'), ...inState('new')];
  const progress = fill(todayStrings.progress, {
    done: inState('submitted').length,
    total: stops.length,
  });
  useHeader(navStrings.today, joinParts(formatDay(today), stops.length && progress));

  const openVisit = visitId => navigation.navigate(ROUTES.VISIT, { visitId });
  return (
    <PageFrame refreshControl={usePullToSync()}>
      {stops.length > 0 && (
        <Card isFlush>
          <StopsMap
            label={todayStrings.routeMap}
            stops={stops}
            nextId={next?.id}
            height={150}
            onPinPress={openVisit}
          />
          {next ? (
            <NextVisit stop={next} />
          ) : (
            <Notice tone="success" message={todayStrings.allDone} />
          )}
        </Card>
      )}
      <Shortcuts />
      <PlanDecisions />
      <Section
        title={todayStrings.visits}
        detail={formatEstimate(distanceM)}
        action={<UnplannedVisitButton />}
      >
        <Card isFlush>
          {stops.map((stop, index) => (
            <StopRow
              key={stop.id}
              stop={stop}
              nextId={next?.id}
              index={index}
              onPress={() => openVisit(stop.id)}
            />
          ))}
          {!stops.length && <NoVisits />}
        </Card>
      </Section>
      <OverdueVisits />
      <Outcomes />
    </PageFrame>
  );
};
