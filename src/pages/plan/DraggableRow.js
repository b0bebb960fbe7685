import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { COLORS, GAP, HOLD_MS, TOUCH_SIZE } from '../../globalStyles';
import { Icon } from '../../widgets';
import { ShortfallRow, shortfallProp } from './ShortfallRow';

/** A physician to plan. The grip drags at once; the rest of the row after a hold, so that it scrolls. */
export const DraggableRow = ({ shortfall, index, isHeld, gestureFor, onPress }) => (
  <View>
    <GestureDetector
      gesture={gestureFor(shortfall.physician).activateAfterLongPress(HOLD_MS)}
      touchAction="pan-y"
    >
      <View collapsable={false}>
        <ShortfallRow shortfall={shortfall} index={index} onPress={onPress}>
          <Icon name="grip-vertical" />
        </ShortfallRow>
      </View>
    </GestureDetector>
    <GestureDetector gesture={gestureFor(shortfall.physician).minDistance(1)}>
      <View collapsable={false} style={localStyles.grip} />
    </GestureDetector>
    {isHeld && <View style={[StyleSheet.absoluteFill, localStyles.held]} />}
  </View>
);

DraggableRow.propTypes = {
  shortfall: shortfallProp.isRequired,
  index: PropTypes.number.isRequired,
  isHeld: PropTypes.bool.isRequired,
  gestureFor: PropTypes.func.isRequired,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  grip: { position: 'absolute', top: 0, bottom: 0, right: 0, width: TOUCH_SIZE + GAP },
  held: { borderColor: COLORS.accent, borderWidth: 2, pointerEvents: 'none' },
});
