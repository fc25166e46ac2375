import { ApiClient, TEST_PASSWORD } from '../server/test/support/api-client.ts';
import { AppPage } from './support/app-page.ts';
import { expect, test } from './support/fixtures.ts';

const OWNER_EMAIL = 'asha@example.com';

async function signUpTeammate(server, app) {
  const session = await new ApiClient(server.url).call('POST', '/v1/auth/sign-in', {
    email: OWNER_EMAIL,
    password: TEST_PASSWORD,
  });
  const { inviteCode } = await new ApiClient(server.url, session).call('GET', '/v1/invite');
  await app.page.goto(`${server.url}/sign-up?inviteCode=${inviteCode}`);
  await app.fillFields({
    'Your name': 'Jon Okafor',
    'E-mail': 'jon@example.com',
    Password: TEST_PASSWORD,
  });
  await app.pressButton('Join workspace');
}

async function addFunction(app, dayNumber, fields) {
  await app.pressButton(new RegExp(`^Add: Day ${dayNumber}`));
  await app.fillFields(fields);
  await app.pressButton('Save');
  await expect(app.getText(fields.Title)).toBeVisible();
}

async function expectProfitInReports(app) {
  await app.openDestination('Reports');
  await app.page.getByRole('radio', { name: 'Custom' }).click();
  await app.fillFields({ From: '2031-06-01', To: '2031-06-30' });
  await expect(app.getText('$3,800.00')).toBeVisible();
}

test('a new lead becomes an event with a profit, while a teammate watches', async ({
  server,
  app,
  secondApp,
}) => {
  await test.step('sign up', async () => {
    await app.page.goto(server.url);
    await app.pressButton('Create an account');
    await app.fillFields({
      'Your name': 'Asha Kapoor',
      'E-mail': OWNER_EMAIL,
      Password: TEST_PASSWORD,
      'Business name': 'Juniper Events',
    });
    await app.pressButton('Create workspace');
    await expect(app.getButton('Create event')).toBeVisible();
    await signUpTeammate(server, secondApp);
    await secondApp.openDestination('Leads');
  });

  await test.step('add a lead with a new contact', async () => {
    await app.pressButton('Add lead');
    await app.fillFields({ Title: 'Garden wedding', Value: '6,000', 'Event date': '2031-06-13' });
    await app.pickOption('Contact', 'New contact');
    await app.fillFields({ 'First name': 'Lena', 'Last name': 'Fischer' });
    await app.pressButton('Add contact');
    await app.pressButton('Save');
    await expect(secondApp.page.getByRole('region', { name: 'New leads' })).toContainText(
      'Lena Fischer',
    );
  });

  await test.step('win and convert it', async () => {
    await app.pressButton('Move stage');
    await app.chooseOption('Won');
    if (secondApp.isPhone) await secondApp.openTab('Won');
    await expect(secondApp.page.getByRole('region', { name: 'Won leads' })).toContainText(
      'Garden wedding',
    );
    await secondApp.openDestination('Events');
    await app.pressButton('Convert to event');
    await app.pressButton('Create event');
    await secondApp.openRow('Garden wedding');
  });

  await test.step('plan two days', async () => {
    await app.pressButton('Add day');
    await app.pressButton('Save');
    await addFunction(app, 1, {
      Title: 'Welcome dinner',
      'Start time': '18:00',
      'End time': '22:00',
    });
    await addFunction(app, 2, { Title: 'Ceremony', 'Start time': '15:00', 'End time': '16:00' });
    await expect(secondApp.getText('Ceremony')).toBeVisible();
  });

  await test.step('add services and expenses', async () => {
    await app.openTab('Vendors & Services');
    await app.pressButton('Add service');
    await app.pickOption('From the catalog', 'New service');
    await app.fillFields({ Name: 'Dinner menu', 'Unit price': '62.50' });
    await app.pressButton('Add to catalog');
    await expect(app.getField('Price per unit')).toHaveValue('62.50');
    await app.fillFields({ Quantity: '80' });
    await app.pressButton('Save');
    await app.openTab('Expenses');
    await app.pressButton('Add expense');
    await app.fillFields({ Description: 'Venue deposit', Amount: '1200' });
    await app.getField('Amount').press('Enter');
    await expect(app.getText('Venue deposit')).toBeVisible();
  });

  await test.step('read the profit', () => expectProfitInReports(app));

  await test.step('restart the server and reload', async () => {
    await server.stop();
    await server.start();
    await app.page.reload();
    await expectProfitInReports(app);
  });

  await test.step('sign in on a new device', async () => {
    const context = await app.page.context().browser().newContext();
    const newApp = new AppPage(await context.newPage());
    await newApp.page.goto(server.url);
    await newApp.fillFields({ 'E-mail': OWNER_EMAIL, Password: TEST_PASSWORD });
    await newApp.pressButton('Sign in');
    await expectProfitInReports(newApp);
    await context.close();
  });
});
