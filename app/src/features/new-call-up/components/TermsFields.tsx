import { formatShortEuros, limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField, Select, Stepper } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { DraftProps } from '../hooks/useCallUpForm';
import { useNewCallUpStrings } from '../strings';

const usualDurations = [30, 40, 45, 50, 60, 75, 90, 120, 150, 180, 240, 360, 480];

function formatDuration(minutes: number): string {
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

export function TermsFields({ control }: DraftProps): ReactElement {
  const t = useNewCallUpStrings();
  const language = useLanguage();
  const duration = useController({ control, name: 'durationMin' }).field;
  const spots = useController({ control, name: 'spots' }).field;
  const durations = [...new Set([...usualDurations, duration.value])].sort((a, b) => a - b);

  return (
    <>
      <View className="flex-row gap-3">
        <Select
          label={t('duration')}
          icon="hourglass-outline"
          options={durations.map((value) => ({ value, label: formatDuration(value) }))}
          value={duration.value}
          onChange={duration.onChange}
          className="flex-[5]"
        />
        <Stepper
          label={t('spots')}
          value={spots.value}
          onChange={spots.onChange}
          className="min-w-[136px] flex-[4]"
          {...limits.spots}
        />
      </View>
      <AmountField
        control={control}
        name="payCents"
        label={t('pay.label')}
        hint={t('pay.hint', {
          min: formatShortEuros(limits.payCents.min, language),
          max: formatShortEuros(limits.payCents.max, language),
        })}
      />
    </>
  );
}
