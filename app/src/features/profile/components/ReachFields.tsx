import { limits } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, SegmentedSwitch, Stepper } from '@/shared/components/ui';
import { PlaceField } from '@/shared/places';
import type { ProfileControl } from '../hooks/useProfileForm';
import { useProfileStrings } from '../strings';

const usualRadii = [5, 10, 15, 25, 50];

export function HomeField({ control }: { control: ProfileControl }): ReactElement {
  const t = useProfileStrings();
  const { field: lat, fieldState } = useController({ control, name: 'homeLat' });
  const { field: lng } = useController({ control, name: 'homeLng' });
  const { field: search } = useController({ control, name: 'homeSearch' });
  const [name, setName] = useState<string>();
  return (
    <PlaceField
      purpose="home"
      label={t('home.label')}
      hint={t('home.hint')}
      error={fieldState.error?.message}
      value={lat.value === undefined ? null : { lat: lat.value, lng: lng.value, name }}
      onType={search.onChange}
      onChange={(place) => {
        setName(place.name);
        // homeLat is set last, because its change validates both coordinates.
        lng.onChange(place.lng);
        lat.onChange(place.lat);
      }}
    />
  );
}

export function RadiusField({ control }: { control: ProfileControl }): ReactElement {
  const t = useProfileStrings();
  const { value, onChange } = useController({ control, name: 'radiusKm' }).field;
  const { min, max } = limits.radiusKm;
  const format = (km: number): string => t('radius.km', { km });
  const choice = { label: t('radius.label'), value: Number(value), onChange };
  return (
    <Field label={choice.label} hint={t('radius.hint')}>
      <View className="gap-2">
        <Stepper hideLabel min={min} max={max} format={format} {...choice} />
        <SegmentedSwitch
          options={usualRadii.map((km) => ({ value: km, label: format(km) }))}
          {...choice}
        />
      </View>
    </Field>
  );
}
