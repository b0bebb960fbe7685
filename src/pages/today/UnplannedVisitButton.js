import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { VisitActions } from '../../actions';
import { useSelected, useToday } from '../../hooks';
import { todayStrings } from '../../localization';
import { selectPhysicianOptions } from '../../selectors';
import { Button, OptionSheet } from '../../widgets';
import { ROUTES } from '../routes';
import { useCheckIn } from '../visit/useCheckIn';

export const UnplannedVisitButton = () => {
  const navigation = useNavigation();
  const today = useToday();
  const options = useSelected(selectPhysicianOptions);
  const [isPicking, setIsPicking] = useState(false);
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkInWith);

  return (
    <>
      <Button
        label={todayStrings.unplanned}
        icon="plus"
        kind="plain"
        isBusy={isCheckingIn}
        onPress={() =>
          options.length ? setIsPicking(true) : navigation.navigate(ROUTES.PHYSICIANS)
        }
      />
      {isPicking && (
        <OptionSheet
          title={todayStrings.unplannedTitle}
          options={options}
          onPick={physicianId => checkIn(physicianId, today)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
