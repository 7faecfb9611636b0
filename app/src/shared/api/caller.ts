import { HOUR_MS, type RouteName } from '@reforco/contract';
import { randomId } from './random-id';

/** After this long, the same submission is taken as a new one rather than as a retry. */
const RETRY_WINDOW_MS = HOUR_MS;

const tokenRevokingRoutes: readonly RouteName[] = ['signOut', 'signOutEverywhere', 'deleteAccount'];

export interface Bearer {
  token: string;
  /** Called when the server no longer takes the token. */
  onRejected: () => void;
}

/** All that the client holds on behalf of one sign-in, so that it is all dropped together. */
export class Caller {
  readonly inFlight = new Map<AbortController, RouteName>();
  private readonly unsettled = new Map<string, { key: string; sentAt: number }>();

  constructor(readonly bearer?: Bearer) {}

  /** Sending a submission again before the server has settled it reuses its Idempotency-Key. */
  keyFor(submission: string): string {
    const earlier = this.unsettled.get(submission);
    const key = earlier && Date.now() - earlier.sentAt < RETRY_WINDOW_MS ? earlier.key : randomId();
    this.unsettled.set(submission, { key, sentAt: Date.now() });
    return key;
  }

  settle(submission: string): void {
    this.unsettled.delete(submission);
  }

  /**
   * Reports a 401 on `routeName`, unless another request in flight is revoking the token. That 401
   * can arrive before its response, and would present a deliberate action as an expired session.
   */
  reportUnauthorized(routeName: RouteName): void {
    const isRevokingToken = [...this.inFlight.values()].some(
      (name) => name !== routeName && tokenRevokingRoutes.includes(name),
    );
    if (!isRevokingToken) this.bearer?.onRejected();
  }
}

let caller = new Caller();

export function currentCaller(): Caller {
  return caller;
}

/** Changes whose requests these are, and cancels those still in flight for the one before. */
export function callAs(bearer?: Bearer): void {
  if (caller.bearer) for (const request of caller.inFlight.keys()) request.abort();
  caller = new Caller(bearer);
}
