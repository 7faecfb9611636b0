import { amountAsTyped, limits, payoutCentsSchema, typedAmountSchema } from '@reforco/contract';
import { useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { isRefusal, useApiMutation, useSchemaForm } from '@/shared/api';
import { haptics } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { requestPayout } from '../api/wallet-api';

const payoutSchema = z.object({ amountCents: typedAmountSchema.pipe(payoutCentsSchema) });

interface PayoutForm {
  control: Control<z.input<typeof payoutSchema>, unknown, z.output<typeof payoutSchema>>;
  /** What is typed, or null while that cannot be withdrawn. */
  amountCents: number | null;
  /** Set once the server has taken the request. */
  requestedCents?: number;
  /** The last request got no response, so the payout may or may not exist. */
  isUnconfirmed: boolean;
  dirty: boolean;
  busy: boolean;
  chooseAll: () => void;
  submit: () => void;
}

export function usePayoutForm(availableCents: number): PayoutForm {
  const language = useLanguage();
  const all = amountAsTyped(availableCents, language);
  const form = useSchemaForm(payoutSchema, { amountCents: all });
  const { control, trigger } = form;
  const typedCents = payoutSchema.safeParse(useWatch({ control })).data?.amountCents;

  const [requestedCents, setRequestedCents] = useState<number>();
  const requesting = useApiMutation(requestPayout, {
    form,
    quiet: ['unreachable'],
    onSuccess: ({ amountCents }) => {
      haptics.success();
      setRequestedCents(amountCents);
    },
  });

  // With less than the minimum, no amount can work: say so without waiting for a tap.
  const isBelowMinimum = availableCents < limits.minPayoutCents;
  useEffect(() => {
    if (isBelowMinimum) void trigger();
  }, [isBelowMinimum, trigger]);

  return {
    control,
    amountCents: typedCents && typedCents <= availableCents ? typedCents : null,
    requestedCents,
    isUnconfirmed: isRefusal(requesting.error, 'unreachable'),
    dirty: form.formState.isDirty,
    busy: requesting.isPending,
    chooseAll: () => form.setValue('amountCents', all, { shouldValidate: true, shouldDirty: true }),
    submit: () => void form.handleSubmit(({ amountCents }) => requesting.mutate(amountCents))(),
  };
}
