import { expect, test } from './support/fixtures.ts';

/** Every screen that shows a range of dates throws while `window.isDateRangeBroken` is true. */
function breakDateRanges(page) {
  return page.evaluate(() => {
    window.isDateRangeBroken = true;
    // The fixture fails a test that logs an error.
    console.error = () => {};
    Intl.DateTimeFormat.prototype.formatRange = () => {
      if (window.isDateRangeBroken) throw new Error('Injected failure');
      return 'Mar 1 – 2';
    };
  });
}

test.beforeEach(async ({ app, owner }) => {
  // In the past, so that the Dashboard does not list it.
  const event = await owner.createRecord('events', { name: 'Summit' });
  for (const date of ['2020-03-01', '2020-03-02'])
    await owner.createRecord('event-days', { eventId: event.id, date });
  await app.openSignedIn(owner);
  await breakDateRanges(app.page);
});

test('the navigation still works after a screen throws @desktop', async ({ app }) => {
  await app.openDestination('Events');
  await expect(app.getText('This screen could not be shown')).toBeVisible();
  await app.openDestination('Leads');
  await expect(app.getByRole('heading', 'Leads')).toBeVisible();
});

test('Try again renders the screen that threw @desktop', async ({ app }) => {
  await app.openDestination('Events');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.page.evaluate(() => (window.isDateRangeBroken = false));
  await app.pressButton('Try again');
  await expect(app.getText('Summit')).toBeVisible();
});

test('an error outside every screen offers a way back to the Dashboard @desktop', async ({
  app,
}) => {
  await app.pressButton('Add a receipt');
  await app.dialog.getByRole('searchbox').fill('Summit');
  await app.pressButton('Go to Dashboard');
  await expect(app.getByRole('heading', 'Today')).toBeVisible();
});
