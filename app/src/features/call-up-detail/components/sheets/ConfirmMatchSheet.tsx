import { type BookedAthlete, endOf } from '@reforco/contract';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/shared/components/layout';
import { Notice, PriceBreakdown, usePersonName } from '@/shared/components/ui';
import { useLiveTimeFormat } from '@/shared/time';
import { confirmBooking } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { payOf } from '../../standing';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

interface ConfirmMatchSheetProps extends TaskSheetProps {
  bookings: BookedAthlete[];
}

export function ConfirmMatchSheet({
  bookings,
  callUp,
  onClose,
}: ConfirmMatchSheetProps): ReactElement {
  const t = useSheetStrings();
  const euros = useEuros();
  const time = useLiveTimeFormat();
  const nameOf = usePersonName();
  const totalCents = payOf(bookings);
  const pay = euros(totalCents);
  const end = endOf(callUp);
  const lines = bookings.map(({ athlete, payCents }) => ({
    label: nameOf(athlete),
    cents: payCents,
  }));

  // A second try, after a failure half-way, skips those that went through.
  async function confirmEach(): Promise<void> {
    const released = callUp.bookings
      .filter(({ state }) => state === 'released')
      .map(({ id }) => id);
    for (const { id } of bookings) if (!released.includes(id)) await confirmBooking(id);
  }

  const { run, busy } = useTaskAction(confirmEach, {
    doneText: t('confirm.done', { pay }),
    onDone: onClose,
  });
  return (
    <ConfirmSheet
      icon="checkmark-done"
      hue="green"
      title={t('confirm.title', { count: lines.length, name: lines[0]?.label ?? '' })}
      text={t('confirm.text', { pay })}
      confirmLabel={t('confirm.confirm', { pay })}
      cancelLabel={t('notNow')}
      busy={busy}
      needsConnection
      onConfirm={run}
      onClose={onClose}
    >
      {time.now < end && (
        <Notice
          hue="yellow"
          text={t('confirm.early', { end: time.deadline(end, callUp.timeZone) })}
        />
      )}
      {lines.length > 1 && <PriceBreakdown lines={lines} totalCents={totalCents} />}
    </ConfirmSheet>
  );
}
