import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMap } from '../GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const market = { lat: 60, lon: 10 };
const pin = { ...market, id: 'market', kind: 'stop', label: 'Marktplatz' };
const map = () => screen.UNSAFE_getByType('MapView').props;

function show() {
  const native = {
    fitToCoordinates: jest.fn(),
    redraw: jest.fn(),
    getMapBoundaries: async () => ({
      southWest: { latitude: 59, longitude: 9 },
      northEast: { latitude: 61, longitude: 11 },
    }),
  };
  const props = {
    camera: { centre: market, spanMetres: 2224 },
    accessibilityLabel: 'Map',
    pins: [pin],
    onPinPress: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onViewportChange: jest.fn(),
  };
  render(<GoogleMap {...props} />, { createNodeMock: () => native });
  return { native, props };
}

test('moves once it is ready and has a size, and again for each new camera', async () => {
  const { native, props } = show();
  await act(async () => map().onMapReady());
  expect(native.fitToCoordinates).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  screen.rerender(<GoogleMap {...props} pins={[]} />);
  screen.rerender(<GoogleMap {...props} camera={{ fit: [] }} />);
  screen.rerender(<GoogleMap {...props} camera={{ fit: [{ lat: 61, lon: 9 }, market] }} />);

  const [[[southWest]], [corners, { animated }], ...more] = native.fitToCoordinates.mock.calls;
  expect(southWest).toEqual({
    latitude: expect.closeTo(59.99, 4),
    longitude: expect.closeTo(9.98, 4),
  });
  expect(corners).toEqual([
    { latitude: 60, longitude: 9 },
    { latitude: 61, longitude: 10 },
  ]);
  expect([animated, more]).toEqual([true, []]);
});

test('reports the viewport, a long press and a tap on a pin', async () => {
  const { props } = show();
  await act(async () => map().onRegionChangeComplete());
  map().onLongPress({ nativeEvent: { coordinate: { latitude: 60, longitude: 10 } } });
  fireEvent.press(screen.getByLabelText('Marktplatz'));
  map().onPress({ nativeEvent: { action: 'marker-press' } });

  expect(props.onViewportChange).toHaveBeenCalledWith([9, 59, 11, 61]);
  expect(props.onLongPress).toHaveBeenCalledWith(market);
  expect(props.onPinPress).toHaveBeenCalledWith(pin);
  expect(props.onPress).not.toHaveBeenCalled();
});

test('draws a pin when it is laid out, and does not track it', () => {
  const { native } = show();
  const marker = screen.getByLabelText('Marktplatz');
  fireEvent(marker.children[0], 'layout');

  expect(marker.props.tracksViewChanges).toBe(false);
  expect(native.redraw).toHaveBeenCalledTimes(1);
});

test('a still map keeps touches from Google, and reports a tap', () => {
  const { props } = show();
  screen.rerender(<GoogleMap {...props} interactive={false} />);
  const frame = screen.getByLabelText('Map');

  frame.props.onClick({ nativeEvent: {} });

  expect(frame.props.pointerEvents).toBe('box-only');
  expect(props.onPress).toHaveBeenCalledTimes(1);
});
