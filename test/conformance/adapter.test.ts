import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { paymentFailures, paymentMethods } from '@reforco/contract';
import { describe, expect, test } from 'vitest';
import { errorKindOf, openMerchant } from './merchant';
import type { Sandbox } from './sandbox';
import { startStandInSandbox } from './stand-in-sandbox';

const { PAYMENT_SANDBOX } = process.env;
const sandbox: Sandbox = PAYMENT_SANDBOX
  ? (await import(pathToFileURL(PAYMENT_SANDBOX).href)).default
  : (await startStandInSandbox()).sandbox;
const { provider, callbacks, heard, pendingPayment, paidPayment, onboarding, readyAccount } =
  await openMerchant(sandbox);

const webAddress = expect.stringMatching(/^https?:\/\//);
const neverSent = () => ({ id: randomUUID(), providerRef: null });

describe.each(paymentMethods)('a payment by %s', (method) => {
  test('waits for the payer, and then succeeds for the exact cents', async () => {
    const payment = await pendingPayment({ method, amountCents: 1999 });
    expect(payment).toMatchObject({ state: 'pending', amountCents: 1999 });
    expect(await provider.getPayment(payment)).toMatchObject({ state: 'pending' });

    await sandbox.decidePayment(payment, 'succeeded');
    await expect.poll(heard).toContainEqual({ kind: 'payment', id: payment.id });
    expect(await provider.getPayment(payment)).toMatchObject({
      state: 'succeeded',
      amountCents: 1999,
      providerRef: payment.providerRef,
    });
  });

  test('that is declined gives a result with a reason, not an error', async () => {
    const payment = await pendingPayment({ method });
    await sandbox.decidePayment(payment, 'failed');
    await expect
      .poll(() => provider.getPayment(payment))
      .toMatchObject({ state: 'failed', reason: expect.toBeOneOf([...paymentFailures]) });
  });

  test('is found by our id alone, as after a lost answer', async () => {
    const { id, providerRef } = await pendingPayment({ method });
    expect(await provider.getPayment({ id, providerRef: null })).toMatchObject({ providerRef });
  });
});

test('a pending card payment gives its page, also when it is read again', async () => {
  const payment = await pendingPayment({ method: 'card' });
  expect(payment.actionUrl).toEqual(webAddress);
  expect(await provider.getPayment(payment)).toMatchObject({ actionUrl: webAddress });
});

test('a payment that was never sent is null', async () => {
  expect(await provider.getPayment(neverSent())).toBeNull();
});

describe('refunds', () => {
  test('return a payment in parts, up to the charge and no further', async () => {
    const payment = await paidPayment();
    const paymentRef = payment.providerRef;
    for (const amountCents of [556, 556, 555]) {
      const order = { id: randomUUID(), paymentRef, amountCents };
      const { providerRef } = await provider.createRefund(order);
      await expect
        .poll(() => provider.getRefund({ ...order, providerRef }))
        .toMatchObject({ state: 'succeeded', amountCents });
    }
    const oneCentMore = provider.createRefund({ id: randomUUID(), paymentRef, amountCents: 1 });
    expect(await errorKindOf(oneCentMore)).toBe('rejected');
    expect(await provider.getPayment(payment)).toMatchObject({
      state: 'succeeded',
      amountCents: 1667,
    });
  });

  test('are found by our id alone, and one that was never sent is null', async () => {
    const order = {
      id: randomUUID(),
      paymentRef: (await paidPayment()).providerRef,
      amountCents: 556,
    };
    const { providerRef } = await provider.createRefund(order);
    expect(await provider.getRefund({ ...order, providerRef: null })).toMatchObject({
      providerRef,
    });
    expect(await provider.getRefund({ ...order, ...neverSent() })).toBeNull();
  });
});

describe('onboarding', () => {
  test('makes an account that is ready only once its holder has finished', async () => {
    const account = await onboarding();
    expect(account.url).toEqual(webAddress);
    expect(await provider.getPayoutAccount(account.accountRef)).toMatchObject({ state: 'pending' });

    await sandbox.finishOnboarding(account);
    await expect.poll(heard).toContainEqual({ kind: 'account', id: account.userId });
    await expect
      .poll(() => provider.getPayoutAccount(account.accountRef))
      .toMatchObject({ state: 'ready' });
  });

  test('can be resumed on the same account', async () => {
    const { userId, accountRef } = await onboarding();
    expect(await onboarding(userId, accountRef)).toMatchObject({ accountRef, url: webAddress });
  });
});

describe('a payout', () => {
  test('reaches a ready account, and is found by our id alone', async () => {
    await paidPayment();
    const order = {
      id: randomUUID(),
      accountRef: (await readyAccount()).accountRef,
      amountCents: 1005,
    };
    const payout = { ...order, ...(await provider.createPayout(order)) };
    expect(await provider.getPayout({ ...order, providerRef: null })).toMatchObject({
      providerRef: payout.providerRef,
    });
    expect(await provider.getPayout({ ...order, ...neverSent() })).toBeNull();

    await sandbox.finishPayout(payout);
    await expect
      .poll(() => provider.getPayout(payout))
      .toMatchObject({ state: 'succeeded', amountCents: 1005 });
  });

  test('is rejected for an account that is not ready', async () => {
    const { accountRef } = await onboarding();
    const payout = provider.createPayout({ id: randomUUID(), accountRef, amountCents: 1000 });
    expect(await errorKindOf(payout)).toBe('rejected');
  });
});

describe('a request that does not come from the provider is null', () => {
  test.each(['', '{}', 'not JSON'])('with the body "%s"', async (body) => {
    const request = { method: 'POST', query: {}, headers: {}, rawBody: Buffer.from(body) };
    expect(await provider.parseCallback(request)).toBeNull();
  });

  test("with a real callback's body, but not its signature or secret", async () => {
    const { id } = await paidPayment();
    await expect.poll(heard).toContainEqual({ kind: 'payment', id });
    for (const request of callbacks)
      expect(await provider.parseCallback({ ...request, query: {}, headers: {} })).toBeNull();
  });
});
