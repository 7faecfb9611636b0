import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { IconButton } from '@/shared/components/ui';
import { MapGround, useHasMap } from './MapGround';
import type { Size } from './projection';
import { useMapStrings } from './strings';
import { type PinMapOptions, usePinMap } from './usePinMap';

function MeasuredPinMap({ size, ...options }: PinMapOptions & { size: Size }): ReactElement {
  const t = useMapStrings();
  const hasMap = useHasMap();
  const { surface, recentre } = usePinMap(options, size);
  return (
    <>
      <MapGround label={t('callUps')} {...surface} />
      {hasMap && (
        <IconButton
          icon="locate"
          variant="raised"
          label={t('recentre')}
          className="absolute right-4 top-4 border border-grey/[0.15]"
          onPress={recentre}
        />
      )}
    </>
  );
}

/** Clustered pins around a home. It fills its parent, and docks its children at the bottom. */
export function PinMap({
  children,
  ...options
}: PinMapOptions & { children?: ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const { home, radiusKm } = options;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that lies under another may be measured as empty.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View className="flex-1 overflow-hidden" onLayout={measure}>
      {size && (
        <MeasuredPinMap key={[home.lat, home.lng, radiusKm].join()} size={size} {...options} />
      )}
      {children ? (
        <View className="absolute inset-x-4 bottom-4 max-h-[70%]">{children}</View>
      ) : null}
    </View>
  );
}
