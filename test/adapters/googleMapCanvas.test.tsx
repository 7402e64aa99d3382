import { act, render, screen } from '@testing-library/react-native';
import { GoogleMapCanvas } from '@/src/adapters/GoogleMapCanvas';
import { ReducedMotionContext } from '@/src/hooks/useReducedMotion';
import { DARK_MAP_STYLE } from '@/src/theme/mapStyles';
import { DARK_PALETTE } from '@/src/theme/palette';
import { PaletteContext } from '@/src/theme/usePalette';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const camera = { lat: 47, lng: 8, latSpan: 1, lngSpan: 2 };
const pins = [
  { key: 'a', lat: 47, lng: 8, label: 'City Hall, Today', icon: null, anchor: 'bottom' },
];
const movedCamera = { ...camera, lat: 48 };
const movedRegion = { latitude: 48, longitude: 8, latitudeDelta: 1, longitudeDelta: 2 };
const animateToRegion = jest.fn();
const hideCallout = jest.fn();

const createCanvas = ({ isMotionReduced = false, ...props } = {}) => (
  <ReducedMotionContext value={isMotionReduced}>
    <GoogleMapCanvas camera={camera} pins={pins} isInteractive {...props} />
  </ReducedMotionContext>
);
const renderCanvas = (props) =>
  render(createCanvas(props), { createNodeMock: () => ({ animateToRegion, hideCallout }) });
const getMapProps = () => screen.UNSAFE_getByType('MapView').props;
const getMarkerProps = () => screen.UNSAFE_getByType('Marker').props;

it('uses the Google provider', () => {
  renderCanvas();

  expect(getMapProps().provider).toBe('google');
});

it.each([
  [true, undefined],
  [false, true],
])('with isInteractive %s passes liteMode %s', (isInteractive, expectedLiteMode) => {
  renderCanvas({ isInteractive });

  expect(getMapProps().liteMode).toBe(expectedLiteMode);
});

it('uses a custom style for the dark theme', () => {
  render(<PaletteContext value={DARK_PALETTE}>{createCanvas()}</PaletteContext>);

  expect(getMapProps().customMapStyle).toBe(DARK_MAP_STYLE);
});

it('keeps the base map independent of the system theme', () => {
  renderCanvas();

  expect(getMapProps().userInterfaceStyle).toBe('light');
});

it('reports loaded on onMapLoaded and not on onMapReady', () => {
  const onLoaded = jest.fn();
  renderCanvas({ onLoaded });

  act(() => getMapProps().onMapReady());
  expect(onLoaded).not.toHaveBeenCalled();
  getMapProps().onMapLoaded();

  expect(onLoaded).toHaveBeenCalled();
});

it('moves to a new camera once the map is ready', () => {
  renderCanvas();
  screen.rerender(createCanvas({ camera: movedCamera }));

  act(() => getMapProps().onMapReady());

  expect(animateToRegion.mock.calls).toEqual([[movedRegion, 400]]);
});

it('moves without an animation when motion is reduced', () => {
  renderCanvas({ isMotionReduced: true });
  act(() => getMapProps().onMapReady());

  screen.rerender(createCanvas({ isMotionReduced: true, camera: movedCamera }));

  expect(animateToRegion.mock.calls).toEqual([[movedRegion, 0]]);
});

describe('when onMapReady repeats after a reattachment', () => {
  beforeEach(() => {
    renderCanvas();
    act(() => getMapProps().onMapReady());
    screen.rerender(createCanvas({ camera: movedCamera }));
    animateToRegion.mockClear();
  });

  it('repeats a move that the map has not completed', () => {
    act(() => getMapProps().onMapReady());

    expect(animateToRegion.mock.calls).toEqual([[movedRegion, 0]]);
  });

  it('does not repeat a completed move', () => {
    getMapProps().onRegionChangeComplete(movedRegion);

    act(() => getMapProps().onMapReady());

    expect(animateToRegion).not.toHaveBeenCalled();
  });
});

it('does not report a marker press as a background press', () => {
  const onBackgroundPress = jest.fn();
  renderCanvas({ onBackgroundPress });

  getMapProps().onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onBackgroundPress).not.toHaveBeenCalled();
});

it('gives a marker a title for screen readers', () => {
  renderCanvas();

  expect(getMarkerProps().title).toBe('City Hall, Today');
});

it('hides the callout of a pressed marker that has an action', () => {
  renderCanvas({ pins: [{ ...pins[0], onPress: jest.fn() }] });

  getMarkerProps().onPress();

  expect(hideCallout).toHaveBeenCalled();
});

it('keeps the callout of a pressed marker that has no action', () => {
  renderCanvas();

  getMarkerProps().onPress();

  expect(hideCallout).not.toHaveBeenCalled();
});

it('tracks view changes until the marker has been drawn', () => {
  renderCanvas();
  act(() => getMapProps().onMapReady());
  expect(getMarkerProps().tracksViewChanges).toBe(true);

  act(() => jest.advanceTimersByTime(1000));

  expect(getMarkerProps().tracksViewChanges).toBe(false);
});
