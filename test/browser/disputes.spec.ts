import type { Page } from '@playwright/test';
import type { World } from '../support/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSupportTab } from './support/support-desk';

/** Disputes outlive their test, so each test identifies its own by a unique `reason`. */
async function createDispute(world: World, reason: string) {
  const { organizer, athletes, callUp, bookings, payment } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, 60);
  const dispute = await organizer.post(`/bookings/${bookings[0].id}/disputes`, { reason });
  return { organizer, athlete: athletes[0], callUp, payment, dispute };
}

function getDisputeCard(page: Page, reason: string) {
  return page.getByRole('group').filter({ hasText: reason });
}

test('the organizer reports a problem and the athlete answers it', async ({ world, open }) => {
  const { organizer, athletes, callUp } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, 60);

  const organizerPage = await open(organizer, { path: `/c/${callUp.id}` });
  await getButton(organizerPage, /^Report problem/).click();
  await organizerPage.getByRole('textbox', { name: 'What happened?' }).fill('He left early');
  await getButton(organizerPage, 'Send to support').click();
  const athletePage = await open(athletes[0], { path: `/c/${callUp.id}` });
  await getButton(athletePage, 'Give your side').click();
  await athletePage.getByRole('textbox', { name: 'Your side' }).fill('I stayed to the end');
  await getButton(athletePage, 'Send to support').click();
  await expect(athletePage.getByRole('dialog')).toBeHidden();

  const admin = await world.support();
  expect((await admin.get('/admin/disputes')).items).toContainEqual(
    expect.objectContaining({ reason: 'He left early', answer: 'I stayed to the end' }),
  );
});

test('a case shows both statements, the timeline and the chat', async ({ world, open }) => {
  const { athlete, callUp, dispute } = await createDispute(world, 'He was late');
  await athlete.post(`/call-ups/${callUp.id}/messages`, { clientId: 'one', text: 'At the gate' });
  await athlete.post(`/disputes/${dispute.id}/answer`, { answer: 'I was on time' });
  const page = await open(await world.support());
  await openSupportTab(page, 'Disputes');

  await page.getByText('He was late').click();

  await expect(page.getByRole('group', { name: /^Rui Lopes$/ })).toContainText('He was late');
  await expect(page.getByRole('group', { name: /^Tiago Matos$/ })).toContainText('I was on time');
  await expect(page.getByText('The athlete answered')).toBeVisible();
  await expect(page.getByText('At the gate')).toBeVisible();
  await expectAccessible(page);
});

test('a release pays the athlete and returns to the list', async ({ world, open }) => {
  const { athlete } = await createDispute(world, 'He played badly');
  const page = await open(await world.support());
  await openSupportTab(page, 'Disputes');
  await page.getByText('He played badly').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();

  await getButton(page, 'Release to athlete').click();
  await getButton(page, 'Release €15.00').click();

  await expect(page.getByRole('tab', { name: 'Disputes' })).toBeVisible();
  await expect(page.getByText('He played badly')).toHaveCount(0);
  expect(await athlete.get('/wallet')).toMatchObject({ availableCents: 1500, pendingCents: 0 });
});

for (const { verdict, reason, absenceAnswer, noShows } of [
  { verdict: 'refund', reason: 'The pitch was closed', absenceAnswer: /^No/, noShows: 0 },
  { verdict: 'no_show', reason: 'He never came', absenceAnswer: /^Yes/, noShows: 1 },
]) {
  test(`a ${verdict} verdict refunds €16.50 and leaves noShows at ${noShows}`, async ({
    world,
    open,
  }) => {
    const { organizer, athlete, payment } = await createDispute(world, reason);
    const page = await open(await world.support());
    await openSupportTab(page, 'Disputes');

    await getButton(getDisputeCard(page, reason), 'Refund organizer').click();
    await expect(getButton(page, 'Refund €16.50')).toBeDisabled();
    await page.getByRole('radio', { name: absenceAnswer }).click();
    await expectAccessible(page);
    await getButton(page, 'Refund €16.50').click();

    await expect
      .poll(() => organizer.get(`/payments/${payment.id}`))
      .toMatchObject({ refundedCents: 1650 });
    expect(await athlete.get('/me')).toMatchObject({ noShows });
  });
}

test("the answer sheet does not truncate the organizer's report", async ({ world, open }) => {
  const reason = 'We waited at the gate for an hour. '.repeat(20).trim();
  const { athlete, callUp } = await createDispute(world, reason);
  const page = await open(athlete, { path: `/c/${callUp.id}` });

  await getButton(page, 'Give your side').click();

  const quote = page.getByRole('dialog').getByText(reason);
  await expect(quote).toBeVisible();
  expect(await quote.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});
