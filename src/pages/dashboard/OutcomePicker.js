import { OUTCOMES, isCounted } from '@dayround/domain';
import sumBy from 'lodash/sumBy';
import PropTypes from 'prop-types';

import { dashboardStrings } from '../../localization';
import { formatNumber } from '../../utilities';
import { Chip, Row, SegmentBar } from '../../widgets';

const sideOf = show => (show === 'counted' || isCounted(show) ? 'counted' : 'leftOut');

const outcomesOn = side => OUTCOMES.filter(outcome => sideOf(outcome) === side);

export const countOn = (side, counts) => sumBy(outcomesOn(side), outcome => counts[outcome] ?? 0);

/** Chooses what an explanation lists: what was counted, what was left out, or one reason. */
export const OutcomePicker = ({ figure, counts, show, onChange }) => {
  const side = sideOf(show);
  const names = figure === 'frequency' ? dashboardStrings.frequencySides : dashboardStrings.sides;
  const outcomes = outcomesOn(side).filter(outcome => outcome === show || counts?.[outcome]);
  return (
    <>
      <SegmentBar
        label={dashboardStrings.figures[figure]}
        options={Object.entries(names).map(([id, name]) => ({
          id,
          name: counts ? `${name} ${formatNumber(countOn(id, counts))}` : name,
        }))}
        value={side}
        onChange={onChange}
      />
      {outcomes.length > 1 && (
        <Row gap={6} wraps>
          {outcomes.map(outcome => (
            <Chip
              key={outcome}
              label={`${dashboardStrings.outcomes[outcome]} (${formatNumber(counts[outcome] ?? 0)})`}
              isOn={outcome === show}
              onPress={() => onChange(outcome === show ? side : outcome)}
            />
          ))}
        </Row>
      )}
    </>
  );
};

OutcomePicker.propTypes = {
  figure: PropTypes.string.isRequired,
  counts: PropTypes.objectOf(PropTypes.number),
  show: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
