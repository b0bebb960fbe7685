import { ensureValid } from '@dayround/domain';
import xor from 'lodash/xor';
import PropTypes from 'prop-types';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt, useToday } from '../../hooks';
import { counted, planStrings } from '../../localization';
import { Button, Chip, Notice, Row } from '../../widgets';
import { planProp } from './planProp';

/** Marks a day off, and then offers to move the visits that are still on it. */
export const DayOffField = ({ plan, day }) => {
  const dispatch = useDispatch();
  const today = useToday();
  const isOff = plan.daysOff.includes(day);
  const waiting = plan.visits.filter(visit => visit.day === day && visit.state === 'new');

  const [toggle] = useAttempt(() =>
    dispatch(PlanActions.save(plan.cycle, { daysOff: xor(plan.daysOff, [day]).sort() }))
  );
  const [clearDay] = useAttempt(() =>
    ensureValid(dispatch(PlanActions.moveToBestDays(waiting, today)), 'day', planStrings.noOtherDay)
  );
  return (
    <>
      <Row>
        <Chip label={planStrings.dayOff} isOn={isOff} onPress={toggle} />
      </Row>
      {isOff && waiting.length > 0 && (
        <Notice tone="warning" message={counted(planStrings.stillOnDayOff, waiting.length)}>
          <Button label={planStrings.moveToBestDays} kind="plain" onPress={clearDay} />
        </Notice>
      )}
    </>
  );
};

DayOffField.propTypes = { plan: planProp.isRequired, day: PropTypes.string.isRequired };
