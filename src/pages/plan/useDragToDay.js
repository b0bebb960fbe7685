import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The `{ row, column }` under the finger, or null outside the grid. */
export const cellUnder = (finger, grid) => {
  'worklet';

  if (!grid) return null;
  const row = Math.floor((finger.y - grid.y) / grid.cellHeight);
  const column = Math.floor((finger.x - grid.x) / grid.cellWidth);
  return row >= 0 && row < grid.rows && column >= 0 && column < grid.columns
    ? { row, column }
    : null;
};

/**
 * Drags physicians onto the calendar's `weeks`, and calls `onDrop(physician, day)`. The finger is
 * followed on the UI thread; React hears only of the lift and the drop.
 */
export const useDragToDay = (weeks, onDrop) => {
  const pageRef = useRef(null);
  const gridRef = useRef(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const pageFrame = useSharedValue(null);
  const grid = useSharedValue(null);
  const [dragged, setDragged] = useState(null);
  const hasLifted = useRef(false);

  // Gestures report positions in the root view, which is also what `measure` gives as page x and y.
  const prepare = () => {
    hasLifted.current = false;
    const [rows, columns] = [weeks.length, weeks[0].length];
    pageRef.current?.measure((left, top, width, height, x, y) => pageFrame.set({ x, y, width }));
    gridRef.current?.measure((left, top, width, height, x, y) =>
      grid.set({ x, y, rows, columns, cellWidth: width / columns, cellHeight: height / rows })
    );
  };

  const gestureFor = physician => {
    const lift = () => {
      hasLifted.current = true;
      setDragged(physician);
    };
    const drop = cell => {
      setDragged(null);
      if (cell) onDrop(physician, weeks[cell.row][cell.column]);
    };
    const follow = ({ absoluteX, absoluteY }) => {
      'worklet';

      finger.set({ x: absoluteX, y: absoluteY });
    };
    return Gesture.Pan()
      .onBegin(() => scheduleOnRN(prepare))
      .onStart(event => {
        follow(event);
        scheduleOnRN(lift);
      })
      .onUpdate(follow)
      .onEnd((event, isReleased) => {
        follow(event);
        scheduleOnRN(drop, isReleased ? cellUnder(finger.get(), grid.get()) : null);
      });
  };

  // Letting go of a mouse after a drag also counts as a press on the row.
  const unlessDragged = onPress => () => {
    if (!hasLifted.current) onPress();
    hasLifted.current = false;
  };

  return { pageRef, gridRef, finger, pageFrame, grid, dragged, gestureFor, unlessDragged };
};
