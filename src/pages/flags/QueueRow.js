import PropTypes from 'prop-types';

import { useNameOf } from '../../hooks';
import { flagStrings, visitStrings } from '../../localization';
import { formatDateTime, formatMinutes, joinParts } from '../../utilities';
import { ListRow, Tag, UnsyncedMark, recordProp } from '../../widgets';
import { MessageAction } from '../team/MessageAction';

export const isPinMove = entry => 'steps' in entry;

/** A ListRow for a flagged visit or a moved pin. Without `onPress` it heads the entry's card. */
export const QueueRow = ({ entry, index, onPress }) => {
  const userNameOf = useNameOf('user');
  const physicianNameOf = useNameOf('physician');
  const [by, at, tag] = isPinMove(entry)
    ? [entry.by, entry.endedAt, { label: flagStrings.pinMoved, tone: 'warning' }]
    : [entry.repId, entry.checkInAt, { label: visitStrings.flags[entry.flag], tone: 'danger' }];
  const when = formatDateTime(at);
  const length = !isPinMove(entry) && formatMinutes(entry.durationMin);
  return (
    <ListRow
      title={entry.physicianName ?? physicianNameOf(entry.physicianId)}
      subtitle={
        onPress ? joinParts(userNameOf(by), when) : `${userNameOf(by)}\n${joinParts(when, length)}`
      }
      index={index}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      <UnsyncedMark record={entry} />
      <Tag {...tag} />
      {!onPress && <MessageAction userId={by} />}
    </ListRow>
  );
};

QueueRow.propTypes = {
  entry: recordProp.isRequired,
  index: PropTypes.number,
  onPress: PropTypes.func,
};
