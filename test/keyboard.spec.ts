import { expect, test } from './support/fixtures.ts';

test.describe('by keyboard @desktop', () => {
  let event;

  test.beforeEach(async ({ owner }) => {
    const contact = await owner.createRecord('contacts', { firstName: 'Kenji', lastName: 'Mori' });
    event = await owner.createRecord('events', { name: 'Summit', clientContactId: contact.id });
  });

  test('an arrow key and Space open a destination, whose heading takes the focus', async ({
    app,
    owner,
  }) => {
    await app.openSignedIn(owner);
    await expect(app.getByRole('heading', 'Today')).toBeFocused();
    await app.getByRole('tab', 'Dashboard').press('ArrowDown');
    await app.page.keyboard.press('Space');
    await expect(app.getByRole('heading', 'Leads')).toBeFocused();
  });

  test('Space completes a task', async ({ app, owner }) => {
    await owner.createRecord('tasks', {
      title: 'Book hall',
      parentType: 'event',
      parentId: event.id,
    });
    await app.openSignedIn(owner, `/events/${event.id}?tab=tasks`);
    await app.getByRole('checkbox', 'Book hall').press('Space');
    await expect.poll(() => owner.listRecords('tasks')).toMatchObject([{ status: 'done' }]);
  });

  test('Back returns the focus to the link that Enter followed', async ({ app, owner }) => {
    await app.openSignedIn(owner, `/events/${event.id}`);
    await app.getByRole('link', 'Kenji Mori').press('Enter');
    await expect(app.getByRole('heading', 'Kenji Mori')).toBeFocused();
    await app.getButton('Back').press('Enter');
    await expect(app.getByRole('link', 'Kenji Mori')).toBeFocused();
  });

  test('Escape closes a menu and returns the focus to its button', async ({ app, owner }) => {
    await app.openSignedIn(owner, `/events/${event.id}`);
    await app.getButton('More actions').press('Enter');
    await expect(app.dialog.locator(':focus')).toBeVisible();
    await app.page.keyboard.press('Escape');
    await expect(app.getButton('More actions')).toBeFocused();
  });

  test('a picker that searches returns the focus to its field', async ({ app, owner }) => {
    await app.openSignedIn(owner, '/leads/new');
    await app.getButton('Contact: Choose').press('Enter');
    await expect(app.dialog.getByRole('searchbox')).toBeFocused();
    await app.page.keyboard.type('Kenji');
    await app.page.keyboard.press('Enter');
    await expect(app.getButton('Contact: Kenji Mori')).toBeFocused();
  });
});
