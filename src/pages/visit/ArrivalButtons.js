import { pinOf } from '@dayround/domain';

import { VisitActions } from '../../actions';
import { useDirections, useSelected } from '../../hooks';
import { visitStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { Button, recordProp } from '../../widgets';
import { useCheckIn } from './useCheckIn';

/** Navigate and Check in for a New visit, to share a Row. */
export const ArrivalButtons = ({ visit }) => {
  const pin = pinOf(useSelected(selectRecord, 'physician', visit.physicianId));
  const openDirections = useDirections();
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkIn);
  return (
    <>
      {pin && (
        <Button
          label={visitStrings.navigate}
          icon="navigation"
          fills
          onPress={() => openDirections(pin)}
        />
      )}
      <Button
        label={visitStrings.checkIn}
        icon="map-pin"
        kind="filled"
        fills
        isBusy={isCheckingIn}
        onPress={() => checkIn(visit)}
      />
    </>
  );
};

ArrivalButtons.propTypes = { visit: recordProp.isRequired };
