import { adminStrings, fill } from '../../../localization';
import { Button, Notice, recordProp } from '../../../widgets';
import { useUpdate } from '../useUpdate';
import { ResendButton } from './ResendButton';

export const INVITATION_TONES = { pending: 'warning', sent: 'info', failed: 'danger' };

/** Says why a user cannot sign in, if so, and offers the remedy. */
export const UserStatus = ({ record: user }) => {
  const reactivate = useUpdate('user', user.id, { active: true });
  if (!user.active) {
    const notice =
      user.role === 'rep' ? adminStrings.deactivatedRepNotice : adminStrings.deactivatedNotice;
    return (
      <Notice tone="warning" message={fill(notice, user)}>
        <Button label={adminStrings.reactivate} kind="plain" onPress={reactivate} />
      </Notice>
    );
  }

  const tone = INVITATION_TONES[user.invitation];
  return (
    Boolean(tone) && (
      <Notice tone={tone} message={fill(adminStrings.invitationNotices[user.invitation], user)}>
        <ResendButton users={[user]} tone={tone} />
      </Notice>
    )
  );
};

UserStatus.propTypes = { record: recordProp.isRequired };
