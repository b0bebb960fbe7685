import { behindPace } from '@dayround/domain';
import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';

import { GUTTER, layoutStyles } from '../../globalStyles';
import { dashboardStrings, fill } from '../../localization';
import { formatNumber, formatPercent } from '../../utilities';
import { Card, Column, FirstFew, Row, Type } from '../../widgets';
import { MeterRow } from './MeterRow';
import { cardPropTypes } from './propTypes';
import { fillFraction } from './wording';

const TARGETS = [
  { figure: 'visits', field: 'visitTarget', unit: 'visits' },
  { figure: 'orders', field: 'unitTarget', unit: 'units' },
];

const hasTarget = product => TARGETS.some(({ field }) => product[field].whole);

const verdictOn = (target, { pace, hasEnded }) => {
  if (!target.whole) return { remark: dashboardStrings.noTarget };
  if (target.ratio >= 1) return { remark: dashboardStrings.targetMet, tone: 'success' };
  if (!hasEnded && !pace.part) return {};
  const count = hasEnded ? target.whole - target.part : behindPace(target, pace);
  if (!count) return { remark: dashboardStrings.onPace, tone: 'success' };
  const template = hasEnded ? dashboardStrings.short : dashboardStrings.behind;
  return { remark: fill(template, { count: formatNumber(count) }), tone: 'accent' };
};

/** Each product's visits and units against their targets, and against the pace expected by today. */
export const TargetsCard = ({ figures, onExplain }) => {
  const { products, pace, hasEnded } = figures;
  const isUnderWay = !hasEnded && pace.part > 0;

  const renderTarget = ({ productId, name, ...product }, { figure, field, unit }) => {
    const target = product[field];
    const { remark, tone } = verdictOn(target, figures);
    return (
      <MeterRow
        key={figure}
        name={dashboardStrings.columns[unit]}
        heading={fill(dashboardStrings.targetFor, { name })}
        ratio={target.ratio}
        mark={isUnderWay && target.whole ? pace.ratio : undefined}
        tone={tone}
        detail={
          target.whole
            ? fillFraction(dashboardStrings.partOfWhole, target)
            : formatNumber(target.part)
        }
        remark={remark}
        remarkTone={tone}
        style={layoutStyles.fill}
        onPress={() => onExplain({ figure, productId })}
      />
    );
  };

  const renderProduct = product => (
    <Column key={product.productId} gap={2}>
      <Type variant="strong">{product.name}</Type>
      <Row gap={GUTTER} style={localStyles.pair}>
        {TARGETS.map(target => renderTarget(product, target))}
      </Row>
    </Column>
  );

  return (
    <Card title={dashboardStrings.targetsTitle}>
      <FirstFew
        shownAtFirst={6}
        items={sortBy(products, product => !hasTarget(product))}
        renderItem={renderProduct}
      />
      {isUnderWay && products.some(hasTarget) && (
        <Type variant="secondary">
          {fill(dashboardStrings.paceHint, { pace: formatPercent(pace.ratio) })}
        </Type>
      )}
    </Card>
  );
};

TargetsCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({ pair: { alignItems: 'flex-start', marginBottom: 4 } });
