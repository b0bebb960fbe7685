import PropTypes from 'prop-types';

import { useNameOf } from '../../hooks';
import { fill, planStrings } from '../../localization';
import { Notice, recordProp } from '../../widgets';

const TONE_OF_DECISION = { approved: 'success', returned: 'warning' };

/** Who approved or returned a plan, with their note. Nothing while it is undecided. */
export const DecisionNotice = ({ record, children }) => {
  const name = useNameOf('user')(record.history.at(-1)?.by);
  const cycle = useNameOf('cycle')(record.cycleId);
  const tone = TONE_OF_DECISION[record.status];
  if (!tone) return null;
  const message = fill(planStrings.decisions[record.status], {
    name,
    cycle,
    note: record.managerNote,
  });
  return (
    <Notice tone={tone} message={message}>
      {children}
    </Notice>
  );
};

DecisionNotice.propTypes = { record: recordProp.isRequired, children: PropTypes.node };
