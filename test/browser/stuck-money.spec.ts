import type { Page } from '@playwright/test';
import { formatPaymentReference } from '@reforco/contract';
import { buildMbWayPayment } from '../support/mb-way';
import type { World } from '../support/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSupportTab } from './support/support-desk';

/** Other tests leave items in the list, so each test identifies its own by a unique `amount`. */
function getItemCard(page: Page, title: string, amount: string) {
  return page.getByRole('group', { name: title }).filter({ hasText: amount });
}

async function createFailedRefund(world: World, payCents: number) {
  const { organizer, callUp, payment } = await world.paidCallUp({ spots: 1, payCents });
  await world.console.post('/bank/faults', { refunds: 'fail' });
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  await world.advance(0);
  await world.console.delete('/bank/faults');
  return { organizer, payment };
}

test('support retries a failed refund', async ({ world, open }) => {
  const { organizer, payment } = await createFailedRefund(world, 1700);
  const page = await open(await world.support());
  await openSupportTab(page, 'Money');
  await expect(page.getByRole('tab', { name: /^Money \(\d+\)$/ })).toBeVisible();
  await expectAccessible(page);

  await getButton(getItemCard(page, 'Refund failed', '€18.70'), 'Send again').click();
  await getButton(page, 'Send €18.70').click();

  await expect
    .poll(() => organizer.get(`/payments/${payment.id}`))
    .toMatchObject({ state: 'refunded' });
});

test('support settles the difference of a payout sent for the wrong amount', async ({
  world,
  open,
}) => {
  const [athlete] = (await world.completedCallUp({ spots: 1 })).athletes;
  await world.setUpPayouts(athlete);
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1450 });
  await world.advance(0);
  await world.console.post(`/bank/payouts/${payout.id}`, {
    outcome: 'succeeded',
    amountCents: 1350,
  });
  await world.advance(0);
  const page = await open(await world.support());
  await openSupportTab(page, 'Money');
  const card = getItemCard(page, 'Wrong amount', '€14.50');
  await expect(card).toContainText('€1.00 less than we asked for');

  await getButton(card, 'Settle the difference').click();
  await page.getByRole('textbox', { name: 'Internal note' }).fill('Sent by bank transfer');
  await getButton(page, 'Record €1.00 as settled').click();

  await expect
    .poll(() => world.sql('select note from applied_remedies where item_id = $1', [payout.id]))
    .toEqual([{ note: 'Sent by bank transfer' }]);
});

test('support checks an overdue payment with the provider in one tap', async ({ world, open }) => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1, payCents: 1900 });
  await organizer.post('/payments', buildMbWayPayment(callUp));
  await world.advance(60);
  const page = await open(await world.support());
  await openSupportTab(page, 'Money');

  const card = getItemCard(page, 'Payment unanswered', '€20.90');
  await getButton(card, 'Check with the provider').click();

  await expect(page.getByText(/^Checked/)).toBeVisible();
});

test('an admin is told that a colleague must settle their own money', async ({ world, open }) => {
  const { organizer, payment } = await createFailedRefund(world, 2300);
  await world.sql('update users set admin = true where id = $1', [organizer.id]);
  const page = await open(organizer);

  await openSupportTab(page, 'Money');

  const card = page.getByRole('group').filter({ hasText: formatPaymentReference(payment.id) });
  await expect(card).toContainText('This money is yours, so a colleague must settle it');
  await expect(card.getByRole('button')).toHaveCount(0);
});
