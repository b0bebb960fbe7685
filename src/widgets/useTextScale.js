import clamp from 'lodash/clamp';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextPlaceContext } from '../context';
import { LARGEST_SCALES } from '../globalStyles';

export const useLargestScale = () => LARGEST_SCALES[useContext(TextPlaceContext)];

/** How much text is enlarged here, for what must grow with its words. */
export const useTextScale = () => clamp(useWindowDimensions().fontScale, 1, useLargestScale());

/** Whether text is so large here that what stood side by side needs a line each. */
export const useIsTextLarge = () => useTextScale() > LARGEST_SCALES.fixed;
