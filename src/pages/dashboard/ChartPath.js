import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';

/** A chart's shape, without Victory's accessibility props: the words beside a chart speak for it. */
export const ChartPath = ({ d, transform, style }) => (
  <Path d={d} transform={transform} fill={style.fill} stroke={style.stroke} />
);

ChartPath.propTypes = {
  d: PropTypes.string,
  transform: PropTypes.string,
  style: PropTypes.shape({ fill: PropTypes.string, stroke: PropTypes.string }),
};
