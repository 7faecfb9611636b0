export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Elapsed time, so a clock change neither stretches nor shortens any of them. */
export const windowsMs = {
  shortestNotice: HOUR_MS,
  longestNotice: 30 * DAY_MS,
  payBeforeStart: 30 * MINUTE_MS,
  fullRefundBeforeStart: DAY_MS,
  confirmAfterEnd: 48 * HOUR_MS,
  reviewAfterCompletion: 14 * DAY_MS,
  paymentWait: 4 * MINUTE_MS,
} as const;

type Instant = Date | string;
interface Start {
  startsAt: Instant;
}
interface Schedule extends Start {
  durationMin: number;
}

export function shifted(instant: Instant, byMs: number): Date {
  return new Date(new Date(instant).getTime() + byMs);
}

export function endOf({ startsAt, durationMin }: Schedule): Date {
  return shifted(startsAt, durationMin * MINUTE_MS);
}

/** The last instant at which a call-up for this start can be published. */
export function publishDeadline({ startsAt }: Start): Date {
  return shifted(startsAt, -windowsMs.shortestNotice);
}

/** From this instant on, an unpaid call-up is cancelled. */
export function payDeadline({ startsAt }: Start): Date {
  return shifted(startsAt, -windowsMs.payBeforeStart);
}

/** The last instant at which cancelling also returns the fee. */
export function fullRefundDeadline({ startsAt }: Start): Date {
  return shifted(startsAt, -windowsMs.fullRefundBeforeStart);
}

/** From this instant on, a held booking is released without the organizer. */
export function confirmDeadline(schedule: Schedule): Date {
  return shifted(endOf(schedule), windowsMs.confirmAfterEnd);
}

export function reviewDeadline(completedAt: Instant): Date {
  return shifted(completedAt, windowsMs.reviewAfterCompletion);
}
