import { StyleSheet, View } from 'react-native';

import { COLORS, TOUCH_SIZE } from '../../globalStyles';
import { dashboardStrings, fill } from '../../localization';
import { formatDecimal, formatNumber, formatShortDay } from '../../utilities';
import { Button, Card, Row, Touchable, Type, useTextScale } from '../../widgets';
import { cardPropTypes } from './propTypes';
import { RatingBars } from './RatingBars';
import { spoken, weekNameOf } from './wording';

const DAY_WIDTH = 56;
const AVERAGE_WIDTH = 32;

const describeWeek = ({ start, counts, rating }) =>
  spoken(
    weekNameOf(start),
    fill(dashboardStrings.average, { rating: formatDecimal(rating.ratio) }),
    ...counts.map((count, index) =>
      fill(dashboardStrings.timesRated, { count: formatNumber(count), rating: index + 1 })
    )
  );

const Legend = () => (
  <View aria-hidden>
    <Row>
      {COLORS.ratings.map((backgroundColor, index) => (
        <Row key={backgroundColor} gap={3}>
          <View style={[localStyles.swatch, { backgroundColor }]} />
          <Type variant="secondary">{index + 1}</Type>
        </Row>
      ))}
    </Row>
  </View>
);

/** How the ratings were spread in each week, with its average. */
export const FeedbackCard = ({ figures: { weeks }, productId, onExplain }) => {
  // The rows lie over the chart, so both go by the size of the text.
  const scale = useTextScale();
  const rowHeight = TOUCH_SIZE * scale;
  const explain = week => onExplain({ figure: 'ratings', productId, week });

  if (!weeks.length) {
    return (
      <Card title={dashboardStrings.feedbackTitle}>
        <Type variant="secondary">{dashboardStrings.noFeedback}</Type>
      </Card>
    );
  }
  return (
    <Card>
      <Row wraps style={localStyles.spread}>
        <Type variant="heading" role="heading">
          {dashboardStrings.feedbackTitle}
        </Type>
        <Legend />
      </Row>
      <View>
        <View
          aria-hidden
          style={[localStyles.chart, { left: DAY_WIDTH * scale, right: AVERAGE_WIDTH * scale }]}
        >
          <RatingBars weeks={weeks} height={weeks.length * rowHeight} />
        </View>
        {weeks.map(week => (
          <Touchable
            key={week.start}
            aria-label={describeWeek(week)}
            onPress={() => explain(week.start)}
            style={[localStyles.spread, { height: rowHeight }]}
          >
            <Type variant="secondary">{formatShortDay(week.start)}</Type>
            <Type variant="strong">{formatDecimal(week.rating.ratio)}</Type>
          </Touchable>
        ))}
        <Button
          label={dashboardStrings.readComments}
          icon="message-square-quote"
          kind="plain"
          onPress={explain}
        />
      </View>
    </Card>
  );
};

FeedbackCard.propTypes = cardPropTypes;

const localStyles = StyleSheet.create({
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chart: { position: 'absolute', top: 0, pointerEvents: 'none' },
  swatch: { width: 10, height: 10 },
});
