import { useNameOf } from '../../hooks';
import { flagStrings, visitStrings } from '../../localization';
import { formatDateTime, joinParts } from '../../utilities';
import { ListRow, Tag, UnsyncedMark, recordProp } from '../../widgets';

export const isPinMove = entry => 'steps' in entry;

/** A ListRow for a flagged visit or a moved pin. */
export const QueueRow = ({ entry, ...rowProps }) => {
  const userNameOf = useNameOf('user');
  const physicianNameOf = useNameOf('physician');
  const [by, at, tag] = isPinMove(entry)
    ? [entry.by, entry.endedAt, { label: flagStrings.pinMoved, tone: 'warning' }]
    : [entry.repId, entry.checkInAt, { label: visitStrings.flags[entry.flag], tone: 'danger' }];
  return (
    <ListRow
      title={entry.physicianName ?? physicianNameOf(entry.physicianId)}
      subtitle={joinParts(userNameOf(by), formatDateTime(at))}
      {...rowProps}
    >
      <UnsyncedMark record={entry} />
      <Tag {...tag} />
    </ListRow>
  );
};

QueueRow.propTypes = { entry: recordProp.isRequired };
