import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHOTO_FILE } from '../../../server/test/support/sample-files.ts';
import { fillFields, findButton, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;

beforeEach(async () => {
  owner = await createOwner();
});

async function createEvent(dayOffset, values = {}) {
  const event = await owner.createRecord('events', { name: 'Gala', timeZone: 'UTC', ...values });
  const date = new Date(Date.now() + dayOffset * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
  await owner.createRecord('event-days', { eventId: event.id, date });
  return event;
}

async function photographReceipt() {
  const { ports } = await renderApp(owner);
  ports.files.nextPickedFiles = [PHOTO_FILE];
  await pressButton('Add a receipt');
  await pressButton(/^Gala/);
}

test('photographing a receipt for an event that just ended takes three taps', async () => {
  const event = await createEvent(-3, { status: 'completed' });
  await photographReceipt();
  await fillFields({ Description: 'Taxi', Amount: '42.50' });
  await pressButton('Save');

  await waitFor(async () => expect(await owner.listRecords('attachments')).toHaveLength(1));
  const [attachment] = await owner.listRecords('attachments');
  expect(await owner.getRecord('expenses', attachment.parentId)).toMatchObject({
    eventId: event.id,
    description: 'Taxi',
    amount: 4250,
  });
});

test('cancelling asks before it discards a photographed receipt', async () => {
  await createEvent(-3);
  await photographReceipt();
  await findButton(`Remove ${PHOTO_FILE.fileName}`);
  await pressButton('Cancel');

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

test('a logged call offers to set the next follow-up', async () => {
  const lead = await owner.createRecord('leads', { title: 'Picnic' });
  await renderApp(owner);
  await pressButton('Log a call');
  await pressButton(/^Picnic/);
  await fillFields({ Notes: 'No answer' });
  await pressButton('Save');
  await pressButton('Set follow-up');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Tomorrow' }));
  await pressButton('Save');

  await waitFor(async () =>
    expect((await owner.getRecord('leads', lead.id)).followUpAt).not.toBeNull(),
  );
});
