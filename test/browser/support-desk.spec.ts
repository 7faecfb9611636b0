import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

test('support reads a dispute, and gives each of the three verdicts', async ({ world, open }) => {
  const { organizer, athletes, callUp, bookings, payment } = await world.paidCallUp({ spots: 3 });
  const [tiago, ines, nuno] = athletes;
  await tiago.post(`/call-ups/${callUp.id}/messages`, {
    clientId: 'one',
    text: 'I am at the gate',
  });
  await world.advanceTo(callUp.startsAt, 60);
  for (const { id } of bookings.slice(1))
    await organizer.post(`/bookings/${id}/disputes`, { reason: 'Did not play' });

  const organizing = await open(organizer, { path: `/c/${callUp.id}` });
  await press(organizing, 'Report problem');
  await organizing.getByRole('textbox', { name: 'What happened?' }).fill('He left at half-time');
  await press(organizing, 'Send to support');
  const playing = await open(tiago, { path: `/c/${callUp.id}` });
  await press(playing, 'Give your side');
  await playing.getByRole('textbox', { name: 'Your side' }).fill('I stayed to the end');
  await press(playing, 'Send to support');
  await expect(playing.getByRole('dialog')).toBeHidden();

  const desk = await open(await world.support(), { path: '/profile' });
  await press(desk, 'Support');
  const caseOf = (name: string) => desk.getByRole('group', { name }).last();
  await caseOf('Tiago Matos').getByText('I stayed to the end').click();
  await expect(desk.getByText('The athlete answered')).toBeVisible();
  await expect(desk.getByText('I am at the gate')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Release to athlete');
  await desk.getByRole('textbox', { name: 'Note for the log' }).fill('The venue confirms it');
  await press(desk, 'Release €15.00');
  await expect(desk.getByText('Support decided')).toBeVisible();
  await press(desk, 'Back');

  for (const [name, absent] of [
    ['Inês Faria', /^No/],
    ['Nuno Reis', /^Yes/],
  ] as const) {
    await caseOf(name).getByRole('button', { name: 'Refund organizer' }).click();
    await expect(desk.getByRole('button', { name: 'Refund €16.50' })).toBeDisabled();
    await desk.getByRole('radio', { name: absent }).click();
    await press(desk, 'Refund €16.50');
    await expect(desk.getByRole('dialog')).toBeHidden();
  }

  expect(await tiago.get('/wallet')).toMatchObject({ availableCents: 1500, pendingCents: 0 });
  expect([await ines.get('/me'), await nuno.get('/me')]).toMatchObject([
    { noShows: 0 },
    { noShows: 1 },
  ]);
  await expect
    .poll(() => organizer.get(`/payments/${payment.id}`))
    .toMatchObject({ refundedCents: 3300 });
});

test('support sends a failed refund again', async ({ world, open }) => {
  const { organizer, callUp, payment } = await world.paidCallUp({ spots: 1, payCents: 1700 });
  await world.console.post('/bank/faults', { refunds: 'fail' });
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  await world.advance(0);
  await world.console.delete('/bank/faults');

  const desk = await open(await world.support(), { path: '/profile' });
  await press(desk, 'Support');
  await desk.getByRole('tab', { name: 'Stuck money' }).click();
  const item = desk.getByRole('group', { name: 'Refund failed' }).filter({ hasText: '€18.70' });
  await expect(item).toBeVisible();
  await expectAccessible(desk);
  await item.getByRole('button', { name: 'Send again' }).click();
  await press(desk, 'Send €18.70');
  await expect
    .poll(() => organizer.get(`/payments/${payment.id}`))
    .toMatchObject({ state: 'refunded' });
  await expect(item).toBeHidden();
});

test('a person is reported and blocked, then suspended, reinstated and unblocked', async ({
  world,
  open,
}) => {
  const [user, offender] = await Promise.all([
    world.signUp(),
    world.signUp({ displayName: 'Zé Bruto' }),
  ]);
  await world.publish(offender);
  const page = await open(user);
  await press(page, 'Campo da Boavista');
  await press(page, 'Zé Bruto');
  await press(page, 'More options');
  await press(page, 'Report this person');
  await press(page, 'Send report');
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Abuse or threats' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('He threatened me');
  await expectAccessible(page);
  await press(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();

  await press(page, 'More options');
  await press(page, 'Block this person');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('You have blocked this person')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No call-ups near you yet')).toBeVisible();

  const desk = await open(await world.support(), { path: '/profile' });
  await press(desk, 'Support');
  await desk.getByRole('tab', { name: 'Moderation' }).click();
  const card = desk.getByRole('group', { name: 'Zé Bruto' });
  await expect(card).toContainText('He threatened me');
  await card.getByRole('button', { name: 'Suspend' }).click();
  await press(desk, 'Suspend account');
  await desk.getByRole('radio', { name: 'Suspended' }).click();
  await card.getByRole('button', { name: 'Reinstate' }).click();
  await press(desk, 'Reinstate account');
  await expect(desk.getByText('Nobody is suspended')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Settings');
  await press(page, 'Blocked people');
  await press(page, 'Unblock Zé Bruto');
  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
});
