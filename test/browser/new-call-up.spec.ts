import { distanceKm } from '@reforco/contract';
import { DateTime } from 'luxon';
import { lisbon, pontaDelgada } from '../support/places';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const getField = (page, label) => page.getByLabel(label, { exact: true });
const inLisbon = (instant) => DateTime.fromJSDate(new Date(instant), { zone: 'Europe/Lisbon' });

async function selectOption(page, label, option) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(getButton(page, `${label}: ${option}`)).toBeVisible();
}

async function publishCallUp(page, organizer) {
  await getButton(page, 'Publish').click();
  await expect(getButton(page, /^Invite athletes/)).toBeVisible();
  return (await organizer.get('/me/call-ups?state=open')).items.at(-1);
}

/** The coming last Sunday of a month, which is when the clocks change. */
function nextClockChange(now, month) {
  return [0, 1]
    .map((years) => DateTime.utc(now.getUTCFullYear() + years, month, 31))
    .map((lastDay) => lastDay.minus({ days: lastDay.weekday % 7 }))
    .find((sunday) => sunday.minus({ days: 2 }).toJSDate() > now);
}

test('check 2: a soccer call-up for 2 spots at €15 shows €33.00 at Payment', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
  const day = inLisbon(await world.hoursFromNow(48)).toISODate();
  const page = await open(organizer);
  await getButton(page, /^New call-up/).click();
  await selectOption(page, 'Sport', 'Soccer');
  await selectOption(page, 'Position', 'Goalkeeper');
  await page.getByRole('searchbox', { name: 'Venue' }).fill('odivelas');
  await getButton(page, /^Odivelas/)
    .first()
    .click();
  await getButton(page, 'Use this spot').click();
  await getField(page, 'Date').fill(day);
  await getField(page, 'Time').fill('21:00');
  await getButton(page, 'Increase: Spots').click();
  await getField(page, 'Pay per player').fill('15');
  await expect(page.getByRole('status').filter({ hasText: 'Total' })).toContainText('€33.00');
  await expectAccessible(page);

  const callUp = await publishCallUp(page, organizer);
  expect(callUp).toMatchObject({
    sport: 'soccer',
    position: 'goalkeeper',
    spots: 2,
    payCents: 1500,
  });
  expect(inLisbon(callUp.startsAt).toFormat('yyyy-MM-dd HH:mm')).toBe(`${day} 21:00`);
  for (const athlete of await Promise.all([world.signUp(), world.signUp()]))
    await world.recruit(organizer, callUp, athlete);
  await getButton(page, 'Confirm and pay · €33.00').click();
  await expect(page.getByRole('heading', { name: 'Payment' })).toBeVisible();
  await expect(getVisibleText(page, 'Total€33.00')).toBeVisible();
});

test('each fault shows at its field, a pin stands in for an address, and nothing typed is lost', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ sports: [] });
  const page = await open(organizer);
  const faults = page.getByRole('alert');
  await getButton(page, 'Create a call-up').click();
  await page.getByRole('searchbox', { name: 'Venue' }).fill('Ringue do Zeca');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, 'Keep editing')).toBeHidden();
  await getField(page, 'Notes (optional)').fill('⚽'.repeat(301));
  await getField(page, 'Pay per player').fill('1.000');
  await getButton(page, 'Publish').click();
  await expect(faults).toHaveText([
    'Choose a sport',
    'Choose a place',
    'Choose a date and a time',
    /can be read in two ways/,
    'Use at most 300 characters',
  ]);
  await expect(faults.first()).toBeInViewport();

  await selectOption(page, 'Sport', 'Futsal');
  await expect(page.getByText('Address not found, drop a pin')).toBeVisible();
  await getButton(page, 'Drop a pin').click();
  await page.getByLabel('Map: tap to drop the pin').click({ position: { x: 80, y: 100 } });
  await getButton(page, 'Use this spot').click();
  const soon = inLisbon(await world.hoursFromNow(0.5));
  await getField(page, 'Date').fill(soon.toISODate());
  await getField(page, 'Time').fill(soon.toFormat('HH:mm'));
  await getField(page, 'Pay per player').fill('4,99');
  await getField(page, 'Notes (optional)').fill('⚽'.repeat(300));
  await expect(faults).toHaveText([/at least 1 hour from now/, 'The pay must be from €5 to €200']);

  await getField(page, 'Pay per player').fill('12,5');
  await getField(page, 'Time').fill('20:00');
  await getField(page, 'Date').fill(soon.plus({ days: 31 }).toISODate());
  await expect(faults).toHaveText([/at most 30 days from now/]);
  await getField(page, 'Date').fill(soon.plus({ days: 2 }).toISODate());

  const callUp = await publishCallUp(page, organizer);
  expect(callUp).toMatchObject({
    venueName: 'Ringue do Zeca',
    payCents: 1250,
    notes: '⚽'.repeat(300),
  });
  expect([callUp.lat > lisbon.lat, callUp.lng < lisbon.lng]).toEqual([true, true]);
  expect(distanceKm(lisbon, callUp)).toBeLessThan(6);
});

test("last week's game is published again within three taps of Home", async ({ world, open }) => {
  const change = nextClockChange(await world.now(), 3);
  await world.advanceTo(change.minus({ days: 2 }).toJSDate());
  const startsAt = change.minus({ hours: 3 }).toISO();
  const { organizer, callUp } = await world.completedCallUp({
    startsAt,
    spots: 1,
    payCents: 1250,
    notes: 'White shirt',
  });
  const page = await open(organizer);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Repeat your last game/).click();
  const repeated = await publishCallUp(page, organizer);

  expect(await page.evaluate(() => window.taps)).toBe(2);
  const { sport, position, venueName, lat, lng, durationMin, spots, payCents, notes } = callUp;
  expect(repeated).toMatchObject({ sport, position, venueName, lat, lng });
  expect(repeated).toMatchObject({ durationMin, spots, payCents, notes });
  // Still 21:00 in Lisbon, though the clocks went forward in between.
  expect(repeated.startsAt).toBe(change.plus({ days: 6, hours: 20 }).toISO());
});

test("the time is the venue's: one that is skipped is refused, and one that repeats is asked about", async ({
  world,
  open,
}) => {
  const forward = nextClockChange(await world.now(), 3);
  const back = nextClockChange(forward.toJSDate(), 10);
  await world.advanceTo(forward.minus({ days: 2 }).toJSDate());
  const organizer = await world.signUp();
  await world.publish(organizer, { venueName: 'Campo de São Roque', ...pontaDelgada });
  const page = await open(organizer, { path: '/?push=denied' });
  await getButton(page, 'Create a call-up').click();
  await getButton(page, /^Campo de São Roque/).click();
  await expect(page.getByText('Local time at the venue (Azores)')).toBeVisible();
  await getField(page, 'Pay per player').fill('15');
  await getField(page, 'Date').fill(forward.toISODate());
  await getField(page, 'Time').fill('00:30');
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText(/That time does not exist there/);

  await world.advanceTo(back.minus({ days: 2 }).toJSDate());
  await getField(page, 'Date').fill(back.toISODate());
  await expect(page.getByRole('alert')).toHaveText(/That time happens twice/);
  await expect(getField(page, 'Date')).toHaveAttribute('min', /-10-/);
  await page.getByRole('radio', { name: 'The second' }).click();
  expect((await publishCallUp(page, organizer)).startsAt).toBe(back.plus({ minutes: 90 }).toISO());
});
