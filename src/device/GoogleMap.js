import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';

import { COLORS, IS_DARK } from '../globalStyles';
import { MapMark, mapViewPropTypes } from '../widgets';

const CENTRED = { x: 0.5, y: 0.5 };
const DRAWN_MS = 500;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const regionOf = frame => ({
  ...coordinateOf(frame),
  latitudeDelta: frame.latSpan,
  longitudeDelta: frame.lngSpan,
});

/**
 * The map copies a marker's view into a bitmap. Copying too soon leaves it blank and copying for
 * ever drains the battery, so it copies for a moment. A pin that changes its look needs a new key.
 */
const Pin = ({ lat, lng, name, label, color, zIndex, onPress }) => {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={coordinateOf({ lat, lng })}
      anchor={CENTRED}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={name}
      onPress={onPress}
    >
      <MapMark label={label} color={color} />
    </Marker>
  );
};

Pin.propTypes = {
  lat: PropTypes.number.isRequired,
  lng: PropTypes.number.isRequired,
  name: PropTypes.string,
  label: PropTypes.string,
  color: PropTypes.string,
  zIndex: PropTypes.number.isRequired,
  onPress: PropTypes.func.isRequired,
};

/** Draws a PinMap on Google Maps. */
export const GoogleMap = ({ frame, pins, lines, circle, isInteractive, onPress, onPinPress }) => {
  const map = useRef(null);
  const shownFrame = useRef(frame);
  const [isReady, setIsReady] = useState(false);

  // The map ignores a move that comes before it is ready.
  useEffect(() => {
    if (!isReady || frame === shownFrame.current) return;
    shownFrame.current = frame;
    map.current.animateToRegion(regionOf(frame));
  }, [frame, isReady]);

  const pressAt = ({ nativeEvent: { coordinate, action } }) =>
    action !== 'marker-press' && onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      userInterfaceStyle={IS_DARK ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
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
      {pins.map((pin, index) => (
        <Pin
          key={`${pin.id} ${pin.label} ${pin.color}`}
          {...pin}
          zIndex={index}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
};

GoogleMap.propTypes = mapViewPropTypes;
