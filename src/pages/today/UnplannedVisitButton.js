import { useState } from 'react';

import { VisitActions } from '../../actions';
import { useSelected, useToday } from '../../hooks';
import { todayStrings } from '../../localization';
import { selectPhysicianOptions } from '../../selectors';
import { Button, OptionSheet } from '../../widgets';
import { useCheckIn } from '../visit/useCheckIn';

export const UnplannedVisitButton = () => {
  const today = useToday();
  const options = useSelected(selectPhysicianOptions);
  const [isPicking, setIsPicking] = useState(false);
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkInWith);
  if (!options.length) return null;

  return (
    <>
      <Button
        label={todayStrings.unplanned}
        icon="plus"
        kind="plain"
        isBusy={isCheckingIn}
        onPress={() => setIsPicking(true)}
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
