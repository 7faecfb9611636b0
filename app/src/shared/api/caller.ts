import { HOUR_MS } from '@reforco/contract';
import { randomId } from './random-id';

/** After this long, the same submission is taken as a new one rather than as a retry. */
const RETRY_WINDOW_MS = HOUR_MS;

export interface Bearer {
  token: string;
  /** Called when the server no longer takes the token. */
  onRejected: () => void;
}

/** All that the client holds on behalf of one sign-in, so that it is all dropped together. */
export class Caller {
  readonly inFlight = new Set<AbortController>();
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
}

let caller = new Caller();

export function currentCaller(): Caller {
  return caller;
}

/** Changes whose requests these are, and cancels those still in flight for the one before. */
export function callAs(bearer?: Bearer): void {
  if (caller.bearer) caller.inFlight.forEach((request) => request.abort());
  caller = new Caller(bearer);
}
