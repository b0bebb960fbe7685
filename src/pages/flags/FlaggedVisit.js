import PropTypes from 'prop-types';

import { useNameOf } from '../../hooks';
import { visitStrings } from '../../localization';
import { formatDateTime, joinParts } from '../../utilities';
import { Tag, UnsyncedMark, recordProp } from '../../widgets';
import { FlagEvidence } from './FlagEvidence';
import { FoldingRow } from './FoldingRow';
import { describeLength } from './wording';

/** A flagged visit in the queue. Other props go to FoldingRow. */
export const FlaggedVisit = ({ visit, isPaused, onDecided, ...rowProps }) => {
  const userNameOf = useNameOf('user');
  return (
    <FoldingRow
      title={visit.physicianName}
      subtitle={joinParts(
        userNameOf(visit.repId),
        formatDateTime(visit.checkInAt),
        describeLength(visit)
      )}
      tags={
        <>
          <UnsyncedMark record={visit} />
          <Tag label={visitStrings.flags[visit.flag]} tone="danger" />
        </>
      }
      {...rowProps}
    >
      <FlagEvidence visit={visit} isPaused={isPaused} onDecided={onDecided} />
    </FoldingRow>
  );
};

FlaggedVisit.propTypes = {
  visit: recordProp.isRequired,
  isPaused: PropTypes.bool.isRequired,
  onDecided: PropTypes.func.isRequired,
};
