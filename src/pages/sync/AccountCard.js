import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSelected, useSession } from '../../hooks';
import { authStrings, counted } from '../../localization';
import { selectCompany, selectMe, selectRecord, selectUnsynced } from '../../selectors';
import { joinParts } from '../../utilities';
import { Button, Card, Column, ConfirmSheet, Row, Type } from '../../widgets';
import { ROUTES } from '../routes';

export const AccountCard = () => {
  const navigation = useNavigation();
  const { signOut } = useSession();
  const me = useSelected(selectMe);
  const company = useSelected(selectCompany);
  const territory = useSelected(selectRecord, 'territory', me.territoryId);
  const unsyncedCount = useSelected(selectUnsynced).length;
  const [isSigningOut, setIsSigningOut] = useState(false);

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
        <Button label={authStrings.signOut} fills onPress={() => setIsSigningOut(true)} />
      </Row>
      {isSigningOut && (
        <ConfirmSheet
          title={authStrings.signOutTitle}
          message={
            unsyncedCount
              ? counted(authStrings.signOutUnsynced, unsyncedCount)
              : authStrings.signOutMessage
          }
          confirmLabel={authStrings.signOut}
          onConfirm={signOut}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Card>
  );
};
