import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import { signOut } from '../../src/data/session.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

async function signIn({ member }) {
  await findButton('Sign in');
  await fillFields({ 'E-mail': member.email, Password: TEST_PASSWORD });
  await pressButton('Sign in');
}

test("sign-up's currency follows the chosen country", async () => {
  await renderApp(null, '/sign-up');
  await pickOption('Country', 'Austria');

  expect(await findButton('Currency: EUR')).toBeOnTheScreen();
});

test('Enter picks the country whose name starts with the typed text', async () => {
  await renderApp(null, '/sign-up');
  await pressButton(/^Country:/);
  await fillFields({ Search: 'india' });
  await fireEvent(screen.getByLabelText('Search'), 'submitEditing');

  expect(await findButton('Country: India')).toBeOnTheScreen();
});

test('a link opened while signed out leads to its screen after sign-in', async () => {
  const owner = await createOwner();
  const event = await owner.createRecord('events', { name: 'Gala' });
  await renderApp(null, `/events/${event.id}?tab=expenses`);
  await signIn(owner);

  expect(await screen.findByRole('tab', { name: 'Expenses', selected: true })).toBeOnTheScreen();
});

test('a sign-in after signing out starts on the Dashboard', async () => {
  const owner = await createOwner();
  const client = await renderApp(owner, '/settings');
  await findButton(/^Profile/);
  await signOut(client);
  await signIn(owner);

  expect(await findButton('Create event')).toBeOnTheScreen();
});
