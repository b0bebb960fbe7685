import { useNavigation } from '@react-navigation/native';

import { useSelected } from '../../hooks';
import { authStrings } from '../../localization';
import { selectCompany, selectMe, selectRecord } from '../../selectors';
import { joinParts } from '../../utilities';
import { Button, ButtonRow, Card, Column, Type } from '../../widgets';
import { SignOutButton } from '../account/SignOutButton';
import { ROUTES } from '../routes';

export const AccountCard = () => {
  const navigation = useNavigation();
  const me = useSelected(selectMe);
  const company = useSelected(selectCompany);
  const territory = useSelected(selectRecord, 'territory', me.territoryId);

  return (
    <Card>
      <Column gap={0}>
        <Type variant="heading">{me.name}</Type>
        <Type variant="secondary">{me.email}</Type>
        <Type variant="secondary">
          {joinParts(authStrings.roles[me.role], territory?.name, company.name)}
        </Type>
      </Column>
      <ButtonRow>
        <Button
          label={authStrings.changePassword}
          fills
          onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
        />
        <SignOutButton fills />
      </ButtonRow>
    </Card>
  );
};
