import { expect, test } from './support/fixtures.ts';

async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
    .toBe(true);
}

test('acceptance check 10: offline, Leads shows the cached list with "+" disabled @phone', async ({
  app,
  owner,
  context,
}) => {
  await owner.createRecord('leads', { title: 'Harvest gala' });
  await app.openSignedIn(owner);
  await waitForServiceWorker(app.page);

  await context.setOffline(true);
  await expect(app.getText(/^Offline/)).toBeVisible();
  await app.openDestination('Leads');
  await expect(app.page).toHaveURL(/leads/);
  await app.page.reload();
  await expect(app.getText('Harvest gala')).toBeVisible();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await expect(app.getButton('Add lead')).toBeDisabled();

  await context.setOffline(false);
  await expect(app.getButton('Add lead')).toBeEnabled();
});

test('an open form keeps its text while the server is down @phone', async ({
  app,
  owner,
  server,
}) => {
  await app.openSignedIn(owner, '/leads/new');
  await app.fillFields({ Title: 'Winter ball' });
  await waitForServiceWorker(app.page);
  await server.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await server.start();
  await expect(app.getText(/^Offline/)).toBeHidden();
  await expect(app.getField('Title')).toHaveValue('Winter ball');
});

test('the service worker leaves the API and public pages to the server @desktop', async ({
  app,
  owner,
}) => {
  await app.openSignedIn(owner);
  await waitForServiceWorker(app.page);
  for (const path of ['/v1/health', '/s/unknown']) {
    const response = await app.page.goto(owner.url + path);
    expect(response.fromServiceWorker()).toBe(false);
  }
});

test('a visit without signing in starts no worker @desktop', async ({ app, server, context }) => {
  await app.page.goto(server.url);
  await expect(app.getButton('Sign in')).toBeVisible();
  expect([...context.serviceWorkers(), ...app.page.workers()]).toEqual([]);
});

test('a browser without file storage keeps the copy in memory @desktop', async ({ app, owner }) => {
  await owner.createRecord('leads', { title: 'Harvest gala' });
  await app.page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await app.openSignedIn(owner, '/leads');
  await expect(app.getText('Harvest gala')).toBeVisible();
  expect(await app.page.workers()[0].evaluate(() => self.name)).toBe('memory');
});
