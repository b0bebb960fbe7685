import PropTypes from 'prop-types';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { layoutStyles } from '../../globalStyles';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** An image that a pinch or a double tap enlarges, for the small print on a price list. */
export const ZoomableImage = ({ uri, label }) => {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const move = (factor, dx, dy) => {
    'worklet';

    const { scale: before, x, y } = view.get();
    const scale = clamp(before * factor, 1, MOST_ZOOM);
    const within = (offset, side) =>
      clamp(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    view.set({ scale, x: within(x + dx, width), y: within(y + dy, height) });
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => move(view.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM, 0, 0))
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={localStyles.window}>
        <Animated.View style={[layoutStyles.fill, zoomed]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={layoutStyles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

ZoomableImage.propTypes = { uri: PropTypes.string.isRequired, label: PropTypes.string.isRequired };

const localStyles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
