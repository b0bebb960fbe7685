import { FIGURES } from '@dayround/domain';
import PropTypes from 'prop-types';

import { GAP } from '../../globalStyles';
import { counted, dashboardStrings } from '../../localization';
import { formatDecimal, formatNumber, formatPercent, joinParts } from '../../utilities';
import { Card, Row, Type } from '../../widgets';
import { fractionProp } from './propTypes';
import { fillFraction } from './wording';

const workingOf = (figure, total, countedRows) => {
  const { workings } = dashboardStrings;
  const ofTarget = total.whole > 0 && fillFraction(workings.target, total);
  switch (figure) {
    case 'visits':
      return [formatNumber(total.part), ofTarget || counted(workings.visits, total.part)];
    case 'orders':
      return [formatNumber(total.part), joinParts(counted(workings.orders, countedRows), ofTarget)];
    case 'ratings':
      return [formatDecimal(total.ratio), counted(workings.ratings, total.whole)];
    default:
      return [formatPercent(total.ratio), fillFraction(workings[figure], total)];
  }
};

/** A figure, the numbers that it comes from, and its definition. */
export const WorkingCard = ({ figure, total, countedRows }) => {
  const [value, working] = workingOf(figure, total, countedRows);
  return (
    <Card>
      <Row gap={GAP}>
        <Type variant="figure">{value}</Type>
        <Type fills>{working}</Type>
      </Row>
      <Type variant="secondary">{dashboardStrings.definitions[figure]}</Type>
    </Card>
  );
};

WorkingCard.propTypes = {
  figure: PropTypes.oneOf(FIGURES).isRequired,
  total: fractionProp.isRequired,
  countedRows: PropTypes.number.isRequired,
};
