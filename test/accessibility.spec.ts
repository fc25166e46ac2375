import { createSample } from '../dev/sample/create-sample.mts';
import { listAxeViolations } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';
import { listPublicPageUrls, listScreenPaths, SIGNED_OUT_PATHS } from './support/screen-paths.ts';

const RENDER_IDLE_MS = 100;

const COLOR_SCHEME_BY_PROJECT = { phone: 'light', desktop: 'dark' };

/** Navigates without a reload, and resolves once the DOM has changed and then stopped changing. */
async function openPath(app, path) {
  await app.page.evaluate(
    ([nextPath, idleMs]) =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), idleMs);
        });
        observer.observe(document.body, { childList: true, subtree: true });
        history.pushState(null, '', nextPath);
        dispatchEvent(new PopStateEvent('popstate'));
      }),
    [path, RENDER_IDLE_MS],
  );
  const heading = app.filterActive(app.page.locator('h1'));
  await expect(heading.filter({ hasNotText: /^(Not found|Syncing)$/ })).toBeVisible();
}

test('axe finds no violation on any screen or public page', async ({ app, server }, testInfo) => {
  test.slow();
  const { page } = app;
  const sample = await createSample(server.url);
  const checkPage = async (label) => expect.soft(await listAxeViolations(page), label).toEqual([]);
  await page.emulateMedia({ colorScheme: COLOR_SCHEME_BY_PROJECT[testInfo.project.name] });

  for (const url of await listPublicPageUrls(sample)) {
    await page.goto(url);
    await checkPage(url);
  }

  await page.goto(`${server.url}/sign-in`);
  await expect(app.getField('Password')).toBeVisible();
  await checkPage('/sign-in');
  for (const path of SIGNED_OUT_PATHS) {
    await openPath(app, path);
    await checkPage(path);
  }

  const screenPaths = await listScreenPaths(sample);
  await app.openSignedIn(sample.owner, '/more');
  await expect(page.getByText(/^Syncing/)).toBeHidden();
  for (const path of screenPaths) {
    await openPath(app, path);
    await checkPage(path);
  }
});

test('axe finds no violation in a picker or a form dialog', async ({ app, owner }, testInfo) => {
  await app.page.emulateMedia({ colorScheme: COLOR_SCHEME_BY_PROJECT[testInfo.project.name] });
  await owner.createRecord('leads', { title: 'Garden wedding' });
  await app.openSignedIn(owner);
  await app.pressButton('Log a call');
  await expect(app.dialog).toContainText('Garden wedding');
  expect(await listAxeViolations(app.page)).toEqual([]);

  await app.chooseOption('Garden wedding');
  await app.fillFields({ Notes: 'Wants a quote' });
  expect(await listAxeViolations(app.page)).toEqual([]);
});
