import { useNavigation } from '@react-navigation/native';

import { useSelected, useSession } from '../../hooks';
import { authStrings, counted } from '../../localization';
import { selectCompany, selectMe, selectRecord, selectUnsynced } from '../../selectors';
import { joinParts } from '../../utilities';
import { Button, Card, Column, ConfirmButton, Row, Type } from '../../widgets';
import { ROUTES } from '../routes';

export const AccountCard = () => {
  const navigation = useNavigation();
  const { signOut } = useSession();
  const me = useSelected(selectMe);
  const company = useSelected(selectCompany);
  const territory = useSelected(selectRecord, 'territory', me.territoryId);
  const unsyncedCount = useSelected(selectUnsynced).length;

  return (
    <Card>
      <Column gap={0}>
        <Type variant="heading">{me.name}</Type>
        <Type variant="secondary">{me.email}</Type>
        <Type variant="secondary">
          {joinParts(authStrings.roles[me.role], territory?.name, company.name)}
        </Type>
      </Column>
      <Row>
        <Button
          label={authStrings.changePassword}
          fills
          onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
        />
        <ConfirmButton
          label={authStrings.signOut}
          fills
          title={authStrings.signOutTitle}
          message={
            unsyncedCount
              ? `${authStrings.signOutMessage} ${counted(authStrings.signOutUnsynced, unsyncedCount)}`
              : authStrings.signOutMessage
          }
          onConfirm={signOut}
        />
      </Row>
    </Card>
  );
};
