import type { Language, PaymentFailure, PaymentMethod } from '@reforco/contract';

/** Where a payment, refund or payout stands. A refund or payout may fail after having succeeded. */
export interface ProviderResult {
  providerRef: string;
  /** What the provider really moved, which may not be what was asked. */
  amountCents: number;
  state: 'pending' | 'succeeded' | 'failed';
  reason?: PaymentFailure;
  /** The provider's card page, while a card payment is pending. */
  actionUrl?: string;
}

interface Order {
  /** Our row's id: the merchant reference, and the idempotency key where the provider has them. */
  id: string;
  amountCents: number;
}

export interface PaymentOrder extends Order {
  method: PaymentMethod;
  /** `+351` and nine digits, for MB Way. */
  phone: string | null;
  language: Language;
}

export interface RefundOrder extends Order {
  paymentRef: string;
}

export interface PayoutOrder extends Order {
  accountRef: string;
}

/** `providerRef` is null when the answer to the create call was lost. */
export interface Lookup {
  id: string;
  providerRef: string | null;
}

export interface OnboardingOrder {
  userId: string;
  /** Null the first time. */
  accountRef: string | null;
  email: string;
  language: Language;
}

export interface Onboarding {
  accountRef: string;
  /** Works once, for minutes. */
  url: string;
}

export interface PayoutAccount {
  state: 'pending' | 'ready' | 'refused';
  /** The end of the IBAN. */
  lastDigits: string | null;
}

export interface CallbackRequest {
  method: string;
  query: Record<string, unknown>;
  headers: Record<string, string | string[] | undefined>;
  rawBody: Buffer;
}

/** Something to read again. `id` is our own: the order's, or the user's for an account. */
export interface CallbackSubject {
  kind: 'payment' | 'refund' | 'payout' | 'account';
  id: string;
}

export interface Callback {
  subjects: CallbackSubject[];
  /** The text that this provider wants in answer. */
  reply: string;
}

/**
 * All that the server asks of a payment provider. A decline is a result, not an error. A `get`
 * gives null for an order that the provider never took. Some providers have no idempotency keys,
 * so the server creates again only after such a null, and never twice at once.
 */
export abstract class PaymentProvider {
  abstract createPayment(order: PaymentOrder): Promise<ProviderResult>;
  abstract getPayment(lookup: Lookup): Promise<ProviderResult | null>;
  abstract createRefund(order: RefundOrder): Promise<ProviderResult>;
  abstract getRefund(lookup: Lookup & { paymentRef: string }): Promise<ProviderResult | null>;
  abstract createPayout(order: PayoutOrder): Promise<ProviderResult>;
  abstract getPayout(lookup: Lookup & { accountRef: string }): Promise<ProviderResult | null>;
  abstract startOnboarding(order: OnboardingOrder): Promise<Onboarding>;
  abstract getPayoutAccount(accountRef: string): Promise<PayoutAccount>;
  /** Null for a request that does not come from the provider. */
  abstract parseCallback(request: CallbackRequest): Promise<Callback | null>;
}
