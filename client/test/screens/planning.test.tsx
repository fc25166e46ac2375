import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../src/data/ports/transport.ts';
import {
  chooseMenuAction,
  fillFields,
  findButton,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

function createParty() {
  return owner.call('POST', '/v1/events/from-template', {
    name: 'Gala',
    templateId: 'party',
    firstDay: '2091-05-01',
  });
}

const findEventScreen = () => screen.findByRole('tab', { name: 'Days & Functions' });

async function pressAndLoseResponse({ ports }, buttonName) {
  ports.transport.dropsNextWriteResponse = true;
  await pressButton(buttonName);
  await screen.findByText(new ConnectionError().message);
}

describe('templates', () => {
  test('a lead converts into the days of a starter', async () => {
    const lead = await owner.createRecord('leads', {
      title: 'Rao–Ellis',
      stage: 'won',
      eventDate: '2091-05-01',
    });
    await renderApp(owner, `/leads/${lead.id}/convert`);
    await pressButton('Use template');
    await pressButton(/^Multi-day wedding/);
    await screen.findByRole('button', { name: 'Template: Multi-day wedding' });
    await pressButton('Create event');
    await findEventScreen();

    expect(await owner.listRecords('events')).toMatchObject([
      { leadId: lead.id, lastDay: '2091-05-03' },
    ]);
  });

  test('a first day corrected after a lost response moves the one event', async () => {
    const client = await renderApp(owner, '/events/new?templateId=conference');
    await fillFields({ 'Event name': 'Summit', 'First day': '2091-05-01' });
    await pressAndLoseResponse(client, 'Create event');
    await fillFields({ 'First day': '2091-06-01' });
    await pressButton('Create event');
    await findEventScreen();

    expect(await owner.listRecords('events')).toMatchObject([
      { firstDay: '2091-06-01', lastDay: '2091-06-02' },
    ]);
  });

  test('an event saved as a template can be renamed in the list', async () => {
    await renderApp(owner, `/events/${(await createParty()).id}`);
    await chooseMenuAction('Save as template');
    await pressButton('Save');
    await pressButton('View');
    await pressButton('Actions for Gala');
    await pressButton('Rename');
    await fillFields({ 'Template name': 'Annual gala' });
    await pressButton('Save');

    expect(await findButton(/^Annual gala\s*1 day · 1 function/)).toBeOnTheScreen();
  });
});

describe('postponing', () => {
  test('the preview shows a stock clash', async () => {
    const { id: eventId } = await createParty();
    const { id: itemId } = await owner.createRecord('inventory-items', {
      name: 'Arch',
      qtyOnHand: 1,
    });
    const { id: fairId } = await owner.createRecord('events', { name: 'Fair' });
    await owner.createRecord('event-days', { eventId: fairId, date: '2091-05-08' });
    await owner.createRecord('inventory-allocations', { eventId: fairId, itemId, qty: 1 });
    await owner.createRecord('inventory-allocations', { eventId, itemId, qty: 1 });
    await renderApp(owner, `/events/${eventId}/postpone`);
    await fillFields({ 'New first day': '2091-05-08' });

    expect(await screen.findByText(/^Arch: only 0 free .* Fair/)).toBeOnTheScreen();
  });

  test('a retry after a lost response moves the event once', async () => {
    const client = await renderApp(owner, `/events/${(await createParty()).id}`);
    await chooseMenuAction('Postpone');
    await fillFields({ 'New first day': '2091-05-08' });
    await pressAndLoseResponse(client, 'Move event');
    await pressButton('Move event');
    await findEventScreen();

    expect(await owner.listRecords('events')).toMatchObject([{ firstDay: '2091-05-08' }]);
  });
});

describe('the run sheet', () => {
  async function openRunSheet() {
    return renderApp(owner, `/events/${(await createParty()).id}/run-sheet`);
  }

  async function openDelayDialog() {
    const client = await openRunSheet();
    await pressButton('Actions for Last orders');
    await pressButton('Running late from here');
    await fillFields({ Minutes: '40' });
    return client;
  }

  /** The starts of the party's last three cues. */
  async function listLastStarts() {
    const cues = (await owner.listRecords('cues')).slice(-3);
    return cues.map(({ startTime, startsNextDay }) => startTime + (startsNextDay ? ' +1' : ''));
  }

  test('a cue at 01:30 is saved for the next day', async () => {
    await openRunSheet();
    await pressButton('Add: Party');
    await fillFields({ Cue: 'Van leaves', Time: '23:00' });
    await fillFields({ Time: '01:30' });
    await pressButton('Save');

    expect(await findButton(/next day\s*Van leaves/)).toBeOnTheScreen();
  });

  test('a delay shifts what follows once, also when retried after a lost response', async () => {
    await pressAndLoseResponse(await openDelayDialog(), 'Shift 2 cues');
    await pressButton('Shift 2 cues');
    await screen.findByText('2 cues moved 40 minutes later.');

    expect(await listLastStarts()).toEqual(['21:30', '00:10 +1', '00:40 +1']);
  });

  test('a delay can be undone', async () => {
    await openDelayDialog();
    await pressButton('Shift 2 cues');
    await pressButton('Undo');

    await waitFor(async () =>
      expect(await listLastStarts()).toEqual(['21:30', '23:30', '00:00 +1']),
    );
  });

  test("a delay can include the day's later functions, but not the next day's", async () => {
    const { id } = await owner.call('POST', '/v1/events/from-template', {
      name: 'Summit',
      templateId: 'conference',
      firstDay: '2091-05-01',
    });
    await renderApp(owner, `/events/${id}/run-sheet`);
    await pressButton('Actions for Afternoon talks and panel');
    await pressButton('Running late from here');
    await findButton('Shift 1 cue');
    await fireEvent(screen.getByLabelText('Also shift the rest of the day'), 'valueChange', true);

    expect(await findButton('Shift 4 cues')).toBeOnTheScreen();
  });
});
