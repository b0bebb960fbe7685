import { useNavigation } from '@react-navigation/native';

import { todayStrings } from '../../localization';
import { joinParts } from '../../utilities';
import { Button, ButtonRow, Column, Row, Tag, Type, nameOfStop, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { ArrivalButtons } from '../visit/ArrivalButtons';

export const NextVisit = ({ stop: { visit, physician } }) => {
  const navigation = useNavigation();
  const isStarted = visit.state === 'pending';

  return (
    <Column gap={10} isPadded>
      <Row>
        <Column gap={0} fills>
          <Type variant="secondary">
            {joinParts(isStarted ? todayStrings.inProgress : todayStrings.next, physician?.area)}
          </Type>
          <Type variant="heading">{nameOfStop({ visit, physician })}</Type>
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
        <ButtonRow>
          <ArrivalButtons visit={visit} />
        </ButtonRow>
      )}
    </Column>
  );
};

NextVisit.propTypes = { stop: recordProp.isRequired };
