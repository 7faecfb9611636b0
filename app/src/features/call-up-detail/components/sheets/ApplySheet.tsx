import { limits, newApplicationSchema } from '@reforco/contract';
import type { ReactElement } from 'react';
import { ApiError, useSchemaForm } from '@/shared/api';
import { Sheet } from '@/shared/components/layout';
import { Button, FormTextField, IconLine, Notice } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { applyTo } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

export function ApplySheet({ callUp, onClose }: TaskSheetProps): ReactElement {
  const t = useSheetStrings();
  const euros = useEuros();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const form = useSchemaForm(newApplicationSchema, { message: '' });
  const { run, busy, mutation } = useTaskAction(
    (message: string | null) => applyTo(callUp.id, message),
    {
      form,
      quiet: ['overlap'],
      doneText: t('apply.done'),
      onDone: onClose,
      refetchedResult: callUp.applications.find(({ state }) => state !== 'withdrawn'),
    },
  );
  const refusal = mutation.error instanceof ApiError ? mutation.error : undefined;
  const otherGameId = refusal?.callUpId;

  function openOtherGame(id: string): void {
    // The sheet waits here with its message, in case the athlete gives that game up.
    mutation.reset();
    navigation.push('CallUp', { id });
  }

  return (
    <Sheet
      title={t('apply.title', { pay: euros(callUp.payCents) })}
      subtitle={time.range(callUp)}
      icon="hand-right-outline"
      dirty={form.formState.isDirty}
      busy={busy}
      onClose={onClose}
      footer={
        <Button
          label={t('apply.send')}
          size="large"
          busy={busy}
          needsConnection
          onPress={() => void form.handleSubmit(({ message }) => run(message))()}
        />
      }
    >
      {refusal && otherGameId ? (
        <Notice
          hue="red"
          text={refusal.message}
          action={{ label: t('apply.otherGame'), onPress: () => openOtherGame(otherGameId) }}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="message"
        label={t('apply.message')}
        placeholder={t('apply.placeholder')}
        maxCharacters={limits.applicationMessage.max}
        multiline
      />
      <IconLine icon="information-circle-outline" text={t('apply.terms')} />
    </Sheet>
  );
}
