import { type NewReview, newReviewSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useApiMutation, useSchemaForm } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { sendReview } from '../api/reviews-api';
import { useReviewStrings } from '../strings';

export interface ReviewForm {
  control: Control<z.input<typeof newReviewSchema>, unknown, NewReview>;
  dirty: boolean;
  busy: boolean;
  submit: () => void;
}

export function useReviewForm(callUpId: string, targetId: string, onSent: () => void): ReviewForm {
  const t = useReviewStrings();
  const form = useSchemaForm(newReviewSchema, { targetId, stars: 0, comment: '' });
  const sending = useApiMutation((review: NewReview) => sendReview(callUpId, review), {
    form,
    onSuccess: () => {
      showToast('success', t('sent'));
      onSent();
    },
  });
  return {
    control: form.control,
    dirty: Boolean(form.formState.dirtyFields.comment),
    busy: sending.isPending,
    submit: () => void form.handleSubmit((review) => sending.mutate(review))(),
  };
}
