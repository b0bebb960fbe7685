import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../src/globalStyles';
import { METRES_PER_DEGREE, wrapLongitude } from '../../src/utilities';
import { IconAction, MapMark, mapViewPropTypes } from '../../src/widgets';
import { failIfStaged } from './stagedFault.js';

const GRID_POINTS = 56;
const UNMOVED = { x: 0, y: 0, zoom: 1 };

/** Stands in for Google Maps: a grid that pans and zooms, with pins and lines and no tiles. */
export const GridMap = ({ frame, pins, lines, circle, isInteractive, onPress, onPinPress }) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [{ x, y, zoom }, setCamera] = useState(UNMOVED);
  const dragged = useRef(0);
  useEffect(() => setCamera(UNMOVED), [frame]);
  useEffect(() => failIfStaged('crashesMap'), []);

  const squeeze = Math.cos((frame.lat * Math.PI) / 180);
  const scale = zoom * Math.min(height / frame.latSpan, width / (frame.lngSpan * squeeze));
  const [originX, originY] = [width / 2 + x, height / 2 + y];
  const project = ({ lat, lng }) => [
    originX + wrapLongitude(lng - frame.lng) * squeeze * scale,
    originY - (lat - frame.lat) * scale,
  ];

  const zoomBy = factor => setCamera({ x: x * factor, y: y * factor, zoom: zoom * factor });
  const drag = ({ buttons, movementX, movementY }) => {
    if (!buttons || !isInteractive) return;
    dragged.current += Math.hypot(movementX, movementY);
    setCamera(camera => ({ ...camera, x: camera.x + movementX, y: camera.y + movementY }));
  };
  const tap = ({ clientX, clientY, currentTarget }) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    const lat = frame.lat - (clientY - top - originY) / scale;
    const lng = wrapLongitude(frame.lng + (clientX - left - originX) / (squeeze * scale));
    if (dragged.current < 5) onPress?.({ lat, lng });
    dragged.current = 0;
  };

  const gridLine = direction =>
    `linear-gradient(${direction}, ${COLORS.line} 1px, transparent 1px)`;
  const grid = {
    background: `${gridLine('0deg')} ${x}px ${y}px / ${GRID_POINTS}px ${GRID_POINTS}px, ${gridLine('90deg')} ${x}px ${y}px / ${GRID_POINTS}px ${GRID_POINTS}px ${COLORS.zebra}`,
    touchAction: isInteractive ? 'none' : 'auto',
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg aria-hidden width="100%" height="100%" style={grid} onPointerMove={drag} onClick={tap}>
        {circle && (
          <circle
            cx={project(circle)[0]}
            cy={project(circle)[1]}
            r={(circle.radiusM / METRES_PER_DEGREE) * scale}
            fill={COLORS.mapZone}
            stroke={COLORS.success}
            strokeDasharray="4 3"
          />
        )}
        {lines.map(({ id, points, color }) => (
          <polyline
            key={id}
            points={points.map(project).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
          />
        ))}
      </svg>
      {pins.map(pin => (
        // On a phone the marks belong to the map, which has its own access for screen readers.
        // eslint-disable-next-line jsx-a11y/click-events-have-key-events, jsx-a11y/no-noninteractive-element-interactions
        <div
          key={pin.id}
          role="img"
          aria-label={pin.name}
          className="pin"
          style={{ left: project(pin)[0], top: project(pin)[1] }}
          onClick={() => onPinPress?.(pin.id)}
        >
          <MapMark label={pin.label} color={pin.color} />
        </div>
      ))}
      {isInteractive && (
        <View style={localStyles.zoom}>
          <IconAction icon="plus" label="Zoom in" onPress={() => zoomBy(2)} />
          <IconAction icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} />
        </View>
      )}
    </View>
  );
};

GridMap.propTypes = mapViewPropTypes;

const localStyles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderRadius: 4,
    backgroundColor: COLORS.card,
  },
});
