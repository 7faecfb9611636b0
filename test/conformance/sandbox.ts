import type { ProviderFactory } from '@reforco/server/money/provider/load-provider';
import type { Onboarding, ProviderResult } from '@reforco/server/money/provider/payment-provider';

type Order = ProviderResult & { id: string };

/** An adapter on its provider's test environment, and a way to play the customer there. */
export interface Sandbox {
  connect: ProviderFactory;
  /** The loopback port on which the suite listens for callbacks. */
  port: number;
  /** The address at which the provider reaches that port. */
  publicUrl: string;
  /** An MB Way number whose payments wait for `decidePayment`. */
  phone: string;
  decidePayment(payment: Order, outcome: 'succeeded' | 'failed'): Promise<unknown>;
  finishOnboarding(onboarding: Onboarding & { userId: string }): Promise<unknown>;
  finishPayout(payout: Order): Promise<unknown>;
}
