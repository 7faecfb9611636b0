import { randomUUID } from 'node:crypto';
import { routes } from '@reforco/contract';
import { providerAddresses } from '@reforco/server/money/provider/load-provider';
import type {
  CallbackRequest,
  PaymentOrder,
} from '@reforco/server/money/provider/payment-provider';
import { providerErrorKind } from '@reforco/server/money/provider/provider-error';
import { fastify } from 'fastify';
import { afterAll } from 'vitest';
import { waitUntil } from '../support/wait-until';
import type { Sandbox } from './sandbox';

async function listenForCallbacks(port: number) {
  const received: CallbackRequest[] = [];
  const site = fastify({ forceCloseConnections: true });
  site.removeAllContentTypeParsers();
  site.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  site.all<{ Querystring: Record<string, unknown>; Body?: Buffer }>(
    routes.providerCallback.path,
    async ({ method, query, headers, body }) => {
      received.push({ method, query, headers, rawBody: body ?? Buffer.alloc(0) });
      return 'received';
    },
  );
  await site.listen({ host: '127.0.0.1', port });
  afterAll(() => site.close());
  return received;
}

/** The kind of error that a call ends in. */
export const errorKindOf = (call: Promise<unknown>) => call.then(() => 'none', providerErrorKind);

/** Stands where the server would: it holds the adapter, and receives the provider's callbacks. */
export async function openMerchant(sandbox: Sandbox) {
  const callbacks = await listenForCallbacks(sandbox.port);
  const provider = await sandbox.connect(providerAddresses({ PUBLIC_URL: sandbox.publicUrl }));

  const paymentOrder = (changes: Partial<PaymentOrder> = {}): PaymentOrder => ({
    id: randomUUID(),
    amountCents: 1667,
    method: 'mbway',
    phone: changes.method === 'card' ? null : sandbox.phone,
    language: 'en',
    ...changes,
  });

  async function pendingPayment(changes?: Partial<PaymentOrder>) {
    const order = paymentOrder(changes);
    return { ...(await provider.createPayment(order)), id: order.id };
  }

  async function paidPayment() {
    const payment = await pendingPayment();
    await sandbox.decidePayment(payment, 'succeeded');
    await waitUntil(async () => (await provider.getPayment(payment))?.state === 'succeeded');
    return payment;
  }

  async function onboarding(userId: string = randomUUID(), accountRef: string | null = null) {
    const email = `${userId}@example.com`;
    return {
      ...(await provider.startOnboarding({ userId, accountRef, email, language: 'en' })),
      userId,
    };
  }

  async function readyAccount() {
    const account = await onboarding();
    await sandbox.finishOnboarding(account);
    await waitUntil(
      async () => (await provider.getPayoutAccount(account.accountRef)).state === 'ready',
    );
    return account;
  }

  /** What the callbacks so far were about, in the order in which they came. */
  async function heard() {
    const parsed = await Promise.all(callbacks.map((request) => provider.parseCallback(request)));
    return parsed.flatMap((callback) => callback?.subjects ?? []);
  }

  return {
    provider,
    callbacks,
    heard,
    paymentOrder,
    pendingPayment,
    paidPayment,
    onboarding,
    readyAccount,
  };
}
