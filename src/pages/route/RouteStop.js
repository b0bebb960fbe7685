import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { COLORS, HOLD_MS, layoutStyles } from '../../globalStyles';
import { useDirections } from '../../hooks';
import { fill, routeStrings } from '../../localization';
import { formatDriving, joinParts } from '../../utilities';
import {
  Icon,
  IconAction,
  ListRow,
  MapMark,
  Row,
  Touchable,
  VisitTags,
  markOfStop,
  nameOfStop,
  pointProp,
  recordProp,
  useIsTextLarge,
} from '../../widgets';

// What a screen reader offers in place of the drag.
const SHIFTS = { moveUp: -1, moveDown: 1 };
const SHIFT_ACTIONS = Object.keys(SHIFTS).map(name => ({ name, label: routeStrings[name] }));

const describeLeg = point => {
  if (!point) return routeStrings.noPin;
  if (point.legM === null) return null;
  return point.legM < 1 ? routeStrings.samePlace : formatDriving(point.legM);
};

/** One stop, with the leg to its `point`. Until it is visited it drags after a short hold. */
export const RouteStop = ({ stop, point, index, onOpen, onShift }) => {
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const openDirections = useDirections();
  const isTextLarge = useIsTextLarge();
  const { visit, physician } = stop;
  const name = nameOfStop(stop);
  const isMovable = visit.state === 'new';

  return (
    <Row
      gap={0}
      style={[
        localStyles.row,
        index % 2 === 1 && localStyles.striped,
        isDragged && localStyles.dragged,
      ]}
    >
      <Touchable
        style={layoutStyles.fill}
        onPress={onOpen}
        onLongPress={isMovable ? drag : undefined}
        delayLongPress={HOLD_MS}
      >
        <ListRow
          index={index}
          leading={<MapMark {...markOfStop(stop)} />}
          title={name}
          subtitle={joinParts(describeLeg(point), !isTextLarge && physician?.clinic)}
        >
          {!isMovable && <VisitTags visit={visit} />}
        </ListRow>
      </Touchable>
      <View style={!isTextLarge && localStyles.sideBySide}>
        {point && (
          <IconAction
            icon="navigation"
            label={fill(routeStrings.navigateTo, { name })}
            onPress={() => openDirections(point)}
          />
        )}
        {isMovable && (
          <Touchable
            aria-label={fill(routeStrings.reorder, { name })}
            accessibilityActions={SHIFT_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onShift(SHIFTS[nativeEvent.actionName] ?? 0)
            }
            onLongPress={drag}
            delayLongPress={HOLD_MS}
            style={localStyles.grip}
          >
            <Icon name="grip-vertical" />
          </Touchable>
        )}
      </View>
    </Row>
  );
};

RouteStop.propTypes = {
  stop: recordProp.isRequired,
  point: pointProp,
  index: PropTypes.number.isRequired,
  onOpen: PropTypes.func.isRequired,
  onShift: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  row: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  striped: { backgroundColor: COLORS.zebra },
  dragged: { boxShadow: `0 0 0 2px ${COLORS.accent}` },
  grip: { alignItems: 'center' },
  sideBySide: { flexDirection: 'row' },
});
