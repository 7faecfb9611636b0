import {
  type CallUpDetail,
  type CancelTerms,
  getCancelTerms,
  hasAcceptedAthletes,
  SECOND_MS,
} from '@reforco/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/shared/api';
import { ConfirmSheet } from '@/shared/components/layout';
import { Notice, PriceBreakdown } from '@/shared/components/ui';
import { cancelCallUp } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

type Situation = 'unpaid' | 'pending' | 'early' | 'late';

function situationOf({ payment }: CallUpDetail, { refundCents, isLate }: CancelTerms): Situation {
  if (refundCents > 0) return isLate ? 'late' : 'early';
  return payment?.state === 'pending' ? 'pending' : 'unpaid';
}

export function CancelSheet({ callUp, onClose }: TaskSheetProps): ReactElement {
  const t = useSheetStrings();
  const euros = useEuros();
  const now = useNow(SECOND_MS);
  const { run, busy, mutation } = useTaskAction(
    (agreed: CancelTerms) => cancelCallUp(callUp.id, agreed.refundCents),
    {
      doneText: t('cancel.done'),
      onDone: onClose,
      refetchedResult: callUp.state === 'cancelled' ? callUp : undefined,
    },
  );
  const terms = (busy && mutation.variables) || getCancelTerms(callUp, callUp.bookings, now);
  const { refundCents, keptFeeCents } = terms;
  const situation = situationOf(callUp, terms);
  return (
    <ConfirmSheet
      icon="close-circle-outline"
      hue="red"
      title={t('cancel.title')}
      text={t(`cancel.${situation}`, {
        refund: euros(refundCents),
        fee: euros(keptFeeCents),
        pending: euros(callUp.payment?.amountCents ?? 0),
        zero: euros(0),
      })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      busy={busy}
      needsConnection
      onConfirm={() => run(terms)}
      onClose={onClose}
    >
      {terms.isLate && hasAcceptedAthletes(callUp) && (
        <Notice hue="yellow" text={t('cancel.mark')} />
      )}
      {situation === 'late' && (
        <PriceBreakdown
          lines={[
            { label: t('cancel.paid'), cents: refundCents + keptFeeCents },
            { label: t('cancel.keptFee'), cents: -keptFeeCents },
          ]}
          totalLabel={t('cancel.refund')}
          totalCents={refundCents}
        />
      )}
    </ConfirmSheet>
  );
}
