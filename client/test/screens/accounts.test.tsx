import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiClient, TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import { fillFields, findButton, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

function signIn({ url, member }, password = TEST_PASSWORD) {
  return new ApiClient(url).send('POST', '/v1/auth/sign-in', { email: member.email, password });
}

describe('Settings', () => {
  test('the Owner renames the workspace', async () => {
    await renderApp(await createOwner(), '/settings');
    await pressButton(/^Workspace/);
    await fillFields({ 'Business name': 'Aster Events' });
    await pressButton('Save');
    expect(await screen.findByText('Aster Events · USD')).toBeOnTheScreen();
  });

  test("a Member is not offered the workspace's settings", async () => {
    await renderApp(await (await createOwner()).inviteMember(), '/settings');
    await findButton(/^Profile/);
    expect(screen.queryByRole('button', { name: /^Workspace|Delete workspace/ })).toBeNull();
  });

  test('a member turns task e-mails off', async () => {
    const owner = await createOwner();
    await renderApp(owner, '/settings/profile');
    await fireEvent(await screen.findByLabelText('Task e-mails'), 'valueChange', false);
    await pressButton('Save');
    await findButton(/^Profile/);
    expect((await owner.getRecord('members', owner.member.id)).isTaskMailEnabled).toBe(false);
  });

  test('a wrong current password is shown, and can be corrected', async () => {
    const owner = await createOwner();
    await renderApp(owner, '/settings/password');
    await fillFields({ 'Current password': 'wrong', 'New password': 'a new password' });
    await pressButton('Save');
    await screen.findByText('This is not your current password.');

    await fillFields({ 'Current password': TEST_PASSWORD });
    await pressButton('Save');
    await findButton(/^Profile/);
    expect((await signIn(owner, 'a new password')).status).toBe(200);
  });

  test('another device is signed out', async () => {
    const owner = await createOwner();
    const otherDevice = new ApiClient(owner.url, (await signIn(owner)).body);
    await renderApp(owner, '/settings/devices');
    await pressButton('Sign out Unknown device');
    await pressButton('Sign out');
    await waitFor(async () =>
      expect((await otherDevice.send('GET', '/v1/leads')).status).toBe(401),
    );
  });

  test('deleting the account returns to Sign in', async () => {
    const member = await (await createOwner()).inviteMember();
    await renderApp(member, '/settings/delete');
    await fillFields({ 'Current password': TEST_PASSWORD });
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await findButton('Sign in');
    expect((await signIn(member)).status).toBe(401);
  });

  test('signing out erases the credentials', async () => {
    const { ports } = await renderApp(await createOwner(), '/settings');
    await pressButton('Sign out');
    await findButton('Sign in');
    expect(await ports.secrets.readSecret()).toBeNull();
  });
});

describe('Members & invites', () => {
  test('the shared invite links to sign-up with the code', async () => {
    const owner = await createOwner();
    const { ports } = await renderApp(owner, '/members');
    await pressButton('Share invite');
    const { inviteCode } = await owner.call('GET', '/v1/invite');
    expect(ports.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${owner.url}/sign-up?inviteCode=${inviteCode}`),
    );
  });

  test('removing a member shows the replaced code', async () => {
    const owner = await createOwner();
    await owner.inviteMember();
    await renderApp(owner, '/members');
    await pressButton('Manage Jon Okafor');
    await pressButton('Remove from workspace');
    await pressButton('Remove');
    await screen.findByText('1 member');
    const { inviteCode } = await owner.call('GET', '/v1/invite');
    expect(await screen.findByText(inviteCode)).toBeOnTheScreen();
  });

  test('the Owner hands over ownership', async () => {
    const owner = await createOwner();
    const { member } = await owner.inviteMember();
    await renderApp(owner, '/members');
    await pressButton('Manage Jon Okafor');
    await pressButton('Make Owner');
    await pressButton('Hand over');
    await screen.findByText('Jon Okafor is now the Owner.');
    expect((await owner.call('GET', '/v1/workspace')).ownerId).toBe(member.id);
  });
});
