import { expect, test } from './support/fixtures.ts';

test('a record is found and opened with the keyboard alone @desktop', async ({ app, owner }) => {
  await owner.createRecord('contacts', { firstName: 'Søren', lastName: 'Łukasik' });
  await owner.createRecord('vendors', { name: 'Sorensen Lighting', category: 'Lighting' });
  await app.openSignedIn(owner, '/contacts');
  await app.getField('Search contacts').focus();

  await app.page.keyboard.press('ControlOrMeta+k');
  await expect(app.getField('Search by name, phone or e-mail')).toBeFocused();
  await app.page.keyboard.type('soren');
  await expect(app.getText('Sorensen Lighting')).toBeVisible();
  await app.page.keyboard.press('ArrowDown');
  await app.page.keyboard.press('Enter');

  await expect(app.getByRole('heading', 'Sorensen Lighting')).toBeVisible();
});

test('the search shortcut leaves an open dialog and its text alone @desktop', async ({
  app,
  owner,
}) => {
  await app.openSignedIn(owner, '/leads/new');
  await app.pickOption('Contact', 'New contact');
  await app.fillFields({ 'First name': 'Meera' });

  await app.page.keyboard.press('ControlOrMeta+k');
  await app.pressButton('Add contact');

  await expect(app.getButton('Contact: Meera')).toBeVisible();
});
