import { useNavigation } from '@react-navigation/native';

import { useSelected } from '../../../hooks';
import { adminStrings, fill } from '../../../localization';
import { selectMe } from '../../../selectors';
import { Button, ButtonRow, Card, ConfirmButton, Type, recordProp } from '../../../widgets';
import { ROUTES } from '../../routes';
import { DeleteButton } from '../DeleteButton';
import { useUpdate } from '../useUpdate';
import { useLastSyncLine } from './useLastSyncLine';

/** What an admin does when someone moves on. */
export const UserActions = ({ record: user, ...deleteProps }) => {
  const navigation = useNavigation();
  const isMe = useSelected(selectMe).id === user.id;
  const lastSync = useLastSyncLine(user);
  const deactivate = useUpdate('user', user.id, { active: false });
  if (isMe) return null;

  return (
    <Card title={adminStrings.movingOn}>
      <Type variant="secondary">{lastSync}</Type>
      <ButtonRow>
        {user.role === 'rep' && (
          <Button
            label={adminStrings.handOver}
            fills
            onPress={() => navigation.navigate(ROUTES.HANDOVER, { repId: user.id })}
          />
        )}
        {user.active && (
          <ConfirmButton
            label={adminStrings.deactivate}
            fills
            title={fill(adminStrings.deactivateTitle, user)}
            message={`${lastSync}\n\n${adminStrings.deactivateMessage}`}
            onConfirm={deactivate}
          />
        )}
      </ButtonRow>
      {(user.active || user.invitation !== 'accepted') && (
        <DeleteButton record={user} preface={lastSync} {...deleteProps} />
      )}
    </Card>
  );
};

UserActions.propTypes = { record: recordProp.isRequired };
