import { useAttempt, useHeader, usePullToSync, useSelected, useSession } from '../../hooks';
import { authStrings, fill, syncStrings } from '../../localization';
import {
  selectIsOffline,
  selectRefusals,
  selectSyncFailure,
  selectSyncedAt,
  selectUnsynced,
} from '../../selectors';
import { formatDateTime } from '../../utilities';
import { Button, FirstFew, Notice, PageFrame, Section, ShortList, Type } from '../../widgets';
import { AccountCard } from './AccountCard';
import { RefusalCard } from './RefusalCard';
import { WaitingRow } from './WaitingRow';

const noticeFor = ({ failure, isOffline, isSettled }) => {
  if (failure?.code === 'updateNeeded')
    return { tone: 'danger', message: syncStrings.updateMessage };
  if (isOffline) return { tone: 'warning', message: syncStrings.offlineMessage };
  if (failure) return { tone: 'warning', message: failure.message };
  return isSettled && { tone: 'success', message: syncStrings.allSynced };
};

const renderRefusal = refusal => <RefusalCard key={refusal.id} refusal={refusal} />;

const renderWaiting = (change, index) => (
  <WaitingRow key={change.id} change={change} index={index} />
);

export const SyncPage = () => {
  const waiting = useSelected(selectUnsynced);
  const refusals = useSelected(selectRefusals);
  const syncedAt = useSelected(selectSyncedAt);
  const notice = noticeFor({
    failure: useSelected(selectSyncFailure),
    isOffline: useSelected(selectIsOffline),
    isSettled: !waiting.length && !refusals.length,
  });
  const [syncNow, isSyncing] = useAttempt(useSession().workspace.sync.run);
  useHeader(syncStrings.title);

  return (
    <PageFrame
      refreshControl={usePullToSync()}
      actions={
        <Button
          label={syncStrings.syncNow}
          icon="refresh-cw"
          kind="filled"
          fills
          isBusy={isSyncing}
          onPress={syncNow}
        />
      }
    >
      {notice && <Notice {...notice} />}
      <Type variant="secondary">
        {fill(syncStrings.lastSynced, { time: formatDateTime(syncedAt) })}
      </Type>
      {refusals.length > 0 && (
        <Section title={syncStrings.refused}>
          <FirstFew items={refusals} renderItem={renderRefusal} />
        </Section>
      )}
      <ShortList title={syncStrings.waiting} items={waiting} renderRow={renderWaiting} />
      <Section title={authStrings.account}>
        <AccountCard />
      </Section>
    </PageFrame>
  );
};
