import sortBy from 'lodash/sortBy';

import { useNameOf } from '../../hooks';
import { dashboardStrings } from '../../localization';
import { Card, FirstFew } from '../../widgets';
import { MeterRow } from './MeterRow';
import { cardPropTypes } from './propTypes';
import { fillFraction } from './wording';

/** A team's coverage by representative, the lowest first. */
export const RepsCard = ({ figures: { coverageByRep }, onExplain }) => {
  const nameOf = useNameOf('user');
  const reps = Object.entries(coverageByRep).map(([repId, coverage]) => ({
    repId,
    name: nameOf(repId),
    coverage,
  }));
  if (reps.length < 2) return null;

  const renderRep = ({ repId, name, coverage }) => (
    <MeterRow
      key={repId}
      name={name}
      ratio={coverage.ratio}
      tone="accent"
      detail={fillFraction(dashboardStrings.workings.coverage, coverage)}
      onPress={() => onExplain({ figure: 'coverage', repId })}
    />
  );
  return (
    <Card title={dashboardStrings.repsTitle}>
      <FirstFew
        shownAtFirst={6}
        items={sortBy(reps, 'coverage.ratio', 'name')}
        renderItem={renderRep}
      />
    </Card>
  );
};

RepsCard.propTypes = cardPropTypes;
