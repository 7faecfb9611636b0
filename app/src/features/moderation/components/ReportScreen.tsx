import { limits, reportReasonNames, reportReasons } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Sheet } from '@/shared/components/layout';
import { Button, ChoiceTiles, FormTextField } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useReportForm } from '../hooks/useReportForm';
import { useModerationStrings } from '../strings';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const t = useModerationStrings();
  const language = useLanguage();
  const { control, dirty, busy, submit } = useReportForm(route.params, navigation.goBack);
  return (
    <Sheet
      title={t(`report.title.${route.params.subject}`)}
      subtitle={t('report.subtitle')}
      icon="flag-outline"
      hue="red"
      dirty={dirty}
      busy={busy}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('report.send')}
          size="large"
          busy={busy}
          needsConnection
          onPress={submit}
        />
      }
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChoiceTiles
            label={t('report.reason')}
            options={reportReasons.map((value) => ({
              value,
              label: reportReasonNames[value][language],
            }))}
            selected={[field.value]}
            error={fieldState.error?.message}
            onPress={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label={t('report.details')}
        placeholder={t('report.placeholder')}
        hint={t('report.emergency')}
        maxCharacters={limits.supportNote.max}
        multiline
      />
    </Sheet>
  );
}
