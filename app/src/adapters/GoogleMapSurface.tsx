import type { Box, Point } from '@reforco/contract';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type Camera as GoogleCamera,
  type LatLng,
  type MapPressEvent,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type { Adapters, Camera, MapMarker, MapSurfaceProps } from '@/shared/adapters';
import { darkMapStyle } from './dark-map-style';

/** Google draws a marker as a picture of its view, retaken on every frame while it is tracked. */
const TRACKED_MS = 500;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function toGoogleCamera({ centre, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}

function toBox({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Box {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const drawn = setTimeout(() => setTracked(false), TRACKED_MS);
    return () => clearTimeout(drawn);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(marker.point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.onTop ? 1 : 0}
      tracksViewChanges={tracked}
      accessibilityRole={marker.action && 'button'}
      accessibilityLabel={marker.action?.label}
      onPress={() => marker.action?.onPress()}
    >
      {marker.look}
    </Marker>
  );
}

function GoogleMapSurface({
  label,
  camera,
  markers,
  still = false,
  onSettle,
  onPress,
}: MapSurfaceProps): ReactElement {
  const map = useRef<MapView>(null);
  const [opening] = useState(camera);
  useEffect(() => {
    if (camera !== opening) map.current?.animateCamera(toGoogleCamera(camera));
  }, [camera, opening]);

  function press({ nativeEvent }: MapPressEvent): void {
    // Android reports a tap on a marker to the map as well.
    if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      customMapStyle={darkMapStyle}
      initialCamera={toGoogleCamera(opening)}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={press}
      onPoiClick={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => onSettle?.(toBox(region))}
    >
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Null in a build with no Maps key for this platform, where mounting the map would crash. */
export function googleMapSurface(): Adapters['MapSurface'] {
  const key: unknown = Constants.expoConfig?.extra?.googleMapsKeys?.[Platform.OS];
  return typeof key === 'string' && key !== '' ? GoogleMapSurface : null;
}
