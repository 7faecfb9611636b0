import {
  type BookedAthlete,
  type Dispute,
  getShareCents,
  limits,
  newDisputeSchema,
} from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { useSchemaForm } from '@/shared/api';
import { Sheet } from '@/shared/components/layout';
import { Button, FormTextField, IconLine, Quote, usePersonName } from '@/shared/components/ui';
import { answerDispute, openDispute } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useCallUpStrings } from '../../strings/screen';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

interface StatementSheetProps {
  side: 'dispute' | 'answer';
  subtitle?: string;
  terms: string;
  send: (statement: string) => Promise<Dispute>;
  onClose: () => void;
  children?: ReactNode;
}

/** One side of a dispute, written for support. Both sides have the same limits. */
function StatementSheet({
  side,
  subtitle,
  terms,
  send,
  onClose,
  children,
}: StatementSheetProps): ReactElement {
  const t = useSheetStrings();
  const form = useSchemaForm(newDisputeSchema, { reason: '' });
  const { run, busy } = useTaskAction(send, {
    form,
    doneText: t('toSupport.done'),
    onDone: onClose,
  });
  return (
    <Sheet
      title={t(`${side}.title`)}
      subtitle={subtitle}
      icon="shield-outline"
      hue="yellow"
      dirty={form.formState.isDirty}
      busy={busy}
      onClose={onClose}
      footer={
        <Button
          label={t('toSupport.send')}
          size="large"
          busy={busy}
          needsConnection
          onPress={() => void form.handleSubmit(({ reason }) => run(reason))()}
        />
      }
    >
      {children}
      <FormTextField
        control={form.control}
        name="reason"
        label={t(`${side}.field`)}
        placeholder={t(`${side}.placeholder`)}
        maxCharacters={limits.statement.max}
        multiline
      />
      <IconLine icon="information-circle-outline" text={terms} />
    </Sheet>
  );
}

export function ProblemSheet({
  booking,
  onClose,
}: TaskSheetProps & { booking: BookedAthlete }): ReactElement {
  const t = useSheetStrings();
  const euros = useEuros();
  const nameOf = usePersonName();
  return (
    <StatementSheet
      side="dispute"
      subtitle={nameOf(booking.athlete)}
      terms={t('dispute.terms', {
        pay: euros(booking.payCents),
        share: euros(getShareCents(booking)),
      })}
      send={(reason) => openDispute(booking.id, reason)}
      onClose={onClose}
    />
  );
}

export function AnswerSheet({
  dispute,
  onClose,
}: TaskSheetProps & { dispute: Dispute }): ReactElement {
  const t = useSheetStrings();
  const screenText = useCallUpStrings();
  return (
    <StatementSheet
      side="answer"
      terms={t('answer.terms')}
      send={(answer) => answerDispute(dispute.id, answer)}
      onClose={onClose}
    >
      <Quote source={screenText('dispute.organizerSide')} text={dispute.reason} />
    </StatementSheet>
  );
}
