import { AppPage } from './support/app-page.ts';
import { expect, test } from './support/fixtures.ts';

/** Opens `path` in another tab of the same browser profile. */
async function openTab(app, path) {
  const tab = new AppPage(await app.page.context().newPage());
  await tab.page.goto(new URL(path, app.page.url()).href);
  await expect(tab.page.getByRole('navigation')).toBeVisible();
  return tab;
}

test('a tab follows the tab that syncs, and takes over when that closes @desktop', async ({
  app,
  owner,
}) => {
  await app.openSignedIn(owner, '/leads');
  const secondTab = await openTab(app, '/leads');
  await owner.createRecord('leads', { title: 'Harvest gala' });
  await expect(secondTab.getText('Harvest gala')).toBeVisible();

  await app.page.close();
  await owner.createRecord('leads', { title: 'Winter ball' });
  await expect(secondTab.getText('Winter ball')).toBeVisible();
});
