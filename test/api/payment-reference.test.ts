import { formatPaymentReference } from '@reforco/contract';
import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { disputedCallUp } from '../support/disputes';
import { waitUntil } from '../support/wait-until';

const world = await startWorld();
const support = await world.support();

test("a reference is the first eight digits of the payment's id", () => {
  expect(formatPaymentReference('3f2a91bc-5d1e-4c7a-9b08-6e4f2d7c1a30')).toBe('#3F2A-91BC');
});

test('the mailed receipt shows the reference', async () => {
  const { organizer, payment } = await world.paidCallUp({ spots: 1 });

  const receipt = await waitUntil(async () =>
    (await world.mailTo(organizer.email)).find(({ subject }) => /receipt/.test(subject)),
  );

  expect(receipt.text).toContain(formatPaymentReference(payment.id));
});

test("the athlete's earnings statement shows the reference", async () => {
  const year = (await world.now()).getUTCFullYear() + 1;
  await world.advanceTo(`${year}-03-01T12:00:00Z`);
  const { athletes, payment } = await world.completedCallUp({ spots: 1 });

  const csv = await athletes[0].get(`/wallet/statement.csv?year=${year}`);

  expect(csv).toContain(`;15,00;${formatPaymentReference(payment.id)}\r\n`);
});

test('a dispute names its payment to support', async () => {
  const { dispute, payment } = await disputedCallUp(world);

  const disputeCase = await support.get(`/admin/disputes/${dispute.id}`);

  expect(disputeCase.paymentId).toBe(payment.id);
});
