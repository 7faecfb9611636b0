import { z } from 'zod';
import { idParams, instantSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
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
