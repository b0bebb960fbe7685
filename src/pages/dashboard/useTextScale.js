import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { LARGEST_SCALES } from '../../globalStyles';

/** How much text is enlarged, for charts and columns that must grow with their words. */
export const useTextScale = () =>
  clamp(useWindowDimensions().fontScale, 1, LARGEST_SCALES.scrolling);
