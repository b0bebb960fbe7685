import { cloneElement, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { HOLD_MS } from '../../globalStyles';
import { usePullToSync } from '../../hooks';

// The pan cancels the press under it, so it has to start a little after the lift.
const PAN_AFTER_MS = HOLD_MS + 80;

/** The props that let a ReorderableList tell a drag from a scroll, a pull to sync or a swipe back. */
export const useReorderGestures = () => {
  const control = usePullToSync();
  const [isDragging, setIsDragging] = useState(false);
  const gestures = useMemo(
    () => ({
      panGesture: Gesture.Pan().activateAfterLongPress(PAN_AFTER_MS),
      onDragStart: () => {
        'worklet';

        scheduleOnRN(setIsDragging, true);
      },
      onDragEnd: () => {
        'worklet';

        scheduleOnRN(setIsDragging, false);
      },
    }),
    []
  );
  // Android would take a downward drag for a pull, and hides a spinner that is disabled.
  const enabled = !isDragging || control.props.refreshing;
  return { ...gestures, refreshControl: cloneElement(control, { enabled }) };
};
