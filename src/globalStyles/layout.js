import { StyleSheet } from 'react-native';

import { COLORS } from './colors';

export const RADIUS = 4;
export const GUTTER = 16;
export const GAP = 12;
export const SMALL_GAP = 8;
export const TOUCH_SIZE = 44;

/** How long a row is held before it lifts for a drag. */
export const HOLD_MS = 250;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps lines a readable length on a tablet.
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  outlined: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
