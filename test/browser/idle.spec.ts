import {
  getCommitCount,
  installCommitCounter,
  isLongPoll,
  recordRequests,
} from './support/activity';
import { expect, test } from './support/fixtures';

test('an idle Home has no timer that re-renders or sends a request', async ({ world, open }) => {
  // Dates re-render on the hour, so the test starts just after one.
  await world.advance(61 - (await world.now()).getMinutes());
  await world.publish(await world.signUp());
  const page = await open(await world.signUp());
  await page.clock.install();
  await installCommitCounter(page);
  await expect(page.getByText('Campo da Boavista')).toBeVisible();
  expect(await getCommitCount(page)).toBeGreaterThan(0);

  // Retried until start-up has finished. A periodic timer fails every attempt.
  await expect(async () => {
    const commitCount = await getCommitCount(page);
    const requests = recordRequests(page);
    await page.clock.runFor('02:00');

    expect(await getCommitCount(page)).toBe(commitCount);
    expect(requests.filter((url) => !isLongPoll(url))).toEqual([]);
  }).toPass({ timeout: 12_000, intervals: [500] });
});
