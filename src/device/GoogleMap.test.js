import { act, render, screen } from '@testing-library/react-native';
import { NativeModules, UIManager } from 'react-native';

NativeModules.RNMapsAirModule = {};
UIManager.hasViewManagerConfig.mockReturnValue(true);

const { default: MapView, Marker } = require('react-native-maps');
const { GoogleMap } = require('./GoogleMap');

const FRAME = { lat: 30, lng: 31, latSpan: 0.1, lngSpan: 0.2 };
const PIN = { id: 'a', lat: 30.01, lng: 31.02, name: 'Dr Amal Nassar', label: '1' };

const mapWith = props => (
  <GoogleMap frame={FRAME} pins={[PIN]} lines={[]} isInteractive {...props} />
);

const nativeMap = () => screen.root.props;
const marker = () => screen.UNSAFE_getByType(Marker).props;
const becomeReady = () => act(() => nativeMap().onMapReady({ nativeEvent: {} }));
const pass = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pin is redrawn only for a moment after it appears or changes', () => {
  render(mapWith());
  pass(5000);
  becomeReady();
  expect(marker()).toMatchObject({
    coordinate: { latitude: 30.01, longitude: 31.02 },
    tracksViewChanges: true,
    zIndex: 0,
  });
  pass(500);
  expect(marker().tracksViewChanges).toBe(false);

  screen.rerender(mapWith({ pins: [{ ...PIN, label: '2' }] }));
  expect(marker().tracksViewChanges).toBe(true);
});

test('a frame that changes while the map loads is shown once it is ready', () => {
  const animate = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
  render(mapWith());
  screen.rerender(mapWith({ frame: { ...FRAME, lat: 40 } }));
  expect(animate).not.toHaveBeenCalled();
  becomeReady();
  expect(animate.mock.calls).toEqual([
    [{ latitude: 40, longitude: 31, latitudeDelta: 0.1, longitudeDelta: 0.2 }],
  ]);
});

test('a tap on the map or a place gives a point, and a tap on a pin gives only the pin', () => {
  const [onPress, onPinPress] = [jest.fn(), jest.fn()];
  render(mapWith({ onPress, onPinPress }));
  becomeReady();
  const at = (latitude, more) => ({
    nativeEvent: { coordinate: { latitude, longitude: 31 }, ...more },
  });

  nativeMap().onPress(at(1, { action: 'press' }));
  nativeMap().onPoiClick(at(2, { placeId: 'p', name: 'Nile Hospital' }));
  // A pin's event also bubbles up to the map.
  [marker(), nativeMap()].forEach(view => view.onPress(at(3, { action: 'marker-press' })));

  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 31 }], [{ lat: 2, lng: 31 }]]);
  expect(onPinPress.mock.calls).toEqual([['a']]);
});
