import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { usePullToSync, useSelected } from '../../hooks';
import { messageStrings } from '../../localization';
import { selectColleagues, selectThreads } from '../../selectors';
import { Button, EmptyState, OptionSheet, PageFrame, RowList } from '../../widgets';
import { ROUTES } from '../routes';
import { ThreadRow } from './ThreadRow';
import { useJobOf } from './useJobOf';

export const MessagesPage = () => {
  const navigation = useNavigation();
  const threads = useSelected(selectThreads);
  const colleagues = useSelected(selectColleagues);
  const jobOf = useJobOf();
  const [isChoosing, setIsChoosing] = useState(false);

  const options = useMemo(
    () => colleagues.map(user => ({ id: user.id, name: user.name, detail: jobOf(user) })),
    [colleagues, jobOf]
  );
  const open = address => navigation.navigate(ROUTES.THREAD, address);

  return (
    <PageFrame
      scrolls={false}
      actions={
        <Button
          label={messageStrings.newMessage}
          icon="message-square-plus"
          kind="filled"
          fills
          disabled={!colleagues.length}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      <RowList
        items={threads}
        renderRow={(thread, index) => <ThreadRow {...thread} index={index} onOpen={open} />}
        empty={
          <EmptyState
            icon="message-square"
            title={messageStrings.empty}
            message={colleagues.length ? messageStrings.emptyHint : messageStrings.noColleaguesHint}
          />
        }
        refreshControl={usePullToSync()}
      />
      {isChoosing && (
        <OptionSheet
          title={messageStrings.newMessage}
          options={options}
          onPick={userId => open({ userId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </PageFrame>
  );
};
