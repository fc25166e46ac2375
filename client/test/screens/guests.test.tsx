import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createGuestList } from '../../../server/test/support/guest-list.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
let list;
beforeEach(async () => {
  owner = await createOwner();
  list = await createGuestList(owner);
});

const renderTab = (tab, client = owner) => renderApp(client, `/events/${list.eventId}?tab=${tab}`);
const updateGuest = (guest, values) => owner.updateRecord('guests', guest.id, values);

async function pressCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function selectGuest({ name }) {
  await pressButton('Select guests');
  await pressCheckbox(`Select ${name}`);
}

describe('the guest list', () => {
  test('a first invitation warns about the other guests before it un-invites them', async () => {
    await renderTab('guests');
    await selectGuest(list.anil);
    await pressButton('Invite…');
    await screen.findByText(/^2 other guests will not be invited/);
    await pressCheckbox('Mehndi');
    await pressButton('Invite');

    expect(
      await screen.findByRole('checkbox', { name: /^Mehndi\s*0 of 1 coming/ }),
    ).toBeOnTheScreen();
  });

  test('without invitations, each function counts every guest', async () => {
    await updateGuest(list.anil, { rsvp: 'yes' });
    await renderTab('guests');

    expect(
      await screen.findByRole('checkbox', { name: /^Dinner\s*1 of 3 coming/ }),
    ).toBeOnTheScreen();
  });

  test("a function's tile counts the meals of those who are coming to it", async () => {
    await updateGuest(list.anil, { rsvp: 'yes', meal: 'Fish' });
    await updateGuest(list.sunita, { rsvp: 'no', meal: 'Fish' });
    await updateGuest(list.owen, { rsvp: 'yes', meal: 'Vegan' });
    await list.uninviteGuests([list.owen], [list.mehndi]);
    await renderTab('guests');
    await pressCheckbox(/^Mehndi/);

    expect(await screen.findByText('Meals: 1 Fish')).toBeOnTheScreen();
  });

  test('selecting all tags only the guests who match the search', async () => {
    await renderTab('guests');
    await fillFields({ 'Search guests': 'rao family' });
    await pressButton('Select guests');
    await pressButton('Select all');
    await screen.findByText('2 selected');
    await pressButton('Actions for the selected guests');
    await pressButton('Add a tag');
    await fillFields({ Tag: 'VIP' });
    await pressButton('Save');
    await screen.findByText('Updated 2 guests.');

    const guests = await owner.listRecords('guests');
    expect(guests.map(({ tags }) => tags)).toEqual([['VIP'], ['VIP'], []]);
  });

  test("a selection's answer for a function also reaches a guest without invitations", async () => {
    await list.inviteGuests([list.anil], [list.mehndi]);
    await renderTab('guests');
    await pressCheckbox(/^Dinner/);
    await selectGuest(list.owen);
    await pressButton('Actions for the selected guests');
    await pressButton('Set RSVP');
    await pressButton('Yes');
    await screen.findByText('Updated 1 answer.');

    expect(await list.getAnswers(list.owen)).toEqual({ Mehndi: 'pending', Dinner: 'yes' });
  });

  test('the party picker leaves out a party without members', async () => {
    await owner.createRecord('parties', { eventId: list.eventId, name: 'Sato family' });
    await renderTab('guests');
    await selectGuest(list.owen);
    await pressButton('Actions for the selected guests');
    await pressButton('Put in a party');
    await findButton(/^Rao family/);

    expect(screen.queryByText('Sato family')).toBeNull();
  });

  test('the list can be narrowed to a tag', async () => {
    await updateGuest(list.owen, { tags: ['VIP', 'College'] });
    await renderTab('guests');
    await pressButton('More filters');
    await pressButton('Tag: College');

    await waitFor(() => expect(screen.getByLabelText(/^RSVP of/)).toHaveAccessibleName(/Owen/));
  });

  test("a Member is not offered to delete someone else's guests", async () => {
    await renderTab('guests', await owner.inviteMember());
    await selectGuest(list.anil);
    await pressButton('Actions for the selected guests');
    await findButton('Set RSVP');

    expect(screen.queryByText('Delete guests')).toBeNull();
  });
});

describe('a guest', () => {
  test('can decline one function of an event without invitations', async () => {
    await renderApp(owner, `/guests/${list.anil.id}`);
    await pickOption('Anil Rao at Mehndi', 'No');
    await findButton('Anil Rao at Mehndi: No');

    expect(await list.getAnswers(list.anil)).toEqual({ Mehndi: 'no', Dinner: 'pending' });
  });

  test("gets a plus-one who is invited to the host's functions", async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    await renderApp(owner, `/guests/${list.owen.id}`);
    await pressButton('Add a plus-one');
    await pressButton('Save');
    await findButton(/^Party\s*Owen Ellis/);

    const [plusOne] = await owner.listRecords('guests', { plusOneOfId: list.owen.id });
    expect(await list.getAnswers(plusOne)).toEqual({ Dinner: 'pending' });
  });
});

describe('RSVP links', () => {
  test('the list opens on the parties that have not answered', async () => {
    await updateGuest(list.owen, { rsvp: 'no' });
    await list.inviteGuests([list.anil], [list.mehndi]);
    await renderApp(owner, `/events/${list.eventId}/rsvp`);

    expect(await findButton(/^WhatsApp/)).toHaveAccessibleName(/Rao family/);
  });

  test("WhatsApp opens with the party's phone and link", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await updateGuest(list.sunita, { phone: '+12125550101' });
    await renderApp(owner, `/events/${list.eventId}/rsvp`);
    await pressButton('WhatsApp the link to Rao family');
    await screen.findByText(/Sent /);

    const [link] = await owner.listRecords('links');
    const [openedUrl] = openUrl.mock.lastCall;
    expect(openedUrl).toContain('wa.me/12125550101');
    expect(openedUrl).toContain(encodeURIComponent(link.url));
  });
});

test("one tap sets a line's quantity to its function's head count", async () => {
  await updateGuest(list.anil, { rsvp: 'yes' });
  const line = await owner.createRecord('event-services', {
    eventId: list.eventId,
    name: 'Menu',
    qty: 3,
    price: 8450,
    headCountFunctionId: list.dinner.id,
  });
  await renderTab('services');
  await pressButton('Update to 1: Menu');
  await screen.findByText(/^Matches the head count/);

  expect(await owner.getRecord('event-services', line.id)).toMatchObject({ qty: 1, total: 8450 });
});
