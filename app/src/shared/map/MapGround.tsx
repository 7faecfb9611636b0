import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type MapSurfaceProps, useAdapters } from '@/shared/adapters';
import { Icon, Text } from '@/shared/components/ui';
import { useMapStrings } from './strings';

export function useHasMap(): boolean {
  return useAdapters().MapSurface !== null;
}

/** The map surface, or a note in its place in a build that has no Maps key. */
export function MapGround(props: MapSurfaceProps): ReactElement {
  const t = useMapStrings();
  const { MapSurface } = useAdapters();
  if (MapSurface) return <MapSurface {...props} />;
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-raised px-6">
      <Icon name="map-outline" size={28} />
      <Text variant="supporting" tone="grey" className="text-center">
        {t('unavailable')}
      </Text>
    </View>
  );
}
