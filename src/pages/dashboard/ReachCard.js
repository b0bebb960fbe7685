import { StyleSheet, View } from 'react-native';

import { GUTTER, SMALL_GAP } from '../../globalStyles';
import { dashboardStrings } from '../../localization';
import { formatPercent } from '../../utilities';
import { Card, Column, Row, Touchable, Type, useTextScale } from '../../widgets';
import { CoverageRing } from './CoverageRing';
import { MeterRow } from './MeterRow';
import { cardPropTypes } from './propTypes';
import { classNameOf, fillFraction, spoken } from './wording';

const RING_SIZE = 124;

/** Coverage, and frequency attainment by class. */
export const ReachCard = ({ figures: { coverage, classes }, productId, onExplain }) => {
  const size = RING_SIZE * useTextScale();
  const percent = formatPercent(coverage.ratio);
  const working = coverage.whole
    ? fillFraction(dashboardStrings.workings.coverage, coverage)
    : dashboardStrings.noPhysicians;
  return (
    <Card>
      <Row gap={GUTTER} wraps style={localStyles.centred}>
        <Touchable
          aria-label={spoken(dashboardStrings.figures.coverage, percent, working)}
          onPress={() => onExplain({ figure: 'coverage' })}
          style={{ width: size, gap: SMALL_GAP }}
        >
          <View style={[localStyles.centred, localStyles.ring, { height: size }]}>
            <View aria-hidden style={[StyleSheet.absoluteFill, localStyles.chart]}>
              <CoverageRing ratio={coverage.ratio ?? 0} size={size} />
            </View>
            <Type variant="secondary">{dashboardStrings.figures.coverage}</Type>
            <Type variant="figure">{percent}</Type>
          </View>
          <Type variant="secondary" isCentred>
            {working}
          </Type>
        </Touchable>

        <Column gap={6} fills style={localStyles.classes}>
          <Type variant="secondary">{dashboardStrings.figures.frequency}</Type>
          {classes.map(({ class: name, attainment, atFrequency }) => (
            <MeterRow
              key={name}
              name={classNameOf(name)}
              ratio={attainment.ratio}
              detail={
                atFrequency.whole
                  ? fillFraction(dashboardStrings.atFrequency, atFrequency)
                  : dashboardStrings.noPhysicians
              }
              onPress={() => onExplain({ figure: 'frequency', class: name })}
            />
          ))}
        </Column>
      </Row>
      <Type variant="secondary" isCentred>
        {productId ? dashboardStrings.everyProduct : dashboardStrings.hint}
      </Type>
    </Card>
  );
};

ReachCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: { flexDirection: 'column-reverse' },
  chart: { pointerEvents: 'none' },
  classes: { minWidth: 140 },
});
