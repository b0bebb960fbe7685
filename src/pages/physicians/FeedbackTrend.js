import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS } from '../../globalStyles';
import { fill, physicianStrings } from '../../localization';
import { formatDecimal, formatShortDay } from '../../utilities';
import { Card, Row, Type, recordProp } from '../../widgets';
import { averageRatingOf } from '../visit/wording';

const VISITS_SHOWN = 6;
const BEST_RATING = 5;
const POINTS_PER_RATING = 12;

/** The average rating of the latest submitted `visits`, which come newest first. */
export const FeedbackTrend = ({ visits }) => (
  <Card title={physicianStrings.feedbackTrend}>
    <Row gap={0} style={localStyles.bars}>
      {visits
        .slice(0, VISITS_SHOWN)
        .reverse()
        .map(visit => {
          const average = averageRatingOf(visit);
          const point = { day: formatShortDay(visit.day), rating: formatDecimal(average) };
          return (
            <View
              key={visit.id}
              accessible
              role="img"
              aria-label={fill(physicianStrings.trendPoint, point)}
              style={localStyles.column}
            >
              <View style={{ height: (BEST_RATING - average) * POINTS_PER_RATING }} />
              <Type variant="tag" isFixed>
                {point.rating}
              </Type>
              <View style={[localStyles.bar, { height: average * POINTS_PER_RATING }]} />
              <Type variant="secondary" isFixed isCentred>
                {point.day}
              </Type>
            </View>
          );
        })}
    </Row>
  </Card>
);

FeedbackTrend.propTypes = { visits: PropTypes.arrayOf(recordProp).isRequired };

const localStyles = StyleSheet.create({
  bars: { alignItems: 'flex-start' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: 28, borderRadius: RADIUS, backgroundColor: COLORS.info },
});
