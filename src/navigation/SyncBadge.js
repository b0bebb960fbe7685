import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { StyleSheet } from 'react-native';

import { TONES } from '../globalStyles';
import { useSelected } from '../hooks';
import { fill, syncStrings } from '../localization';
import { ROUTES } from '../pages';
import {
  selectIsOffline,
  selectRefusals,
  selectSyncFailure,
  selectSyncedAt,
  selectUnsynced,
} from '../selectors';
import { formatNumber, formatTime, joinParts } from '../utilities';
import { Icon, Touchable, Type } from '../widgets';

const describe = ({ failure, isOffline, unsynced, refused, syncedAt }) => {
  const waiting =
    unsynced > 0 && fill(syncStrings.unsyncedCount, { count: formatNumber(unsynced) });
  const look = (tone, icon, words) => ({ tone, icon, lines: compact([words, waiting]) });

  if (failure?.code === 'updateNeeded')
    return look('danger', 'cloud-alert', syncStrings.updateNeeded);
  if (refused)
    return look(
      'danger',
      'cloud-alert',
      fill(syncStrings.refusedCount, { count: formatNumber(refused) })
    );
  if (isOffline) return look('warning', 'cloud-off', syncStrings.offline);
  if (failure) return look('warning', 'cloud-alert', syncStrings.failed);
  if (waiting) return look('warning', 'cloud-upload');
  return look('success', 'cloud-check', fill(syncStrings.synced, { time: formatTime(syncedAt) }));
};

/** The state of sync, in every header. */
export const SyncBadge = () => {
  const navigation = useNavigation();
  const { tone, icon, lines } = describe({
    failure: useSelected(selectSyncFailure),
    isOffline: useSelected(selectIsOffline),
    unsynced: useSelected(selectUnsynced).length,
    refused: useSelected(selectRefusals).length,
    syncedAt: useSelected(selectSyncedAt),
  });
  return (
    <Touchable
      aria-label={fill(syncStrings.status, { status: joinParts(...lines) })}
      onPress={() => navigation.navigate(ROUTES.SYNC)}
      style={localStyles.badge}
    >
      <Type
        variant="secondary"
        tone={tone === 'success' ? undefined : tone}
        style={localStyles.text}
      >
        {lines.join('\n')}
      </Type>
      <Icon name={icon} color={TONES[tone].color} />
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '42%' },
  text: { textAlign: 'right' },
});
