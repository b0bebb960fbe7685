import PropTypes from 'prop-types';

import { formatMinutes, formatTime, joinParts } from '../utilities';
import { ListRow } from './ListRow';
import { MapMark } from './MapMark';
import { recordProp } from './propTypes';
import { markOfStop, nameOfStop } from './StopsMap';
import { VisitTags } from './VisitTags';

/**
 * A ListRow for one of a day's stops: where it is until the check-in, and then when it was.
 * Children take the place of its tags.
 */
export const StopRow = ({ stop, nextId, isMissed = false, children, ...rowProps }) => {
  const { visit, physician } = stop;
  const duration = visit.state === 'submitted' && formatMinutes(visit.durationMin);
  return (
    <ListRow
      leading={<MapMark {...markOfStop(stop, nextId)} />}
      title={nameOfStop(stop)}
      subtitle={
        visit.checkInAt ? joinParts(formatTime(visit.checkInAt), duration) : physician?.clinic
      }
      {...rowProps}
    >
      {children || <VisitTags visit={visit} isMissed={isMissed} />}
    </ListRow>
  );
};

StopRow.propTypes = {
  stop: recordProp.isRequired,
  nextId: PropTypes.string,
  isMissed: PropTypes.bool,
  children: PropTypes.node,
};
