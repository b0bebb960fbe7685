import sortBy from 'lodash/sortBy';

import { useNameOf } from '../../hooks';
import { counted, dashboardStrings, fill } from '../../localization';
import { formatDecimal } from '../../utilities';
import { Card, FirstFew } from '../../widgets';
import { MeterRow } from './MeterRow';
import { cardPropTypes } from './propTypes';

// Anything less would be shown as 0.0 points.
const LEAST_CHANGE = 0.0005;

const remarkOn = (change, cycle) => {
  if (change === null) return {};
  const values = { cycle, points: formatDecimal(Math.abs(change) * 100) };
  if (Math.abs(change) < LEAST_CHANGE) return { remark: fill(dashboardStrings.shareLevel, values) };
  return change > 0
    ? { remark: fill(dashboardStrings.shareUp, values), remarkTone: 'success' }
    : { remark: fill(dashboardStrings.shareDown, values), remarkTone: 'danger' };
};

/** Each product's market share, how many physicians it rests on, and how it has changed. */
export const ShareCard = ({ figures: { products, previousCycleId }, onExplain }) => {
  const previousCycle = useNameOf('cycle')(previousCycleId);
  const renderProduct = ({ productId, name, share, shareChange }) => (
    <MeterRow
      key={productId}
      name={name}
      heading={dashboardStrings.figures.share}
      ratio={share.ratio}
      detail={
        share.physicians
          ? counted(dashboardStrings.physicianCount, share.physicians)
          : dashboardStrings.noEntries
      }
      {...remarkOn(shareChange, previousCycle)}
      onPress={() => onExplain({ figure: 'share', productId })}
    />
  );
  return (
    <Card title={dashboardStrings.figures.share}>
      <FirstFew
        shownAtFirst={6}
        items={sortBy(products, ({ share }) => !share.physicians)}
        renderItem={renderProduct}
      />
    </Card>
  );
};

ShareCard.propTypes = cardPropTypes;
