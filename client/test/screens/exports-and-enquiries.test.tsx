import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAttachment } from '../../../server/test/support/attachments.ts';
import { openEnquiryForm } from '../../../server/test/support/enquiries.ts';
import { buildPdfFileOfSize } from '../../../server/test/support/sample-files.ts';
import {
  chooseMenuAction,
  fillFields,
  findButton,
  pressButton,
  renderOnDevice,
} from '../support/render-app.tsx';
import { createDevice, createOwner } from '../support/test-server.ts';

let owner;
let ports;
beforeEach(async () => {
  owner = await createOwner();
  ports = await createDevice(owner);
});

async function renderSyncedApp(path) {
  const client = await renderOnDevice(ports, path);
  await waitFor(() =>
    expect(client.sync.store.getState()).toMatchObject({
      progress: null,
      lastSyncedAt: expect.anything(),
    }),
  );
}

async function waitForSharedFile() {
  await waitFor(() => expect(ports.files.sharedFiles).toHaveLength(1));
  return ports.files.sharedFiles[0];
}

/** Chooses CSV, and returns the first cell of each row of the shared file. */
async function exportFirstColumn() {
  await pressButton(/^CSV file/);
  const { bytes } = await waitForSharedFile();
  const [, ...lines] = bytes.toString().trim().split('\r\n');
  return lines.map((line) => line.split(',')[0]);
}

describe('exporting', () => {
  test('a list gives the rows that its search and tab show', async () => {
    await owner.createRecord('events', { name: 'Spring gala' });
    await owner.createRecord('events', { name: 'Winter gala', status: 'cancelled' });
    await owner.createRecord('events', { name: 'Picnic' });
    await renderSyncedApp('/events');
    await fillFields({ 'Search events': 'gala' });
    await chooseMenuAction('Export');
    expect(await exportFirstColumn()).toEqual(['Spring gala']);
  });

  test("filtered guests keep the list's order", async () => {
    const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
    for (const name of ['Sunita Rao', 'Owen Ellis', 'Anil Rao'])
      await owner.createRecord('guests', { eventId, name });
    await renderSyncedApp(`/events/${eventId}?tab=guests`);
    await fillFields({ 'Search guests': 'rao' });
    await pressButton('Export these guests');
    expect(await exportFirstColumn()).toEqual(['Anil Rao', 'Sunita Rao']);
  });

  test("an event's expenses with receipts gives a zip", async () => {
    const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
    await renderSyncedApp(`/events/${eventId}?tab=expenses`);
    await chooseMenuAction('Export with receipts');
    expect(await waitForSharedFile()).toMatchObject({
      fileName: 'Gala expenses.zip',
      mimeType: 'application/zip',
    });
  });

  test('shows its progress, and can be cancelled', async () => {
    await renderSyncedApp('/reports');
    const sendRequest = ports.transport.send.bind(ports.transport);
    let exportSignal;
    ports.transport.send = (request) => {
      if (!request.path.startsWith('/v1/exports/reports')) return sendRequest(request);
      exportSignal = request.signal;
      request.onBytesReceived(2048);
      return new Promise(() => {});
    };
    await chooseMenuAction('Export');
    await pressButton(/^Excel workbook/);
    await screen.findByText('2 KB so far');
    await pressButton('Cancel');
    await waitFor(() => expect(exportSignal.aborted).toBe(true));
  });

  test('a workspace with large attachments is left to the browser', async () => {
    const { id: parentId } = await owner.createRecord('events', { name: 'Gala' });
    const file = buildPdfFileOfSize(18 * 1024 * 1024);
    for (let count = 0; count < 3; count++)
      await createAttachment(owner, { parentType: 'event', parentId }, file);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSyncedApp('/settings');
    await pressButton(/^Export everything/);
    await pressButton('Download');
    await waitFor(() =>
      expect(openUrl).toHaveBeenCalledWith(
        expect.stringContaining('/v1/exports/workspace/downloads/'),
      ),
    );
  });

  test('everything is not offered to a Member', async () => {
    await renderOnDevice(await createDevice(await owner.inviteMember()), '/settings');
    await findButton(/^Enquiry form/);
    expect(screen.queryByText('Export everything')).toBeNull();
  });
});

test('an enquiry sent through the link from Leads appears on the Dashboard', async () => {
  await renderSyncedApp('/leads');
  await chooseMenuAction('Enquiry form');
  await pressButton('Create link');
  await pressButton('Share');
  const [url] = ports.textSharing.shareText.mock.lastCall;
  const { submitForm } = await openEnquiryForm({ url });
  await submitForm({ name: 'Lena Fischer', email: 'lena@example.com' });

  await pressButton('Back');
  await fireEvent.press(await screen.findByText('Dashboard'));
  expect(await screen.findByText('New enquiries')).toBeOnTheScreen();
});
