import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Faults } from '../bank/faults';
import type { Json } from '../support/client';
import { errorKindOf, openMerchant } from './merchant';
import { startStandInSandbox } from './stand-in-sandbox';

const { sandbox, bank, restart } = await startStandInSandbox();
const { provider, heard, paymentOrder, pendingPayment, paidPayment, onboarding, readyAccount } =
  await openMerchant(sandbox);

const misbehave = (faults: Partial<Faults>) => bank.post('/faults', faults);
const lookUp = ({ id }: Json) => provider.getPayment({ id, providerRef: null });

async function heardOf(...orders: Json[]) {
  return (await heard())
    .map(({ id }) => id)
    .filter((id) => orders.some((order) => order.id === id));
}

async function statementLines(kind: 'payments' | 'payouts', { id }: Json) {
  return (await bank.get('/statement'))[kind].filter((line: Json) => line.id === id);
}

beforeEach(() => bank.delete('/faults'));

describe('callbacks', () => {
  test.each([
    ['normal', 1],
    ['repeat', 3],
    ['drop', 0],
  ] as const)('set to %s come %i times', async (callbacks, times) => {
    await misbehave({ callbacks });
    expect(await heardOf(await paidPayment())).toHaveLength(times);
  });

  test('can change places, and none is lost when that ends', async () => {
    await misbehave({ callbacks: 'reorder' });
    const [first, second, third] = [await paidPayment(), await paidPayment(), await paidPayment()];
    expect(await heardOf(first, second, third)).toEqual([second.id, first.id]);
    await misbehave({ callbacks: 'normal' });
    expect(await heardOf(third)).toEqual([third.id]);
  });

  test('can come before the order is answered', async () => {
    await misbehave({ callbacks: 'early', payments: 'succeed' });
    expect(await heardOf(await pendingPayment())).toHaveLength(1);
  });
});

describe('an order', () => {
  test.each([
    [{ service: 'down' }, 'unavailable'],
    [{ payments: 'reject' }, 'rejected'],
  ] as const)('with %o is %s, and leaves no trace', async (faults, kind) => {
    const order = paymentOrder();
    await misbehave(faults);
    expect(await errorKindOf(provider.createPayment(order))).toBe(kind);
    await bank.delete('/faults');
    expect(await lookUp(order)).toBeNull();
  });

  test('cannot be looked up while the bank is down, rather than seeming unsent', async () => {
    const payment = await pendingPayment();
    await misbehave({ service: 'down' });
    expect(await errorKindOf(lookUp(payment))).toBe('unavailable');
  });

  test('can time out after it was carried out', async () => {
    const order = paymentOrder();
    await misbehave({ service: 'timeout', payments: 'succeed' });
    expect(await errorKindOf(provider.createPayment(order))).toBe('unknown');
    expect(await lookUp(order)).toMatchObject({ state: 'succeeded' });
  });

  test.each([
    ['honoured', 1],
    ['ignored', 2],
  ] as const)('sent twice with keys %s is taken %i times', async (idempotencyKeys, times) => {
    const order = paymentOrder();
    await misbehave({ idempotencyKeys });
    await Promise.all([provider.createPayment(order), provider.createPayment(order)]);
    expect(await statementLines('payments', order)).toHaveLength(times);
  });

  test('can settle for the wrong amount', async () => {
    const payment = await pendingPayment();
    await bank.post(`/payments/${payment.id}`, { outcome: 'succeeded', amountCents: 1600 });
    expect(await lookUp(payment)).toMatchObject({ state: 'succeeded', amountCents: 1600 });
  });

  test('cannot be decided before it was sent', async () => {
    const refusal = await bank.refused('POST', `/payments/${randomUUID()}`, { outcome: 'failed' });
    expect(refusal.status).toBe(404);
  });
});

describe('after a success', () => {
  test('a refund can fail, and leaves the statement', async () => {
    const payment = await paidPayment();
    const order = { id: randomUUID(), paymentRef: payment.providerRef, amountCents: 556 };
    await provider.createRefund(order);
    expect(await statementLines('payments', payment)).toMatchObject([{ refundedCents: 556 }]);
    await bank.post(`/refunds/${order.id}`, { outcome: 'failed' });
    expect(await provider.getRefund({ ...order, providerRef: null })).toMatchObject({
      state: 'failed',
    });
    expect(await statementLines('payments', payment)).toMatchObject([{ refundedCents: 0 }]);
  });

  test('a payout can be returned, for good', async () => {
    const order = {
      id: randomUUID(),
      accountRef: (await readyAccount()).accountRef,
      amountCents: 1000,
    };
    await provider.createPayout(order);
    for (const outcome of ['succeeded', 'failed'])
      await bank.post(`/payouts/${order.id}`, { outcome });
    await bank.refused('POST', `/payouts/${order.id}`, { outcome: 'succeeded' });
    expect(await heardOf(order)).toHaveLength(2);
    expect(await statementLines('payouts', order)).toMatchObject([{ state: 'failed' }]);
  });

  test('a payment stands', async () => {
    const { id } = await paidPayment();
    expect((await bank.refused('POST', `/payments/${id}`, { outcome: 'failed' })).status).toBe(409);
  });
});

test('an onboarding link works once', async () => {
  const { url } = await onboarding();
  expect([(await fetch(url)).status, (await fetch(url)).status]).toEqual([200, 410]);
});

test('the bank keeps its records across a restart', async () => {
  const payment = await paidPayment();
  await restart();
  await expect
    .poll(() => lookUp(payment))
    .toMatchObject({ state: 'succeeded', providerRef: payment.providerRef });
});
