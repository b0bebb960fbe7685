import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COLORS, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { Row, Tag, Type, recordProp } from '../../widgets';
import { cellUnder } from './useDragToDay';

const GHOST_WIDTH = 190;
const ABOVE_THUMB = 72;

const sharedValueProp = PropTypes.shape({ get: PropTypes.func });
const dragProp = PropTypes.shape({
  finger: sharedValueProp,
  pageFrame: sharedValueProp,
  grid: sharedValueProp,
  dragged: recordProp,
});

/** The dragged physician's name, which floats over the page. */
export const DragGhost = ({ drag: { finger, pageFrame, dragged } }) => {
  const position = useAnimatedStyle(() => {
    const page = pageFrame.get();
    if (!page) return { opacity: 0 };
    const { x, y } = finger.get();
    const translateX = Math.max(
      0,
      Math.min(x - page.x - GHOST_WIDTH / 2, page.width - GHOST_WIDTH)
    );
    return { opacity: 1, transform: [{ translateX }, { translateY: y - page.y - ABOVE_THUMB }] };
  });
  return (
    <Animated.View style={[localStyles.floating, position]}>
      <Row style={[layoutStyles.outlined, localStyles.ghost]}>
        <Tag label={dragged.class} />
        <Type variant="strong" lines={1}>
          {dragged.name}
        </Type>
      </Row>
    </Animated.View>
  );
};

DragGhost.propTypes = { drag: dragProp.isRequired };

/** An outline round the day that a drop would land on. */
export const DropOutline = ({ drag: { finger, grid } }) => {
  const position = useAnimatedStyle(() => {
    const cell = cellUnder(finger.get(), grid.get());
    if (!cell) return { opacity: 0 };
    const { cellWidth: width, cellHeight: height } = grid.get();
    const transform = [{ translateX: cell.column * width }, { translateY: cell.row * height }];
    return { opacity: 1, width, height, transform };
  });
  return <Animated.View style={[localStyles.floating, localStyles.outline, position]} />;
};

DropOutline.propTypes = { drag: dragProp.isRequired };

const localStyles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  ghost: { width: GHOST_WIDTH, padding: SMALL_GAP, boxShadow: '0 4px 12px #0000003d' },
  outline: { borderColor: COLORS.accent, borderWidth: 2 },
});
