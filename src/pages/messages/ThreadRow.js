import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../globalStyles';
import { useDayLabel, useSelected } from '../../hooks';
import { fill, messageStrings } from '../../localization';
import { selectMessageDraft, selectMessagePreview, selectThreadTitle } from '../../selectors';
import { formatNumber, formatTime } from '../../utilities';
import { Column, Icon, ListRow, Type, UnsyncedMark, recordProp } from '../../widgets';
import { addressProp } from './propTypes';

const initialsOf = name =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([letter]) => letter.toUpperCase())
    .join('');

export const ThreadRow = ({ id, address, last, unread, index, onOpen }) => {
  const title = useSelected(selectThreadTitle, address);
  const text = useSelected(selectMessageDraft, id);
  const preview = useSelected(state =>
    last ? selectMessagePreview(state, last) : messageStrings.nothingRecent
  );
  const dayOf = useDayLabel();
  const count = formatNumber(unread.length);

  const portrait = (
    <View aria-hidden style={[localStyles.disc, localStyles.portrait]}>
      {address.managerId ? (
        <Icon name="users" color={COLORS.info} />
      ) : (
        <Type variant="strong" tone="info" isFixed>
          {initialsOf(title)}
        </Type>
      )}
    </View>
  );
  return (
    <ListRow
      index={index}
      leading={portrait}
      title={title}
      subtitle={text ? fill(messageStrings.draft, { text }) : preview}
      onPress={() => onOpen(address)}
    >
      {last && (
        <Column gap={4} style={localStyles.end}>
          <Type variant="secondary" tone={unread.length ? 'accent' : undefined} isFixed>
            {dayOf(last.sentAt) === messageStrings.today
              ? formatTime(last.sentAt)
              : dayOf(last.sentAt)}
          </Type>
          {unread.length ? (
            <View
              role="img"
              aria-label={fill(messageStrings.unreadCount, { count })}
              style={[localStyles.disc, localStyles.count]}
            >
              <Type variant="tag" isFixed style={localStyles.onCount}>
                {count}
              </Type>
            </View>
          ) : (
            <UnsyncedMark record={last} />
          )}
        </Column>
      )}
    </ListRow>
  );
};

ThreadRow.propTypes = {
  id: PropTypes.string.isRequired,
  address: addressProp.isRequired,
  last: recordProp,
  unread: PropTypes.arrayOf(recordProp).isRequired,
  index: PropTypes.number.isRequired,
  onOpen: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 99 },
  portrait: { minWidth: 40, minHeight: 40, backgroundColor: COLORS.infoTint },
  count: { minWidth: 20, minHeight: 20, paddingHorizontal: 6, backgroundColor: COLORS.accent },
  onCount: { color: COLORS.onFill },
  end: { alignItems: 'flex-end', alignSelf: 'flex-start', paddingTop: 2 },
});
