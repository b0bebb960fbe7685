import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg from 'react-native-svg';
import { Bar, VictoryBar, VictoryStack } from 'victory-native';

import { COLORS } from '../../globalStyles';
import { ChartPath } from './ChartPath';
import { fractionProp } from './propTypes';

// The drawing is stretched to its place, so nothing has to be measured first.
const WIDTH = 240;
const BAR_THICKNESS = 22;

/** One bar for each week, top to bottom, split by the share of each rating. */
const Bars = ({ weeks, height }) => (
  <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`} preserveAspectRatio="none">
    <VictoryStack
      standalone={false}
      horizontal
      width={WIDTH}
      height={height}
      padding={0}
      domain={{ x: [0.5, weeks.length + 0.5], y: [0, 1] }}
    >
      {COLORS.ratings.map((fill, index) => (
        <VictoryBar
          key={fill}
          dataComponent={<Bar pathComponent={<ChartPath />} />}
          barWidth={BAR_THICKNESS}
          style={{ data: { fill, stroke: COLORS.card, strokeWidth: 1 } }}
          // Victory stacks only data in rising order of x, and draws it from the bottom up.
          data={[...weeks].reverse().map(({ counts, rating }, row) => ({
            x: row + 1,
            y: counts[index] / rating.whole,
          }))}
        />
      ))}
    </VictoryStack>
  </Svg>
);

Bars.propTypes = {
  weeks: PropTypes.arrayOf(
    PropTypes.shape({ counts: PropTypes.arrayOf(PropTypes.number), rating: fractionProp })
  ).isRequired,
  height: PropTypes.number.isRequired,
};

export const RatingBars = memo(Bars);
