import { formatGuestPass } from '@crm/domain/rules/guest-pass';
import { getZonedDate } from '@crm/domain/rules/time-zone';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createGuestList } from '../../../server/test/support/guest-list.ts';
import {
  chooseMenuAction,
  fillFields,
  findButton,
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

const renderDinner = (screenName) => renderApp(owner, `/functions/${list.dinner.id}/${screenName}`);
const typeSearch = (text) => fillFields({ 'Name, party or pass': text });
const createTable = (name, capacity) =>
  owner.createRecord('tables', { functionId: list.dinner.id, name, capacity });

function callDinnerAction(action, guests, options = {}) {
  const body = { guestIds: guests.map(({ id }) => id), ...options };
  return owner.call('POST', `/v1/functions/${list.dinner.id}/${action}`, body);
}

async function fireCameraEvent(eventName, value) {
  await fireEvent(await screen.findByLabelText('Camera'), eventName, value);
}

async function scanPass(guest) {
  await pressButton('Scan pass');
  await fireCameraEvent('scan', formatGuestPass(guest.id));
}

describe('door', () => {
  test('a typed pass shows the table, the meal and the needs', async () => {
    const guest = await list.createGuest('Zoë', { meal: 'Fish', dietaryNeeds: 'Nut allergy' });
    await callDinnerAction('seat', [guest], { tableId: (await createTable('Table 4', 8)).id });
    await renderDinner('check-in');
    await typeSearch(formatGuestPass(guest.id));
    await findButton('Show everyone');

    expect(await findButton(/Zoë\s*Table 4\s*Fish\s*Nut allergy/)).toBeOnTheScreen();
  });

  test('a pass that is typed after a leftover search is still read', async () => {
    await renderDinner('check-in');
    await typeSearch(`xyz${formatGuestPass(list.owen.id)}`);
    await findButton('Show everyone');

    expect(await findButton('Check in Owen Ellis')).toBeOnTheScreen();
  });

  test("a party's check-in leaves out the member who said no", async () => {
    await list.createGuest('Kavya Rao', { partyId: list.party.id, rsvp: 'no' });
    await renderDinner('check-in');
    await scanPass(list.anil);
    await pressButton('Check in both: Rao family');

    expect(await screen.findByText('2 of 3 arrived')).toBeOnTheScreen();
    expect(await findButton(/Kavya Rao\s*Said no/)).toBeOnTheScreen();
  });

  test('a check-in can be undone at once', async () => {
    await renderDinner('check-in');
    await pressButton('Check in Owen Ellis');
    await screen.findByText('1 of 3 arrived');
    await pressButton('Undo check-in of Owen Ellis');

    expect(await screen.findByText('0 of 3 arrived')).toBeOnTheScreen();
  });

  test('a refused check-in is rolled back', async () => {
    const { sync } = await renderDinner('check-in');
    await findButton('Check in Owen Ellis');
    await sync.stop();
    await list.uninviteGuests([list.owen], [list.dinner]);
    await pressButton('Check in Owen Ellis');

    expect(await screen.findByText('Owen Ellis is not invited to Dinner.')).toBeOnTheScreen();
    expect(await findButton('Check in Owen Ellis')).toBeOnTheScreen();
  });

  test('an uninvited guest is marked, and checked in only after a confirmation', async () => {
    await list.uninviteGuests([list.owen], [list.dinner]);
    await renderDinner('check-in');
    await typeSearch('owe');
    await screen.findByText('Not invited');
    await pressButton('Check in Owen Ellis');
    await pressButton('Check in anyway');

    expect(await screen.findByText('1 of 3 arrived')).toBeOnTheScreen();
  });

  test('a used pass says when and by whom its guest was checked in', async () => {
    await callDinnerAction('check-in', [list.owen]);
    await renderDinner('check-in');
    await scanPass(list.owen);

    expect(
      await screen.findByText(/^Owen Ellis was already checked in at \d+:\d\d.* by Asha Kapoor\.$/),
    ).toBeOnTheScreen();
  });

  test('a pass that stays in view of the camera is no second arrival', async () => {
    await renderDinner('check-in');
    await scanPass(list.owen);
    await findButton('Show everyone');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await fireCameraEvent('scan', formatGuestPass(list.owen.id));
    await pressButton('Check in Owen Ellis');
    await fireCameraEvent('scan', formatGuestPass(list.owen.id));
    Date.now.mockRestore();
    await screen.findByText('1 of 3 arrived');

    expect(screen.queryByText(/already checked in/)).toBeNull();
  });

  test("another event's pass is refused", async () => {
    const { anil } = await createGuestList(owner);
    await renderDinner('check-in');
    await screen.findByText('0 of 3 arrived');
    await scanPass(anil);

    expect(await screen.findByText(/^This pass is not on this event/)).toBeOnTheScreen();
  });

  test('a denied camera offers the settings', async () => {
    const { ports } = await renderDinner('check-in');
    await pressButton('Scan pass');
    await fireCameraEvent('failure', 'denied');
    await pressButton('Open Settings');

    expect(ports.qrScanner.openSettings).toHaveBeenCalled();
  });

  test('the camera restarts on return from the settings', async () => {
    await renderDinner('check-in');
    await pressButton('Scan pass');
    await fireCameraEvent('failure', 'denied');
    await pressButton('Open Settings');
    const [, handleAppState] = jest.mocked(AppState).addEventListener.mock.lastCall;
    await act(async () => handleAppState('active'));

    expect(await screen.findByLabelText('Camera')).toBeOnTheScreen();
  });

  test('offline, a pass finds its guest, who cannot be checked in', async () => {
    const { ports } = await renderDinner('check-in');
    await screen.findByText('0 of 3 arrived');
    ports.transport.setOffline(true);
    await scanPass(list.owen);
    await findButton('Show everyone');

    await waitFor(async () => expect(await findButton('Check in Owen Ellis')).toBeDisabled());
  });

  test('a search without a match becomes a walk-in', async () => {
    await renderDinner('check-in');
    await typeSearch('uma pell');
    await pressButton('Add as a walk-in');
    await pressButton('Add and check in');
    await findButton('Show everyone');

    expect(await findButton('Undo check-in of Uma Pell')).toBeOnTheScreen();
  });
});

describe('dashboard', () => {
  const createToday = (eventId) => {
    const date = getZonedDate(new Date().toISOString(), owner.workspace.timeZone);
    return owner.createRecord('event-days', { eventId, date });
  };

  test("today's function opens its door", async () => {
    const { id: eventDayId } = await createToday(list.eventId);
    const times = { startTime: '20:00', endTime: '02:00', endsNextDay: true };
    await owner.createRecord('functions', { eventDayId, title: 'Sangeet', ...times });
    await renderApp(owner);
    await pressButton(/^Sangeet/);

    expect(await screen.findByText('Sangeet check-in')).toBeOnTheScreen();
  });

  test("today's event without functions leads to the function form", async () => {
    await createToday((await owner.createRecord('events', { name: 'Birthday' })).id);
    await renderApp(owner);
    await pressButton(/Add a function to check guests in/);
    await pressButton('Add function');

    expect(await screen.findByText('New function')).toBeOnTheScreen();
  });
});

describe('tables', () => {
  test('added tables are numbered after the existing ones', async () => {
    await createTable('Table 1', 6);
    await renderDinner('tables');
    await screen.findByText('Tables 1');
    await pressButton('Add tables');
    await fillFields({ 'How many': '2' });
    await pressButton('Add');
    await screen.findByText('Tables 3');

    const tables = await owner.listRecords('tables');
    expect(new Set(tables.map(({ name }) => name))).toEqual(
      new Set(['Table 1', 'Table 2', 'Table 3']),
    );
  });

  test('a party is seated in one step', async () => {
    await createTable('Table 1', 2);
    await renderDinner('tables');
    await pressButton('Seat 2: Rao family');
    await pressButton(/^Table 1/);

    expect(await screen.findByText('2 of 3 seated')).toBeOnTheScreen();
  });

  test('a table that is too small for a party can take one of its members', async () => {
    await createTable('Table 1', 1);
    await renderDinner('tables');
    await pressButton('Seat 2: Rao family');
    expect(await findButton(/^Table 1/)).toBeDisabled();
    await pressButton('Only one of them…');
    await pressButton('Sunita Rao');
    await pressButton(/^Table 1/);

    expect(await screen.findByText('Seated Sunita Rao at Table 1.')).toBeOnTheScreen();
  });

  test('the list by table is shared as a PDF', async () => {
    await createTable('Table 1', 2);
    const { ports } = await renderDinner('tables');
    await screen.findByText('Tables 1');
    await chooseMenuAction('Print guest list');
    await pressButton('Dinner, by table');

    await waitFor(() =>
      expect(ports.files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });
});
