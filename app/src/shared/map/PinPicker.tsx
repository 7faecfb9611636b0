import type { Point } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Camera } from '@/shared/adapters';
import { MapGround } from './MapGround';
import { spotMarker } from './markers';
import { zooms } from './projection';
import { useMapStrings } from './strings';

const mainland: Camera = { centre: { lat: 39.55, lng: -8.1 }, zoom: zooms.country };

interface PinPickerProps {
  /** Where the map opens. With none, it shows the mainland. */
  start: Point | null;
  pin: Point | null;
  onDrop: (point: Point) => void;
  height: number;
}

export function PinPicker({ start, pin, onDrop, height }: PinPickerProps): ReactElement {
  const t = useMapStrings();
  const [camera] = useState(start ? { centre: start, zoom: zooms.town } : mainland);
  return (
    <View className="overflow-hidden rounded-2xl border border-raised" style={{ height }}>
      <MapGround
        label={t('picker')}
        camera={camera}
        markers={pin ? [spotMarker(pin)] : []}
        onPress={onDrop}
      />
    </View>
  );
}
