import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';

import { COLORS } from '../globalStyles';
import { MapMark, mapViewPropTypes } from '../widgets';

const CENTRED = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const regionOf = frame => ({
  ...coordinateOf(frame),
  latitudeDelta: frame.latSpan,
  longitudeDelta: frame.lngSpan,
});

/** Draws a PinMap on Google Maps. */
export const GoogleMap = ({ frame, pins, lines, circle, isInteractive, onPress, onPinPress }) => {
  const map = useRef(null);
  useEffect(() => map.current?.animateToRegion(regionOf(frame)), [frame]);

  const pressAt = ({ nativeEvent: { coordinate, action } }) =>
    action !== 'marker-press' && onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={pressAt}
      onPoiClick={pressAt}
    >
      {circle && (
        <Circle
          center={coordinateOf(circle)}
          radius={circle.radiusM}
          fillColor={COLORS.mapZone}
          strokeColor={COLORS.success}
        />
      )}
      {lines.map(({ id, points, color }) => (
        <Polyline
          key={id}
          coordinates={points.map(coordinateOf)}
          strokeColor={color}
          strokeWidth={3}
          geodesic
        />
      ))}
      {pins.map(pin => (
        // A marker is drawn once into a bitmap, so one that looks different has to be a new one.
        <Marker
          key={`${pin.id} ${pin.label} ${pin.color}`}
          coordinate={coordinateOf(pin)}
          anchor={CENTRED}
          tracksViewChanges={false}
          accessibilityLabel={pin.name}
          onPress={() => onPinPress?.(pin.id)}
        >
          <MapMark label={pin.label} color={pin.color} />
        </Marker>
      ))}
    </MapView>
  );
};

GoogleMap.propTypes = mapViewPropTypes;
