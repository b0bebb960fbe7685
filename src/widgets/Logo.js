import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS } from '../globalStyles';

/** A day's round of three stops, in the shape of a D. */
export const Logo = () => (
  <Svg aria-hidden width={64} height={64}>
    <Rect width={64} height={64} rx={14} fill={COLORS.accent} />
    <Path d="M21 18h10a14 14 0 0 1 0 28H21Z" fill="none" stroke={COLORS.onFill} strokeWidth={4} />
    <Circle cx={21} cy={18} r={5.5} fill={COLORS.onFill} />
    <Circle cx={45} cy={32} r={5.5} fill={COLORS.onFill} />
    <Circle cx={21} cy={46} r={5.5} fill={COLORS.onFill} />
  </Svg>
);
