import {
  amountAsTyped,
  formatShortEuros,
  limits,
  payCentsSchema,
  typedAmountSchema,
} from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/shared/api';
import { Sheet } from '@/shared/components/layout';
import { AmountField, Button, CallUpPrice, Chip, ChipRow } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { raisePay } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

const raiseSchema = z.object({ payCents: typedAmountSchema.pipe(payCentsSchema) });

const usualRaisesCents = [200, 500, 1000];

export function RaiseSheet({ callUp, onClose }: TaskSheetProps): ReactElement {
  const t = useSheetStrings();
  const formatAmount = useEuros();
  const language = useLanguage();
  const [oldCents] = useState(callUp.payCents);
  const form = useSchemaForm(raiseSchema, { payCents: '' });
  const newCents = raiseSchema.safeParse(useWatch({ control: form.control })).data?.payCents ?? 0;
  const { run, busy } = useTaskAction((payCents: number) => raisePay(callUp.id, payCents), {
    form,
    doneText: t('raise.done'),
    onDone: onClose,
  });
  const suggestions = new Set(
    usualRaisesCents.map((cents) => Math.min(oldCents + cents, limits.payCents.max)),
  );

  function selectAmount(cents: number): void {
    form.setValue('payCents', amountAsTyped(cents, language), { shouldValidate: true });
  }

  return (
    <Sheet
      title={t('raise.title')}
      subtitle={t('raise.now', { pay: formatAmount(oldCents) })}
      icon="trending-up"
      busy={busy}
      onClose={onClose}
      footer={
        <Button
          label={t(newCents > oldCents ? 'raise.confirm' : 'raise.title', {
            pay: formatAmount(newCents),
          })}
          size="large"
          busy={busy}
          needsConnection
          onPress={() => void form.handleSubmit(({ payCents }) => run(payCents))()}
        />
      }
    >
      <AmountField
        control={form.control}
        name="payCents"
        label={t('raise.field')}
        hint={t('raise.hint')}
      />
      <ChipRow wrap>
        {[...suggestions].map((cents) => (
          <Chip
            key={cents}
            role="radio"
            label={formatShortEuros(cents, language)}
            selected={cents === newCents}
            onPress={() => selectAmount(cents)}
          />
        ))}
      </ChipRow>
      <CallUpPrice payCents={Math.max(oldCents, newCents)} spots={callUp.spots} />
    </Sheet>
  );
}
