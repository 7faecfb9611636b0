import { limits, type NewPayment, newPaymentSchema } from '@reforco/contract';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useApiMutation, useMe, useSchemaForm } from '@/shared/api';
import { openBankPage } from '@/shared/bank-pages';
import { keepLastNumber, readLastNumber } from '../api/last-number';
import { startPayment } from '../api/payment-api';
import { spacedNumber } from '../spaced-number';

export interface PaymentForm {
  control: Control<z.input<typeof newPaymentSchema>, unknown, NewPayment>;
  isOverMbWayLimit: boolean;
  busy: boolean;
  submit: () => void;
}

export function usePaymentForm(callUpId: string, amountCents: number): PaymentForm {
  const userId = useMe().id;
  const isOverMbWayLimit = amountCents > limits.mbWayDailyCents;
  const form = useSchemaForm(newPaymentSchema, {
    callUpId,
    method: isOverMbWayLimit ? 'card' : 'mbway',
    phone: '',
  });
  const paying = useApiMutation(startPayment, {
    form,
    refresh: ['callUp'],
    onSuccess: ({ actionUrl, phone }) => {
      if (actionUrl) openBankPage(actionUrl);
      if (phone) void keepLastNumber(userId, spacedNumber(phone));
    },
  });

  const { getValues, setValue } = form;
  useEffect(() => {
    void readLastNumber(userId).then((number) => {
      if (number && !getValues('phone')) setValue('phone', number);
    });
  }, [userId, getValues, setValue]);

  return {
    control: form.control,
    isOverMbWayLimit,
    busy: paying.isPending,
    submit: () => void form.handleSubmit((payment) => paying.mutate(payment))(),
  };
}
