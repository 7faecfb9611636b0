import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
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

const PAST_EVERY_CALL_UP_MINUTES = 35 * 24 * 60;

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

  /** A worker's tests share a server, so each starts after the call-ups of the others are over. */
  async world({ running: { world } }, use) {
    await use(world);
    await world.advance(PAST_EVERY_CALL_UP_MINUTES);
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

/** Fails on any serious or critical accessibility fault in what the page shows. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  expect(faults).toEqual([]);
}
