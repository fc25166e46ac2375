import { startServerProcess } from '../server/test/support/server-process.ts';
import { startSmtpServer } from '../server/test/support/smtp-server.ts';
import { test as base, expect } from './support/fixtures.ts';

const test = base.extend({
  async smtp({ browserName: _browserName }, provide) {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.stop();
  },
  async server({ smtp }, provide) {
    const server = await startServerProcess(smtp.environment);
    await provide(server);
    await server.dispose();
  },
});

test('a member joins by a mailed link, and later resets their password @phone', async ({
  app,
  owner,
  smtp,
}) => {
  const email = 'jon+crm@example.com';
  const openMailedLink = async () =>
    app.page.goto(/http\S+/.exec((await smtp.waitForMail(email)).text)[0]);

  await owner.call('POST', '/v1/invite/send', { email });
  await openMailedLink();
  await app.fillFields({ 'Your name': 'Jon Okafor', 'E-mail': email, Password: 'soon forgotten' });
  await app.pressButton('Join workspace');
  await app.openDestination('Settings');
  await app.pressButton('Sign out');

  await app.fillFields({ 'E-mail': email });
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await expect(app.getField('Code')).toBeVisible();
  await openMailedLink();
  await app.fillFields({ 'New password': 'easy to remember' });
  await app.pressButton('Set password');
  await app.openDestination('Settings');
  await expect(app.getText(email)).toBeVisible();
});
