import type { Point } from '@reforco/contract';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { MapGround } from './MapGround';
import { spotMarker } from './markers';
import { zooms } from './projection';
import { useMapStrings } from './strings';

export function VenuePreview({
  point,
  height = 160,
}: {
  point: Point;
  height?: number;
}): ReactElement {
  const t = useMapStrings();
  const { lat, lng } = point;
  const camera = useMemo(() => ({ centre: { lat, lng }, zoom: zooms.town }), [lat, lng]);
  return (
    <View className="overflow-hidden rounded-2xl" style={{ height, pointerEvents: 'none' }}>
      <MapGround still label={t('venue')} camera={camera} markers={[spotMarker(camera.centre)]} />
    </View>
  );
}
