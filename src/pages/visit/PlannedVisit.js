import { pinOf } from '@dayround/domain';

import { VisitActions } from '../../actions';
import { useDirections, useSelected } from '../../hooks';
import { visitStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { Button, PageFrame, Row, recordProp } from '../../widgets';
import { MoveVisitButton } from './MoveVisitButton';
import { useCheckIn } from './useCheckIn';
import { VisitSummary } from './VisitSummary';

export const PlannedVisit = ({ visit }) => {
  const pin = pinOf(useSelected(selectRecord, 'physician', visit.physicianId));
  const openDirections = useDirections();
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkIn);
  return (
    <PageFrame
      actions={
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
      }
    >
      <VisitSummary visit={visit} />
      <Row gap={10}>
        <MoveVisitButton visit={visit} isNotMet fills />
        <MoveVisitButton visit={visit} fills />
      </Row>
    </PageFrame>
  );
};

PlannedVisit.propTypes = { visit: recordProp.isRequired };
