import { routeOfDay } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { GAP, GUTTER, layoutStyles } from '../../globalStyles';
import { useAttempt, useHeader, useLocate, useParams, useSelected, useToday } from '../../hooks';
import { counted, navStrings, planStrings, routeStrings } from '../../localization';
import { selectMe, selectStartOn, selectStopsOn } from '../../selectors';
import { Button, Chip, EmptyState, Notice, PageFrame } from '../../widgets';
import { ROUTES } from '../routes';
import { DayPicker } from './DayPicker';
import { RouteOverview } from './RouteOverview';
import { RouteStop } from './RouteStop';
import { useOptimise } from './useOptimise';
import { useReorderGestures } from './useReorderGestures';

export const RoutePage = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const day = useParams().day ?? today;
  const stops = useSelected(selectStopsOn, useSelected(selectMe).id, day);
  const start = useSelected(selectStartOn, day);
  const [here, setHere] = useState(null);
  const route = routeOfDay(stops, { start, here });
  const { optimise, isOptimising, outcome, forgetOutcome } = useOptimise(day, route);
  useHeader(navStrings.route, counted(planStrings.visits, stops.length));

  // A position is out of date once another stop has been visited.
  useEffect(() => setHere(null), [day, route.ahead.length]);
  const startFrom = point => {
    forgetOutcome();
    setHere(point);
  };
  const [locate, isLocating] = useLocate(startFrom);
  const [reorder] = useAttempt(({ from, to }) => {
    forgetOutcome();
    const ids = stops.map(({ id }) => id);
    if (ids[to]) dispatch(PlanActions.reorderDay(day, reorderItems(ids, from, to)));
  });
  const gestures = useReorderGestures();

  const isUnderWay = route.ahead.length < route.points.length;
  return (
    <PageFrame
      scrolls={!stops.length}
      refreshControl={gestures.refreshControl}
      toolbar={
        <>
          <DayPicker day={day} onChange={picked => navigation.setParams({ day: picked })} />
          {outcome && <Notice {...outcome} />}
        </>
      }
      actions={
        route.ahead.length > 0 && (
          <>
            <Chip
              label={routeStrings.fromHere}
              isOn={Boolean(here) || isLocating}
              onPress={here ? () => startFrom(null) : locate}
            />

            <Button
              label={routeStrings.optimise}
              icon="route"
              kind="filled"
              fills
              isBusy={isOptimising || isLocating}
              onPress={optimise}
            />
          </>
        )
      }
    >
      {stops.length ? (
        <ReorderableList
          key={day}
          data={stops}
          keyExtractor={({ id }) => id}
          onReorder={reorder}
          {...gestures}
          shouldUpdateActiveItem
          contentContainerStyle={[layoutStyles.column, localStyles.list]}
          ListHeaderComponent={
            <RouteOverview
              stops={stops}
              start={here && !isUnderWay ? null : start}
              here={here}
              distanceM={route.distanceM}
            />
          }
          renderItem={({ item, index }) => (
            <RouteStop
              stop={item}
              point={route.points.find(({ id }) => id === item.id)}
              index={index}
              onOpen={() => navigation.navigate(ROUTES.VISIT, { visitId: item.id })}
              onShift={offset => reorder({ from: index, to: index + offset })}
            />
          )}
        />
      ) : (
        <EmptyState icon="route" title={routeStrings.noStops} message={routeStrings.noStopsHint} />
      )}
    </PageFrame>
  );
};

const localStyles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
