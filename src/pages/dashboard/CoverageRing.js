import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg from 'react-native-svg';
import { Slice, VictoryPie } from 'victory-native';

import { COLORS } from '../../globalStyles';
import { ChartPath } from './ChartPath';

const THICKNESS = 12;

const Ring = ({ ratio, size }) => (
  <Svg width={size} height={size}>
    <VictoryPie
      standalone={false}
      width={size}
      height={size}
      padding={0}
      innerRadius={size / 2 - THICKNESS}
      data={[{ y: ratio }, { y: 1 - ratio }]}
      dataComponent={<Slice pathComponent={<ChartPath />} />}
      labels={() => null}
      colorScale={[COLORS.accent, COLORS.infoTint]}
    />
  </Svg>
);

Ring.propTypes = { ratio: PropTypes.number.isRequired, size: PropTypes.number.isRequired };

export const CoverageRing = memo(Ring);
