import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAttempt } from '../../hooks';
import { ROUTES } from '../routes';

/** Returns `[checkIn, isCheckingIn]` for one of VisitActions' check-ins, and then opens the report. */
export const useCheckIn = actionCreator => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useAttempt(async (...args) =>
    navigation.navigate(ROUTES.VISIT, { visitId: await dispatch(actionCreator(...args)) })
  );
};
