import type { Point } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Field, Icon, Text, Touchable } from '@/shared/components/ui';
import { useHasMap, VenuePreview } from '@/shared/map';
import type { NamedPoint } from './named-point';
import { PinSheet } from './PinSheet';
import { PlaceSearch, type PlaceSearchProps } from './PlaceSearch';
import { usePlaceStrings } from './strings';
import { usePlaceName } from './usePlaceName';

interface PlaceFieldProps extends PlaceSearchProps {
  /** A point with no name shows as the town that it lies in. */
  value: (Point & { name?: string }) | null;
}

function MovablePin({
  point,
  onMove,
}: {
  point: Point;
  onMove: (point: Point) => void;
}): ReactElement {
  const t = usePlaceStrings();
  const [moving, setMoving] = useState(false);
  return (
    <>
      <Touchable aria-label={t('movePin')} onPress={() => setMoving(true)}>
        <VenuePreview point={point} height={128} />
        <View className="absolute right-2 top-2 rounded-full bg-page px-3 py-1.5">
          <Text variant="label">{t('movePin')}</Text>
        </View>
      </Touchable>
      {moving && (
        <PinSheet purpose="venue" from={point} onChoose={onMove} onClose={() => setMoving(false)} />
      )}
    </>
  );
}

/** Renders the search while `value` is null or being changed, and otherwise the selected place. */
export function PlaceField({ value, ...search }: PlaceFieldProps): ReactElement {
  const { purpose, label, hint, error, near, onChange, onType } = search;
  const t = usePlaceStrings();
  const hasMap = useHasMap();
  const [isChanging, setIsChanging] = useState(false);
  const town = usePlaceName(value?.name ? null : value);
  const name = value?.name || town || t('unnamed');

  function selectPlace(place: NamedPoint): void {
    setIsChanging(false);
    onType?.('');
    onChange(place);
  }

  if (!value || isChanging) {
    return (
      <View className="gap-1">
        <PlaceSearch {...search} near={value ?? near} onChange={selectPlace} />
        {value && (
          <Button
            label={t('keep', { name })}
            variant="ghost"
            size="small"
            onPress={() => selectPlace({ ...value, name })}
          />
        )}
      </View>
    );
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="min-h-[52px] flex-row items-center gap-3 rounded-xl border border-outline bg-raised pl-4 pr-1">
        <Icon name="location" size={18} tone="lime" />
        <Text weight="semibold" numberOfLines={3} className="my-2 flex-1">
          {name}
        </Text>
        <Button
          label={t('change')}
          aria-label={t('changeNamed', { label })}
          variant="link"
          size="small"
          onPress={() => setIsChanging(true)}
        />
      </View>
      {purpose === 'venue' && hasMap && (
        <MovablePin point={value} onMove={(point) => onChange({ ...point, name })} />
      )}
    </Field>
  );
}
