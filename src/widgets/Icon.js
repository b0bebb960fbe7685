import { Lucide } from '@react-native-vector-icons/lucide/static';
import PropTypes from 'prop-types';

import { COLORS } from '../globalStyles';

/** A Lucide icon. It is decoration: words or a label must say the same. */
export const Icon = ({ name, size = 20, color = COLORS.secondary }) => (
  <Lucide aria-hidden name={name} size={size} color={color} />
);

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
};
