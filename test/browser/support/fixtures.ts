import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { DateTime } from 'luxon';
import type { User } from '../../support/client';
import { allocatePort } from '../../support/ports';
import { fromSource, startNode } from '../../support/processes';
import { dropDatabase, throwawayEnvironment } from '../../support/throwaway';
import { World } from '../../support/world';
import { phone } from './chromium';
import { serveApp } from './site';

export { expect };

export type Open = (
  user?: User,
  options?: BrowserContextOptions & { path?: string },
) => Promise<Page>;

const CALL_UP_LIFETIME = { days: 35 };

/**
 * Returns noon on the first day of a month, after every call-up that exists at `now` has ended.
 * No test then starts near midnight, the end of a month or a daylight saving transition.
 */
function getTestStartTime(now: Date) {
  return DateTime.fromJSDate(now, { zone: 'Europe/Lisbon' })
    .plus(CALL_UP_LIFETIME)
    .startOf('month')
    .plus({ months: 1, hours: 12 })
    .toJSDate();
}

export const test = base.extend<
  { world: World; open: Open },
  { seeded: boolean; running: { world: World; appUrl: string } }
>({
  seeded: [false, { scope: 'worker', option: true }],

  running: [
    async ({ seeded }, use) => {
      const environment = await throwawayEnvironment();
      const appPort = await allocatePort();
      const world = new World(environment);
      const server = startNode(fromSource('dev/server/main.ts'), {
        ...environment,
        DEV_APP_PORT: String(appPort),
        DEV_SEED: String(seeded),
      });
      await server.ready(() => world.anonymous.get('/health'));
      const site = await serveApp(appPort, world.anonymous.baseUrl);
      await use({ world, appUrl: `http://localhost:${appPort}` });
      await server.stop();
      await site.close();
      await dropDatabase(environment.DATABASE_URL);
      expect(server.output().match(/^\{"level":[56]0.*/gm), 'errors in the server log').toBeNull();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A worker's tests share a server and its clock. A seeded server keeps its sample call-ups. */
  async world({ running: { world }, seeded }, use) {
    if (!seeded) await world.advanceTo(getTestStartTime(await world.now()));
    await use(world);
  },

  /** Opens the app on a phone of its own, signed in if a user is given. */
  async open({ browser, running }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (user, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({ ...phone, baseURL: running.appUrl, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      if (user) await signInOnFirstLoad(page, user);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

export async function signInOnFirstLoad(page: Page, { token, id }: Pick<User, 'token' | 'id'>) {
  await page.addInitScript(
    (credential) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem('opened')) return;
      sessionStorage.setItem('opened', 'yes');
      sessionStorage.setItem('credential', credential);
    },
    JSON.stringify({ token, userId: id }),
  );
}

/** A toast fades in, and axe would measure the contrast of its translucent text. */
async function waitForOpaqueToasts(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=toastAnimatedContainer]:has([role=alert])')].every(
      (toast) => getComputedStyle(toast).opacity === '1',
    ),
  );
}

/** Fails on any serious or critical accessibility violation on `page`, once it has loaded. */
export async function expectAccessible(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitForOpaqueToasts(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  expect(seriousViolations).toEqual([]);
}
