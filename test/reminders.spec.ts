import { AppPage } from './support/app-page.ts';
import { expect, test } from './support/fixtures.ts';

async function createTasks(owner, titles) {
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  const dueAt = new Date(Date.now() + 10 * 60_000).toISOString();
  for (const title of titles) {
    await owner.createRecord('tasks', {
      title,
      parentType: 'lead',
      parentId: lead.id,
      dueAt,
      reminderMinutes: 5,
    });
  }
}

/** Returns a live list of the titles of the real notifications that any tab raises. */
async function recordNotifications(context) {
  const titles = [];
  await context.exposeFunction('reportNotification', (title) => titles.push(title));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.reportNotification(title);
      }
    };
  });
  return titles;
}

test('acceptance check 6: only the open task notifies, once across two tabs @desktop', async ({
  app,
  context,
  owner,
  page,
}) => {
  await createTasks(owner, ['Call the florist', 'Book the band']);
  await context.grantPermissions(['notifications']);
  const titles = await recordNotifications(context);
  await page.clock.install();
  await app.openSignedIn(owner, '/tasks');
  const secondTab = new AppPage(await context.newPage());
  await secondTab.page.goto(`${owner.url}/tasks`);
  await secondTab.getByRole('checkbox', 'Book the band').click();
  await expect(secondTab.getText('Book the band')).toBeHidden();
  await expect(app.getText('Book the band')).toBeHidden();

  await page.clock.fastForward('03:00');
  expect(titles).toEqual([]);
  await page.clock.fastForward('02:00');
  await expect.poll(() => titles).toEqual(['Call the florist']);
  await page.clock.fastForward('10:00');
  expect(titles).toEqual(['Call the florist']);
});

test('without permission a reminder appears in the page and opens its task @phone', async ({
  app,
  owner,
  page,
}) => {
  await createTasks(owner, ['Call the florist']);
  await page.clock.install();
  await app.openSignedIn(owner, '/tasks');
  await expect(app.getText('Call the florist')).toBeVisible();
  await app.openDestination('More');

  await page.clock.fastForward('05:00');
  await app.pressButton('Open');
  await expect(app.getByRole('heading', 'Call the florist')).toBeVisible();
});
