import { ensureValid } from '@dayround/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt, useToday } from '../../hooks';
import { fill, planStrings } from '../../localization';
import { formatDay } from '../../utilities';

/**
 * Puts visits on days by hand. What is `held` waits for a tap on a day: `{ physicianId }` to add a
 * visit, with a `visitId` to move that one.
 */
export const usePlacing = ({ cycle, daysOff }) => {
  const dispatch = useDispatch();
  const today = useToday();
  const [held, hold] = useState(null);

  const [place] = useAttempt(({ physicianId, visitId }, day) => {
    const aboutDay = template => fill(template, { day: formatDay(day) });
    ensureValid(day >= today, 'day', aboutDay(planStrings.dayHasPassed));
    ensureValid(!daysOff.includes(day), 'day', aboutDay(planStrings.dayIsOff));
    dispatch(
      visitId ? PlanActions.moveVisit(visitId, day) : PlanActions.addVisit(cycle, physicianId, day)
    );
    hold(null);
  });
  return { held, hold, place };
};
