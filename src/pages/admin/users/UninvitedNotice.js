import { MINUTE_MS, toIso } from '@dayround/domain';

import { useClock, useSelected } from '../../../hooks';
import { adminStrings, counted } from '../../../localization';
import { selectUninvited } from '../../../selectors';
import { Notice } from '../../../widgets';
import { ResendButton } from './ResendButton';

// An invitation that is still queued after this long was lost with a server that stopped.
const PATIENCE_MS = 10 * MINUTE_MS;

export const UninvitedNotice = () => {
  const cutOff = useClock(now => toIso(now - (now % MINUTE_MS) - PATIENCE_MS));
  const users = useSelected(selectUninvited, cutOff);
  return (
    users.length > 0 && (
      <Notice
        tone="danger"
        message={counted(adminStrings.invitationsFailed, users.length, users[0])}
      >
        <ResendButton users={users} tone="danger" />
      </Notice>
    )
  );
};
