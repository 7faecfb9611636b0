import { instantsAt } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '@/shared/adapters';
import { ChoiceTiles, Field, FieldAnchor, FieldValue } from '@/shared/components/ui';
import { useLiveTimeFormat } from '@/shared/time';
import type { DraftProps } from '../hooks/useCallUpForm';
import { daysOnOffer, zoneOf } from '../start';
import { useNewCallUpStrings } from '../strings';

const occurrences = ['first', 'second'] as const;

export function StartFields({ control }: DraftProps): ReactElement {
  const t = useNewCallUpStrings();
  const format = useLiveTimeFormat();
  const { DatePicker } = useAdapters();
  const timeZone = zoneOf(useWatch({ control, name: 'venue' }));
  const {
    field: { ref, value, onChange },
    formState: { errors },
  } = useController({ control, name: 'startsAt' });
  const { date, time, occurrence } = value;
  const error = (errors.startsAt?.date ?? errors.startsAt?.time ?? errors.startsAt)?.message;
  const [noon] = instantsAt({ date, time: '12:00', timeZone });
  const zone = format.zoneLabel(noon ?? format.now, timeZone);

  return (
    <FieldAnchor ref={ref} className="gap-3">
      <Field
        label={t('start.label')}
        hint={zone ? t('start.zone', { zone }) : undefined}
        error={error}
      >
        <View className="flex-row flex-wrap gap-3">
          <View className="grow basis-44">
            <DatePicker
              mode="date"
              label={t('start.date')}
              value={date}
              onChange={(chosen) => onChange({ date: chosen, time })}
              {...daysOnOffer(format.now, timeZone)}
            >
              <FieldValue
                icon="calendar-outline"
                value={noon && format.day(noon, timeZone)}
                placeholder={t('start.date')}
                error={error}
              />
            </DatePicker>
          </View>
          <View className="grow basis-[138px]">
            <DatePicker
              mode="time"
              label={t('start.time')}
              value={time}
              onChange={(chosen) => onChange({ date, time: chosen })}
            >
              <FieldValue
                icon="time-outline"
                value={time}
                placeholder={t('start.time')}
                error={error}
              />
            </DatePicker>
          </View>
        </View>
      </Field>
      {instantsAt({ date, time, timeZone }).length > 1 && (
        <ChoiceTiles
          label={t('start.which', { time })}
          options={occurrences.map((each) => ({
            value: each,
            label: t(`start.${each}.label`),
            caption: t(`start.${each}.caption`),
          }))}
          selected={[occurrence]}
          onPress={(chosen) => onChange({ date, time, occurrence: chosen })}
        />
      )}
    </FieldAnchor>
  );
}
