import { routeOfDay } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt, useSelected, useToast } from '../../hooks';
import { counted, fill, generalStrings, navStrings, planStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { formatDay, formatEstimate } from '../../utilities';
import {
  Button,
  Card,
  EmptyState,
  IconAction,
  Row,
  Section,
  Sheet,
  StopRow,
  nameOfStop,
} from '../../widgets';
import { ROUTES } from '../routes';
import { DayOffField } from './DayOffField';
import { planProp } from './planProp';
import { PlanWarnings } from './PlanWarnings';

/** One day of a plan. With `onMove` it can be edited. */
export const DaySheet = ({ plan, day, onMove, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasRoute = useSelected(selectMe).id === plan.repId && !plan.proposedStops.length;
  const stops = plan.stopsByDay[day] ?? [];
  const toast = useToast();

  const [putBack] = useAttempt(visit => dispatch(PlanActions.putBack(visit)));
  const [remove] = useAttempt(visit => {
    dispatch(PlanActions.removeVisits([visit]));
    toast({
      message: planStrings.removed,
      action: { label: generalStrings.undo, onPress: () => putBack(visit) },
    });
  });

  const move = visit => {
    onClose();
    onMove(visit);
  };
  const openRoute = () => {
    onClose();
    navigation.navigate(ROUTES.ROUTE, { day });
  };
  const editButtonsOf = stop => {
    const { visit } = stop;
    const labelled = template => fill(template, { name: nameOfStop(stop) });
    return (
      <Row gap={0}>
        <IconAction
          icon="calendar-days"
          label={labelled(planStrings.moveVisit)}
          onPress={() => move(visit)}
        />
        <IconAction
          icon="trash-2"
          label={labelled(planStrings.removeVisit)}
          onPress={() => remove(visit)}
        />
      </Row>
    );
  };

  return (
    <Sheet
      title={formatDay(day)}
      onClose={onClose}
      actions={
        hasRoute &&
        stops.length > 0 && (
          <Button label={navStrings.route} icon="route" fills onPress={openRoute} />
        )
      }
    >
      {onMove && <DayOffField plan={plan} day={day} />}
      <PlanWarnings
        warnings={plan.warnings.filter(warning => [warning.day, warning.earlierDay].includes(day))}
      />
      {stops.length ? (
        <Section
          title={counted(planStrings.visits, stops.length)}
          detail={formatEstimate(routeOfDay(stops, { start: plan.start }).distanceM)}
        >
          <Card isFlush>
            {stops.map((stop, index) => (
              <StopRow key={stop.id} stop={{ ...stop, number: index + 1 }} index={index}>
                {onMove && stop.visit.state === 'new' && editButtonsOf(stop)}
              </StopRow>
            ))}
          </Card>
        </Section>
      ) : (
        <EmptyState icon="calendar-days" title={planStrings.emptyDay} />
      )}
    </Sheet>
  );
};

DaySheet.propTypes = {
  plan: planProp.isRequired,
  day: PropTypes.string.isRequired,
  onMove: PropTypes.func,
  onClose: PropTypes.func.isRequired,
};
