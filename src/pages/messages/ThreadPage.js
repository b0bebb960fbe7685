import { teamOf } from '@dayround/domain';

import { useHeader, useParams, useSelected } from '../../hooks';
import { counted, fill, messageStrings } from '../../localization';
import {
  selectAll,
  selectRecord,
  selectThreadTitle,
  selectViewer,
  threadIdFor,
} from '../../selectors';
import { Column, GoneState, Notice, PageFrame } from '../../widgets';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useJobOf } from './useJobOf';

export const ThreadPage = () => {
  const { userId, managerId } = useParams();
  const address = { userId, managerId };
  const viewer = useSelected(selectViewer);
  const users = useSelected(selectAll, 'user');
  const person = useSelected(selectRecord, 'user', managerId ?? userId);
  const jobOf = useJobOf();
  const threadId = threadIdFor(viewer.user.id, address);

  const describe = () => {
    if (!managerId) return jobOf(person);
    const members = [person, ...teamOf(users, managerId)].filter(({ active }) => active);
    return counted(messageStrings.members, members.length);
  };
  useHeader(useSelected(selectThreadTitle, address), person && describe());

  if (!person || (managerId && !viewer.teamThreadIds.includes(managerId))) return <GoneState />;
  return (
    <PageFrame
      key={threadId}
      scrolls={false}
      actions={
        managerId || person.active ? (
          <Composer threadId={threadId} address={address} />
        ) : (
          <Column fills>
            <Notice message={fill(messageStrings.deactivated, person)} />
          </Column>
        )
      }
    >
      <MessageList threadId={threadId} namesSenders={Boolean(managerId)} />
    </PageFrame>
  );
};
