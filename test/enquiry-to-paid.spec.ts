import { expect, test } from './support/fixtures.ts';

function readLink(app) {
  return app.getText(/^http/).textContent();
}

/** Matches a tile or a table row, whose text is its label followed by its figures. */
function expectFigures(app, ...texts) {
  return expect(app.getText(texts.join(''))).toBeVisible();
}

test("a stranger's enquiry becomes a paid deposit in Reports @phone", async ({
  owner,
  app,
  secondApp: stranger,
}) => {
  await test.step('the stranger sends an enquiry', async () => {
    await app.openSignedIn(owner);
    await app.openDestination('Settings');
    await app.openRow('Enquiry form');
    await app.pressButton('Create link');
    await stranger.page.goto(await readLink(app));
    await stranger.fillFields({
      'Your name': 'Lena Fischer',
      'E-mail': 'lena@example.com',
      'What are you planning?': 'Garden wedding',
      Date: '2091-06-13',
    });
    await stranger.pressButton('Send enquiry');
    await expect(stranger.getText('Your enquiry has been sent.')).toBeVisible();
  });

  await test.step('the planner issues a quote', async () => {
    await app.openDestination('Dashboard');
    await app.openRow('Garden wedding');
    await app.pressButton('Add: Quotes');
    await app.pressButton('Add line');
    await app.fillFields({
      Description: 'Dinner',
      'Price per unit': '62.50',
      Quantity: '80',
      'Tax rate (%)': '20',
    });
    await app.pressButton('Done');
    await app.pressButton('Save draft');
    await app.pressButton('Issue quote');
    await app.pressButton('Issue');
  });

  await test.step('the stranger accepts it', async () => {
    await stranger.page.goto(await readLink(app));
    await expect(stranger.getText('$6,000.00')).toBeVisible();
    await stranger.fillFields({ 'Your full name': 'Lena Fischer' });
    await stranger.pressButton('Accept quote');
    await expect(app.getText('Accepted')).toBeVisible();
  });

  await test.step('the lead becomes an event', async () => {
    await app.pressButton('Back');
    await app.pressButton('Convert to event');
    await app.pressButton('Create event');
    await app.openTab('Expenses');
    await app.pressButton('Add expense');
    await app.fillFields({ Description: 'Venue deposit', Amount: '1200', 'Paid on': '2091-06-02' });
    await app.pressButton('Save');
  });

  await test.step('the planner issues a deposit invoice', async () => {
    await app.openTab('Billing');
    await app.pressButton('Split into parts');
    await app.pressButton('Create invoices');
    await app.pressButton('Issue invoice');
    await app.pressButton('Issue');
    await stranger.page.goto(await readLink(app));
    await expect(stranger.getText('$1,800.00')).toBeVisible();
  });

  await test.step('the planner records its payment', async () => {
    await app.pressButton('Record payment');
    await expect(app.getField('Amount')).toHaveValue('1800');
    await app.fillFields({ 'Received on': '2091-06-01' });
    await app.pressButton('Save');
    await expect(app.getText('Paid')).toBeVisible();
    await stranger.page.reload();
    await expect(stranger.getText('Paid')).toBeVisible();
  });

  await test.step('Reports show profit without tax, cash and what is still owed', async () => {
    await app.openDestination('Reports');
    await app.getByRole('radio', 'Custom').click();
    await app.fillFields({ From: '2091-06-01', To: '2091-06-30' });
    await expectFigures(app, 'Total in USD', '$5,000.00', '$1,200.00', '$3,800.00');
    await expectFigures(app, 'June 2091', '$1,800.00', '$1,200.00', '$600.00');
    await expect(app.getButton(/^Lena Fischer.*\$4,200$/)).toBeVisible();
  });
});
