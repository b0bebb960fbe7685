import { VISIT_OUTCOMES } from '@dayround/domain';
import difference from 'lodash/difference';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SMALL_GAP } from '../../globalStyles';
import { dashboardStrings } from '../../localization';
import { formatNumber } from '../../utilities';
import { Card, Row, Touchable, Type, useTextScale } from '../../widgets';
import { cardPropTypes } from './propTypes';
import { spoken, toneOfOutcome } from './wording';

const LEAST_WIDTH = 70;

/** The cycle's visits by what became of them, the missed ones among them. */
export const VisitsCard = ({ figures: { visits, hasEnded }, productId, onExplain }) => {
  const minWidth = LEAST_WIDTH * useTextScale();
  return (
    <Card title={dashboardStrings.figures.visits}>
      <Row gap={6} wraps style={localStyles.tiles}>
        {difference(VISIT_OUTCOMES, hasEnded ? ['overdue', 'planned'] : ['missed']).map(outcome => (
          <Touchable
            key={outcome}
            aria-label={spoken(dashboardStrings.outcomes[outcome], formatNumber(visits[outcome]))}
            onPress={() => onExplain({ figure: 'visits', show: outcome })}
            style={[localStyles.tile, { minWidth }]}
          >
            <Type variant="secondary" isCentred>
              {dashboardStrings.outcomes[outcome]}
            </Type>
            <Type variant="title" tone={visits[outcome] ? toneOfOutcome(outcome) : 'neutral'}>
              {formatNumber(visits[outcome])}
            </Type>
          </Touchable>
        ))}
      </Row>
      {!hasEnded && <Type variant="secondary">{dashboardStrings.overdueHint}</Type>}
      {productId && <Type variant="secondary">{dashboardStrings.everyProduct}</Type>}
    </Card>
  );
};

VisitsCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    paddingVertical: SMALL_GAP,
    borderRadius: RADIUS,
    backgroundColor: COLORS.zebra,
  },
});
