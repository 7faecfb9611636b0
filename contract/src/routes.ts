import type { z } from 'zod';
import { agendaRoutes } from './api/agenda';
import { applicationRoutes } from './api/applications';
import { authRoutes } from './api/auth';
import { bookingRoutes } from './api/bookings';
import { callUpDetailRoutes } from './api/call-up-detail';
import { callUpRoutes } from './api/call-ups';
import { chatRoutes } from './api/chat';
import { discoveryRoutes } from './api/discovery';
import { disputeRoutes } from './api/disputes';
import { moderationRoutes } from './api/moderation';
import { notificationRoutes } from './api/notifications';
import { passkeyRoutes } from './api/passkeys';
import { paymentRoutes } from './api/payments';
import { photoRoutes } from './api/photos';
import { placeRoutes } from './api/places';
import { privacyRoutes } from './api/privacy';
import { recordRoutes } from './api/records';
import { reviewRoutes } from './api/reviews';
import { serviceRoutes } from './api/service';
import { stuckMoneyRoutes } from './api/stuck-money';
import { userRoutes } from './api/users';
import { walletRoutes } from './api/wallet';

/** The whole API. The server serves these, and the app's client is typed from them. */
export const routes = {
  ...agendaRoutes,
  ...applicationRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...callUpDetailRoutes,
  ...callUpRoutes,
  ...chatRoutes,
  ...discoveryRoutes,
  ...disputeRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...passkeyRoutes,
  ...paymentRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...privacyRoutes,
  ...recordRoutes,
  ...reviewRoutes,
  ...serviceRoutes,
  ...stuckMoneyRoutes,
  ...userRoutes,
  ...walletRoutes,
};

export type RouteName = keyof typeof routes;

type RequestPart<Name extends RouteName> = keyof (typeof routes)[Name] &
  ('params' | 'query' | 'body');

/** What a client passes: the route's `params`, `query` and `body`, as far as it has them. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<(typeof routes)[Name][Part]>;
};

/** The same parts once they are checked and cleaned. */
export type CheckedRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<(typeof routes)[Name][Part]>;
};

/** What a client gets back. */
export type RouteAnswer<Name extends RouteName> = (typeof routes)[Name] extends {
  answer: infer Schema;
}
  ? z.output<Schema>
  : (typeof routes)[Name] extends { file: string }
    ? string
    : void;

/** A route's path with its `:name` parts filled in. */
export function pathOf(name: RouteName, params: Record<string, string> = {}): string {
  return routes[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
