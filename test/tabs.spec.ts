import { TEST_PASSWORD } from '../server/test/support/api-client.ts';
import { AppPage } from './support/app-page.ts';
import { expect, test } from './support/fixtures.ts';

/** Opens the pipeline in two tabs of one browser profile. The first, `app`, owns the copy. */
async function openSecondTab(app, owner) {
  await app.openSignedIn(owner, '/leads');
  const secondTab = new AppPage(await app.page.context().newPage());
  await secondTab.page.goto(app.page.url());
  await expect(secondTab.page.getByRole('navigation')).toBeVisible();
  return secondTab;
}

async function expectNewLeadIn(tabs, owner, title) {
  await owner.createRecord('leads', { title });
  for (const tab of tabs) await expect(tab.getText(title)).toBeVisible();
}

/** Automation keeps a page from freezing, so the lifecycle event is raised directly. */
function dispatchLifecycleEvent(tab, eventName) {
  return tab.page.evaluate((name) => document.dispatchEvent(new Event(name)), eventName);
}

test('changes reach every tab, also after the syncing tab freezes or closes @desktop', async ({
  app,
  owner,
}) => {
  const secondTab = await openSecondTab(app, owner);
  await expectNewLeadIn([app, secondTab], owner, 'Harvest gala');

  await dispatchLifecycleEvent(app, 'freeze');
  await expectNewLeadIn([secondTab], owner, 'Winter ball');
  expect(secondTab.page.workers()).toHaveLength(1);
  await dispatchLifecycleEvent(app, 'resume');

  await secondTab.page.close();
  await expectNewLeadIn([app], owner, 'Spring launch');
});

test('two tabs that meet an expired token together both save @desktop', async ({
  app,
  owner,
  context,
}) => {
  const tabs = [app, await openSecondTab(app, owner)];
  for (const [index, tab] of tabs.entries()) {
    await tab.pressButton('Add lead');
    await tab.fillFields({ Title: `Lead ${index}` });
  }
  const error = { code: 'unauthenticated', message: 'The token has expired.' };
  await context.route('**/v1/**', (route) =>
    route.request().headers().authorization === `Bearer ${owner.token}`
      ? route.fulfill({ status: 401, json: { error } })
      : route.continue(),
  );

  await Promise.all(tabs.map((tab) => tab.getField('Title').press('Enter')));
  for (const [index, tab] of tabs.entries())
    await expect(tab.getText(`Lead ${index}`)).toBeVisible();
});

test('signing out and in reaches every tab @desktop', async ({ app, owner }) => {
  await owner.createRecord('leads', { title: 'Harvest gala' });
  const secondTab = await openSecondTab(app, owner);
  await secondTab.openDestination('Settings');
  await secondTab.pressButton('Sign out');
  await expect(app.getButton('Sign in')).toBeVisible();

  await secondTab.fillFields({ 'E-mail': owner.member.email, Password: TEST_PASSWORD });
  await secondTab.pressButton('Sign in');
  for (const tab of [app, secondTab]) {
    await tab.openDestination('Leads');
    await expect(tab.getText('Harvest gala')).toBeVisible();
  }
});
