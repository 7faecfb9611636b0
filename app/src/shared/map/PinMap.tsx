import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { IconButton } from '@/shared/components/ui';
import { MapGround, useHasMap } from './MapGround';
import type { Size } from './projection';
import { useMapStrings } from './strings';
import { type PinMapOptions, usePinMap } from './usePinMap';

interface PinMapProps extends PinMapOptions {
  children?: ReactNode;
}

function MeasuredPinMap({
  size,
  children,
  ...options
}: PinMapProps & { size: Size }): ReactElement {
  const t = useMapStrings();
  const hasMap = useHasMap();
  const { surface, recentre, revealSelectedPin } = usePinMap(options, size);

  function handleDockLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) revealSelectedPin(layout.y);
  }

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
      <View
        // The key makes `onLayout` fire for each selection, even if the height is unchanged.
        key={options.selectedIds.join()}
        className="absolute inset-x-4 bottom-4 max-h-[70%]"
        onLayout={handleDockLayout}
      >
        <ScrollView
          alwaysBounceVertical={false}
          className="rounded-2xl"
          contentContainerClassName="gap-2"
        >
          {children}
        </ScrollView>
      </View>
    </>
  );
}

/** Clustered pins around a home. It fills its parent, and docks its children at the bottom. */
export function PinMap(props: PinMapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const { home, radiusKm } = props;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is lower in the navigation stack may report a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      {size && (
        <MeasuredPinMap key={[home.lat, home.lng, radiusKm].join()} size={size} {...props} />
      )}
    </View>
  );
}
