import { expect, test } from './support/fixtures.ts';

test("the browser's Back button retraces the screens @desktop", async ({ app, owner }) => {
  await owner.createRecord('events', { name: 'Partner summit' });
  await app.openSignedIn(owner);
  await app.openDestination('Events');
  await app.openRow('Partner summit');
  await app.openTab('Expenses');
  await app.page.goBack();
  await expect(app.getByRole('heading', 'Events')).toBeVisible();
  await app.page.goBack();
  await expect(app.getByRole('heading', 'Today')).toBeVisible();
});

test('leaving a changed form asks first @phone', async ({ app, owner }) => {
  await app.openSignedIn(owner, '/leads/new');
  await app.fillFields({ Title: 'Half-typed' });
  await app.openDestination('Events');
  await app.pressButton('Keep editing');
  await expect(app.getField('Title')).toHaveValue('Half-typed');
  await app.openDestination('Events');
  await app.pressButton('Discard');
  await expect(app.page).toHaveURL(/\/events$/);
});

// A list whose rows measure 0 px renders all of them.
test("a covered list keeps its rows' height @phone", async ({ app, owner }) => {
  await owner.createRecord('contacts', { firstName: 'Lena' });
  await app.openSignedIn(owner, '/contacts');
  await app.openRow('Lena');
  const coveredRow = app.page.locator('[inert]').getByText('Lena');
  expect(await coveredRow.evaluate((row) => row.clientHeight)).toBeGreaterThan(0);
});
