import { pathLengthM } from '@dayround/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PlanActions } from '../../actions';
import { useAttempt } from '../../hooks';
import { fill, routeStrings } from '../../localization';
import { formatDriving } from '../../utilities';

const describeSaving = savedM =>
  savedM < 1 ? routeStrings.alreadyShortest : formatDriving(savedM, routeStrings.saved);

const describeFailure = ({ code, message }) =>
  code === 'unreachable' ? routeStrings.offline : fill(routeStrings.failed, { reason: message });

/** Optimises a day's `route`. The `outcome` holds the props of a Notice about that day. */
export const useOptimise = (day, route) => {
  const dispatch = useDispatch();
  const [last, setLast] = useState(null);

  const [optimise, isOptimising] = useAttempt(async () => {
    setLast(null);
    try {
      const distanceM = await dispatch(PlanActions.optimiseDay(day, route));
      const savedM = pathLengthM(route.ahead, route.origin) - distanceM;
      setLast({ day, outcome: { tone: 'success', message: describeSaving(savedM) } });
    } catch (error) {
      if (!error.code) throw error;
      setLast({ day, outcome: { tone: 'warning', message: describeFailure(error) } });
    }
  });

  const outcome = last?.day === day ? last.outcome : null;
  return { optimise, isOptimising, outcome, forgetOutcome: () => setLast(null) };
};
