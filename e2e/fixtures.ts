import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../server/src/testing/test-server';
import { makeSociety, type TestSociety } from '../server/src/testing/test-society';
import { signInOnScreen } from './browser';

interface Fixtures {
  society: TestSociety;
  /** Opens an address on a new phone. A script error or a request to another origin fails the test. */
  newPhone(address: string): Promise<Page>;
  /** A new phone on which this person has signed in. */
  phoneOf(person: { phone: string }): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer & { address: string } }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      let aheadMs = 0;
      const webFolder = fileURLToPath(new URL('../app/dist', import.meta.url));
      const server = await startTestServer({ webFolder, clock: () => Date.now() + aheadMs });
      const pass = (ms: number): void => {
        aheadMs += ms;
      };
      await use({ ...server, pass, address: await server.listen('127.0.0.1', 0) });
      await server.close();
    },
    { scope: 'worker' },
  ],

  society: async ({ server }, use) => use(await makeSociety(server)),

  async newPhone({ browser }, use) {
    const faults: string[] = [];
    await use(async (address) => {
      const context = await browser.newContext({ permissions: ['notifications', 'camera'] });
      const { origin } = new URL(address);
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(origin)) faults.push(request.url());
      });
      const page = await context.newPage();
      await page.goto(address);
      return page;
    });
    for (const context of browser.contexts()) await context.close();
    expect(faults).toEqual([]);
  },

  phoneOf: ({ server, newPhone }, use) =>
    use(async ({ phone }) => {
      const page = await newPhone(server.address);
      await signInOnScreen(page, phone, async () => server.codes.get(phone));
      await page.getByRole('textbox', { name: '6 अंकों का कोड' }).waitFor({ state: 'detached' });
      return page;
    }),
});

export function notificationsOn(page: Page): Promise<{ title: string; body: string }[]> {
  return page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => ({ title, body }));
  });
}

/** Resolves once the service worker holds the whole app. */
export async function installed(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

/** Just after a screen closes the app steps back in history, which cancels a reload begun in that instant. */
export function reload(page: Page): Promise<void> {
  return expect(() => page.reload()).toPass({ timeout: 30_000 });
}
