import { type NewReport, newReportSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useApiMutation, useSchemaForm } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { sendReport } from '../api/moderation-api';
import { useModerationStrings } from '../strings';

interface ReportForm {
  control: Control<z.input<typeof newReportSchema>, unknown, NewReport>;
  dirty: boolean;
  busy: boolean;
  submit: () => void;
}

export function useReportForm(
  reported: Pick<NewReport, 'subject' | 'subjectId'>,
  onSent: () => void,
): ReportForm {
  const t = useModerationStrings();
  const form = useSchemaForm(newReportSchema, { ...reported, details: '' });
  const { mutate, isPending } = useApiMutation(sendReport, {
    form,
    refresh: ['openReports'],
    onSuccess: () => {
      showToast('success', t('report.sent'), { detail: t('report.next') });
      onSent();
    },
  });
  return {
    control: form.control,
    dirty: Boolean(form.formState.dirtyFields.details),
    busy: isPending,
    submit: () => void form.handleSubmit((report) => mutate(report))(),
  };
}
