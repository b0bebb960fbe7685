import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';

import { useIsWatching, useServices } from '../hooks';
import { ROUTES } from '../pages';

const ROUTE_OF_SUBJECT = {
  thread: ROUTES.THREAD,
  orderRequest: ROUTES.ORDER,
  cyclePlan: ROUTES.CYCLE_PLAN,
  visit: ROUTES.VISIT,
  sync: ROUTES.SYNC,
};

/** Asks to show alerts once the user is looking, and opens what a tapped one is about. */
export const useAlerts = () => {
  const navigation = useNavigation();
  const { alerts } = useServices();
  const isWatching = useIsWatching();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isWatching || hasAsked.current) return;
    hasAsked.current = true;
    alerts.askPermission();
  }, [alerts, isWatching]);

  useEffect(
    () =>
      alerts.subscribe(({ type, params }) => {
        const name = ROUTE_OF_SUBJECT[type];
        const top = navigation.getState().routes.at(-1);
        // Pushed, so that a half-filled form underneath is still there afterwards.
        if (name && !(top.name === name && isEqual(top.params, params)))
          navigation.push(name, params);
      }),
    [alerts, navigation]
  );
};
