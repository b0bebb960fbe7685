import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { useNameOf } from '../../hooks';
import { dashboardStrings, fill } from '../../localization';
import { Button, Card } from '../../widgets';
import { MeterRow } from './MeterRow';
import { cardPropTypes } from './propTypes';
import { fillFraction } from './wording';

const SHOWN_AT_FIRST = 6;

/** A team's coverage by representative, the lowest first. */
export const RepsCard = ({ figures: { coverageByRep }, onExplain }) => {
  const nameOf = useNameOf('user');
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const repIds = sortBy(Object.keys(coverageByRep), [id => coverageByRep[id].ratio, nameOf]);
  if (repIds.length < 2) return null;

  return (
    <Card title={dashboardStrings.repsTitle}>
      {repIds.slice(0, shownCount).map(repId => (
        <MeterRow
          key={repId}
          name={nameOf(repId)}
          ratio={coverageByRep[repId].ratio}
          tone="accent"
          detail={fillFraction(dashboardStrings.workings.coverage, coverageByRep[repId])}
          onPress={() => onExplain({ figure: 'coverage', repId })}
        />
      ))}
      {repIds.length > shownCount && (
        <Button
          label={fill(dashboardStrings.showAll, { count: repIds.length })}
          kind="plain"
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </Card>
  );
};

RepsCard.propTypes = cardPropTypes;
