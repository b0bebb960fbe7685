import PropTypes from 'prop-types';

import { planStrings } from '../../localization';
import { joinSentences } from '../../utilities';
import { Notice, recordProp } from '../../widgets';

const concerns = (warning, { day, physicianId }) =>
  warning.kind === 'crowded'
    ? warning.day === day
    : warning.physicianId === physicianId && [warning.day, warning.earlierDay].includes(day);

/** A `summary` of the `visits` from Plan for me, which owns up to any `warnings` that they raise. */
export const PlannedNotice = ({ summary, visits, warnings, children }) => {
  const warns = warnings.some(warning => visits.some(visit => concerns(warning, visit)));
  return (
    <Notice
      tone={warns ? 'info' : 'success'}
      message={joinSentences(summary, warns && planStrings.noOtherWay)}
    >
      {children}
    </Notice>
  );
};

PlannedNotice.propTypes = {
  summary: PropTypes.string.isRequired,
  visits: PropTypes.arrayOf(recordProp).isRequired,
  warnings: PropTypes.arrayOf(recordProp).isRequired,
  children: PropTypes.node,
};
