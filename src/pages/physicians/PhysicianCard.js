import { pinOf } from '@dayround/domain';

import { GUTTER } from '../../globalStyles';
import { useDirections, useNameOf, useOpenLink } from '../../hooks';
import { physicianStrings, visitStrings } from '../../localization';
import { joinParts } from '../../utilities';
import {
  Button,
  Card,
  Column,
  PhysicianRow,
  PinMap,
  Row,
  Tag,
  Type,
  UnsyncedMark,
  recordProp,
} from '../../widgets';
import { mapPinOf } from './PhysicianMap';

export const PhysicianCard = ({ physician }) => {
  const { area, phone, ownerRepId } = physician;
  const openLink = useOpenLink(physicianStrings.callFailed);
  const openDirections = useDirections();
  const userNameOf = useNameOf('user');
  const call = () => openLink(`tel:${encodeURIComponent(phone.replace(/\s/g, ''))}`);
  const pin = pinOf(physician);

  return (
    <Card isFlush>
      <PhysicianRow physician={physician}>
        <UnsyncedMark record={physician} />
        {physician.archived && <Tag label={physicianStrings.archived} tone="warning" />}
      </PhysicianRow>
      {pin && <PinMap label={physicianStrings.pinOf} pins={[mapPinOf(physician)]} height={110} />}
      <Column gap={0} isPadded>
        <Type variant="secondary">
          {joinParts(area, phone, ownerRepId && userNameOf(ownerRepId), !pin && visitStrings.noPin)}
        </Type>
        <Row gap={GUTTER} wraps>
          {pin && (
            <Button
              label={visitStrings.navigate}
              icon="navigation"
              kind="plain"
              onPress={() => openDirections(pin)}
            />
          )}
          {Boolean(phone) && (
            <Button label={physicianStrings.call} icon="phone" kind="plain" onPress={call} />
          )}
        </Row>
      </Column>
    </Card>
  );
};

PhysicianCard.propTypes = { physician: recordProp.isRequired };
