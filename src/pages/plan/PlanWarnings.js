import { MOST_VISITS_A_DAY } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { useNameOf } from '../../hooks';
import { fill, planStrings } from '../../localization';
import { formatDay } from '../../utilities';
import { Button, Notice, recordProp } from '../../widgets';

const SHOWN_AT_FIRST = 2;

export const PlanWarnings = ({ warnings }) => {
  const nameOf = useNameOf('physician');
  const [showsAll, setShowsAll] = useState(false);
  if (!warnings.length) return null;

  const describe = ({ kind, day, earlierDay = day, count, physicianId }) =>
    fill(planStrings.warnings[kind], {
      day: formatDay(day),
      earlierDay: formatDay(earlierDay),
      name: nameOf(physicianId),
      count,
      most: MOST_VISITS_A_DAY,
    });
  const shown = showsAll ? warnings : warnings.slice(0, SHOWN_AT_FIRST);
  return (
    <Notice tone="warning" message={shown.map(describe).join('\n\n')}>
      {warnings.length > SHOWN_AT_FIRST && (
        <Button
          label={
            showsAll
              ? planStrings.showFewer
              : fill(planStrings.showWarnings, { count: warnings.length })
          }
          kind="plain"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Notice>
  );
};

PlanWarnings.propTypes = { warnings: PropTypes.arrayOf(recordProp).isRequired };
