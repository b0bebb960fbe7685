import { LIMITS } from '@dayround/domain';
import chunk from 'lodash/chunk';
import PropTypes from 'prop-types';

import { useAttempt, useSession, useToast } from '../../../hooks';
import { adminStrings } from '../../../localization';
import { Button, recordProp, toneProp } from '../../../widgets';

export const ResendButton = ({ users, tone }) => {
  const { api, sync } = useSession().workspace;
  const toast = useToast();

  const [resend, isResending] = useAttempt(async () => {
    // A corrected address has to reach the server first.
    await sync.run();
    for (const some of chunk(users, LIMITS.changesPerPush))
      await api.post('/invitations', { userIds: some.map(({ id }) => id) });
    toast({ message: adminStrings.resending });
    await sync.run();
  });

  return (
    <Button
      label={adminStrings.resend}
      icon="mail"
      kind="plain"
      tone={tone}
      isBusy={isResending}
      onPress={resend}
    />
  );
};

ResendButton.propTypes = {
  users: PropTypes.arrayOf(recordProp).isRequired,
  tone: toneProp.isRequired,
};
