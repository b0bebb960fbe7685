import PropTypes from 'prop-types';
import { useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServicesContext } from '../context';
import { layoutStyles } from '../globalStyles';
import { frameAround } from '../utilities';
import { pointProp } from './propTypes';

/**
 * A map that frames its `pins` (`{ id, lat, lng, name, label?, color? }`), or the `focus` points.
 * `lines` are `{ id, points, color }`, and `circle` is `{ lat, lng, radiusM }`. Without a `height`
 * it fills its parent. Later pins are drawn over earlier ones.
 */
export const PinMap = ({
  label,
  pins,
  focus = pins,
  lines = [],
  circle,
  height,
  isInteractive = false,
  onPress,
  onPinPress,
}) => {
  const { MapView } = useContext(ServicesContext);
  const { lat, lng, latSpan, lngSpan } = frameAround(focus, height);
  const frame = useMemo(() => ({ lat, lng, latSpan, lngSpan }), [lat, lng, latSpan, lngSpan]);
  return (
    <View
      role="group"
      aria-label={label}
      style={[localStyles.map, height ? { height } : layoutStyles.fill]}
    >
      <MapView
        frame={frame}
        pins={pins}
        lines={lines}
        circle={circle}
        isInteractive={isInteractive}
        onPress={onPress}
        onPinPress={onPinPress}
      />
    </View>
  );
};

PinMap.propTypes = {
  label: PropTypes.string.isRequired,
  pins: PropTypes.arrayOf(pointProp).isRequired,
  focus: PropTypes.arrayOf(pointProp),
  lines: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string })),
  circle: pointProp,
  height: PropTypes.number,
  isInteractive: PropTypes.bool,
  onPress: PropTypes.func,
  onPinPress: PropTypes.func,
};

const localStyles = StyleSheet.create({ map: { overflow: 'hidden' } });
