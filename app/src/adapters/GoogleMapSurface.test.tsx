import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { AdaptersContext } from '@/shared/adapters';
import { PinMap, PinPicker, VenuePreview } from '@/shared/map';
import { fonts } from '@/shared/theme';
import { darkMapStyle } from './dark-map-style';
import { googleMapSurface } from './GoogleMapSurface';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const home = { lat: 38.74, lng: -9.14 };
const coordinate = { latitude: home.lat, longitude: home.lng };
const pinAt = (id, north = 0) => ({ id, ...home, lat: home.lat + north, text: '€15', label: id });

const map = () => screen.UNSAFE_getByType(MapView);
const markers = () => screen.UNSAFE_queryAllByType(Marker);
const labels = () => markers().map(({ props }) => props.accessibilityLabel);

function show(element, googleMapsKeys = { [Platform.OS]: 'key' }) {
  Constants.expoConfig.extra = { googleMapsKeys };
  render(<AdaptersContext value={{ MapSurface: googleMapSurface() }}>{element}</AdaptersContext>);
}

function showPins(pins) {
  const listeners = { onSelect: jest.fn(), onViewChange: jest.fn() };
  show(<PinMap pins={pins} home={home} radiusKm={15} selectedIds={[]} {...listeners} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  return listeners;
}

beforeAll(() => loadAsync(fonts));
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('with no key for this platform, the map is not mounted and the screen says so', () => {
  show(<VenuePreview point={home} />, { ios: 'key', android: 'key', [Platform.OS]: undefined });
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText(/map is not available/)).toBeOnTheScreen();
});

test('a venue is a still Google map in the dark style, whose marker is not redrawn for ever', () => {
  show(<VenuePreview point={home} />);
  expect(map().props).toMatchObject({
    provider: 'google',
    customMapStyle: darkMapStyle,
    scrollEnabled: false,
    initialCamera: { center: coordinate },
  });
  expect(markers()[0].props).toMatchObject({ coordinate, tracksViewChanges: true });
  act(() => jest.advanceTimersByTime(1000));
  expect(markers()[0].props.tracksViewChanges).toBe(false);
});

test('a pin drops on the bare map and on a named pitch, but not through a marker', () => {
  const onDrop = jest.fn();
  show(<PinPicker start={null} pin={null} height={300} onDrop={onDrop} />);
  map().props.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  map().props.onPress({ nativeEvent: { coordinate } });
  map().props.onPoiClick({ nativeEvent: { coordinate } });
  expect(onDrop.mock.calls).toEqual([[home], [home]]);
});

test('a cluster zooms in until it parts, and three on one pitch are chosen together', () => {
  const { onSelect, onViewChange } = showPins([
    pinAt('a'),
    pinAt('b'),
    pinAt('c'),
    pinAt('next door', 0.005),
  ]);
  expect(labels()).toEqual(['4 call-ups']);
  act(() => markers()[0].props.onPress());

  const [{ center, zoom }] = map().instance.animateCamera.mock.lastCall;
  const span = (360 * 390) / (256 * 2 ** zoom);
  act(() =>
    map().props.onRegionChangeComplete({ ...center, latitudeDelta: span, longitudeDelta: span }),
  );
  expect(onViewChange.mock.lastCall[0].west).toBeCloseTo(home.lng - span / 2, 6);
  expect(labels()).toEqual(['3 call-ups', 'next door']);

  act(() => markers()[0].props.onPress());
  expect(onSelect).toHaveBeenLastCalledWith(['a', 'b', 'c']);
});

test('2,000 pins are all counted, in a few dozen markers', () => {
  showPins(
    Array.from({ length: 2000 }, (_, place) => ({
      ...pinAt(`pin ${place}`, ((place % 50) - 25) / 200),
      lng: home.lng + (Math.floor(place / 50) - 20) / 125,
    })),
  );
  expect(labels().length).toBeLessThan(50);
  expect(labels().reduce((sum, label) => sum + (parseInt(label) || 1), 0)).toBe(2000);
});
