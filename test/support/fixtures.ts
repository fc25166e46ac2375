import { test as base, expect } from '@playwright/test';
import { signUpOwner } from '../../server/test/support/api-client.ts';
import { startServerProcess } from '../../server/test/support/server-process.ts';
import { AppPage } from './app-page.ts';

/** Fails the test on an uncaught exception or a logged error or warning. Failed requests are expected. */
async function provideAppPage(page, provide) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  await provide(new AppPage(page));
  expect(errors).toEqual([]);
}

export const test = base.extend({
  /** The production server with the production build. Each test has its own. */
  async server({ browserName: _browserName }, provide) {
    const server = await startServerProcess();
    await provide(server);
    await server.dispose();
  },
  /** The API client of a new workspace's Owner. */
  owner: async ({ server }, provide) => provide(await signUpOwner(server.url)),
  app: ({ page }, provide) => provideAppPage(page, provide),
  /** A second device, with its own storage. */
  async secondApp({ browser }, provide) {
    const context = await browser.newContext();
    await provideAppPage(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
