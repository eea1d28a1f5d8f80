import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, useColorScheme } from 'react-native';
import { themes } from '../../../theme/tokens';
import { ThemeProvider } from '../../../theme/useTheme';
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
  render(<GoogleMap {...props} />, { wrapper: ThemeProvider, createNodeMock: () => native });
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

test("a walk's dots keep their size on the screen at any zoom and density", async () => {
  const { native, props } = show();
  const walk = { id: 'walk', points: [market, market], color: '#000000', dotted: true };
  screen.rerender(<GoogleMap {...props} lines={[walk]} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 556 } } });

  async function dotsWith(degreesInView: number) {
    native.getMapBoundaries = async () => ({
      southWest: { latitude: 60, longitude: 10 },
      northEast: { latitude: 60 + degreesInView, longitude: 11 },
    });
    await act(async () => map().onRegionChangeComplete());
    return screen.UNSAFE_getByType('Polyline').props.lineDashPattern.map(Math.round);
  }

  Platform.OS = 'ios';
  expect(await dotsWith(0.01)).toEqual([10, 8]);
  expect(await dotsWith(0.1)).toEqual([100, 80]);
  Platform.OS = 'android';
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  expect(await dotsWith(0.1)).toEqual([15, 12]);
});

test('turns dark with the phone, and draws its pins anew', () => {
  const { props } = show();
  const lightPin = screen.getByLabelText('Marktplatz');
  jest.mocked(useColorScheme).mockReturnValueOnce('dark');
  screen.rerender(<GoogleMap {...props} />);

  expect(map().customMapStyle[0].stylers).toEqual([{ color: themes.dark.mapColors.land }]);
  expect(screen.getByLabelText('Marktplatz') === lightPin).toBe(false);
});
