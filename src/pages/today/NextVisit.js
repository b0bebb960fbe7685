import { pinOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { VisitActions } from '../../actions';
import { useDirections } from '../../hooks';
import { todayStrings, visitStrings } from '../../localization';
import { joinParts } from '../../utilities';
import { Button, Column, Row, Tag, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { useCheckIn } from '../visit/useCheckIn';

export const NextVisit = ({ stop: { visit, physician } }) => {
  const navigation = useNavigation();
  const openDirections = useDirections();
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkIn);
  const isStarted = visit.state === 'pending';
  const pin = pinOf(physician);

  return (
    <Column gap={10} isPadded>
      <Row>
        <Column gap={0} fills>
          <Type variant="secondary">
            {joinParts(isStarted ? todayStrings.inProgress : todayStrings.next, physician?.area)}
          </Type>
          <Type variant="heading">{physician?.name ?? visit.physicianName}</Type>
          <Type variant="secondary">{joinParts(physician?.specialty, physician?.clinic)}</Type>
        </Column>
        {physician && <Tag label={physician.class} />}
      </Row>
      {isStarted ? (
        <Button
          label={todayStrings.continueReport}
          kind="filled"
          onPress={() => navigation.navigate(ROUTES.VISIT, { visitId: visit.id })}
        />
      ) : (
        <Row gap={10}>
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
        </Row>
      )}
    </Column>
  );
};

NextVisit.propTypes = { stop: recordProp.isRequired };
