import filter from 'lodash/filter';
import PropTypes from 'prop-types';

import { useSelected, useToday } from '../../hooks';
import { selectBegunCycles, selectRecord, selectWhere } from '../../selectors';
import { ShareList } from '../share/ShareList';

/** The physician's market share in the latest cycle, and the way to enter more. */
export const VisitShares = ({ physicianId }) => {
  const [cycle] = useSelected(selectBegunCycles, useToday());
  const physician = useSelected(selectRecord, 'physician', physicianId);
  const entries = useSelected(selectWhere, 'marketShareEntry', 'physicianId', physicianId);
  return (
    Boolean(cycle && physician) && (
      <ShareList
        physicianId={physicianId}
        entries={filter(entries, { cycleId: cycle.id })}
        canAdd
      />
    )
  );
};

VisitShares.propTypes = { physicianId: PropTypes.string.isRequired };
