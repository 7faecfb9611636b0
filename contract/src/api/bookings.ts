import { z } from 'zod';
import { idParams, instantSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { fullRefundDeadline } from '../rules/deadlines';
import { bookingStates } from '../rules/states';

export const bookingSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  athleteId: z.string(),
  payCents: z.int(),
  /** This booking's slice of the service fee. */
  feeCents: z.int(),
  state: z.enum(bookingStates),
  confirmBy: instantSchema,
});
export type Booking = z.output<typeof bookingSchema>;

type BookedAmounts = Pick<Booking, 'payCents' | 'feeCents'>;

/** What the organizer paid for one athlete, and gets back after a drop-out or a verdict. */
export function shareOf({ payCents, feeCents }: BookedAmounts): number {
  return payCents + feeCents;
}

/** An organizer's record counts only the games that somebody was keeping free. */
export function letsSomeoneDown({ spotsFilled }: { spotsFilled: number }): boolean {
  return spotsFilled > 0;
}

export interface CancelTerms {
  isLate: boolean;
  refundCents: number;
  keptFeeCents: number;
}

/** What cancelling now would come to, for the sheet that asks and for the refund itself. */
export function cancelTerms(
  callUp: { startsAt: Date | string },
  bookings: (BookedAmounts & Pick<Booking, 'state'>)[],
  now: Date,
): CancelTerms {
  const isLate = now > fullRefundDeadline(callUp);
  const held = bookings.filter(({ state }) => state === 'held');
  const keptFeeCents = isLate ? held.reduce((sum, { feeCents }) => sum + feeCents, 0) : 0;
  const paidCents = held.reduce((sum, booking) => sum + shareOf(booking), 0);
  return { isLate, refundCents: paidCents - keptFeeCents, keptFeeCents };
}

export const bookingRoutes = {
  confirmBooking: {
    method: 'POST',
    path: '/bookings/:id/confirm',
    summary: 'Confirm that the athlete played, releasing their pay',
    access: 'signedIn',
    params: idParams,
    answer: bookingSchema,
  },
} as const satisfies Routes;

export const bookingRefusals = {
  match_not_started: {
    status: 409,
    en: 'The match has not started yet',
    pt: 'O jogo ainda não começou',
  },
  booking_not_held: {
    status: 409,
    en: 'This payment is already settled or with support',
    pt: 'Este pagamento já foi resolvido ou está com o apoio',
  },
} as const satisfies Refusals;
