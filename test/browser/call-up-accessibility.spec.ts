import { buildMbWayPayment } from '../support/mb-way';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';
import { buildCallUpPath } from './support/paths';

const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 420 };

async function expectSheetAccessible(page, buttonName) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog').getByRole('heading')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test("the athlete's call-up and its application sheet are accessible", async ({ world, open }) => {
  const callUp = await world.publish(await world.signUp());
  const page = await open(await world.signUp(), { path: buildCallUpPath(callUp) });
  await expect(getButton(page, 'Apply')).toBeVisible();

  await expectAccessible(page);
  await expectSheetAccessible(page, 'Apply');
});

test("the organizer's sheets before payment are accessible", async ({ world, open }) => {
  const organizer = await world.signUp();
  const page = await open(organizer, { path: buildCallUpPath(await world.publish(organizer)) });

  await expectSheetAccessible(page, /^Raise the pay/);
  await expectSheetAccessible(page, /^Cancel call-up/);
});

test("the organizer's sheets after the start are accessible", async ({ world, open }) => {
  const { organizer, callUp } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, 10);
  const page = await open(organizer, { path: buildCallUpPath(callUp) });

  await expectSheetAccessible(page, 'Report problem');
  await expectSheetAccessible(page, 'Confirm match');
});

test('the MB Way wait and its result are accessible', async ({ world, open }) => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const payment = await organizer.post('/payments', buildMbWayPayment(callUp));
  const page = await open(organizer, { path: buildCallUpPath(callUp) });
  await getButton(page, 'Resume payment').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessible(page);

  await world.bankDecides('payments', payment.id);
  await expect(getButton(page, 'View receipt')).toBeVisible();
  await expectAccessible(page);
});

test('the focused field and its hint stay in view when the keyboard opens', async ({
  world,
  open,
}) => {
  const page = await open(await world.signUp());
  await getButton(page, 'Create a call-up').click();
  await page.getByLabel('Pay per player').click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByLabel('Pay per player')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('The athlete gets all of it')).toBeInViewport({ ratio: 1 });
});
