import { screen, waitFor } from '@testing-library/react-native';
import { createAttachment } from '../../../server/test/support/attachments.ts';
import {
  buildPdfFileOfSize,
  PDF_FILE,
  PHOTO_FILE,
} from '../../../server/test/support/sample-files.ts';
import { createValidRecord } from '../../../server/test/support/valid-values.ts';
import {
  fillFields,
  findButton,
  pressButton,
  renderApp,
  renderOnDevice,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

async function attachFile({ ports }, sourceLabel, file) {
  ports.files.nextPickedFiles = [file];
  await pressButton(/^Attach a file/);
  await pressButton(sourceLabel);
}

/** A saved attachment's row names its size, where an upload's row shows progress. */
function openAttachment(fileName) {
  return pressButton(new RegExp(`^${fileName}.*KB`));
}

async function renderLead() {
  const owner = await createOwner();
  const lead = await createValidRecord(owner, 'leads');
  return { owner, client: await renderApp(owner, `/leads/${lead.id}`) };
}

async function renderLeadWithUnsentFile() {
  const { owner, client } = await renderLead();
  client.ports.transport.dropsNextWriteResponse = true;
  await attachFile(client, 'Choose documents', PDF_FILE);
  await findButton('Retry plan.pdf');
  return { owner, client };
}

async function restartApp(client, path) {
  await screen.unmount();
  await client.sync.stop();
  await renderOnDevice(client.ports, path);
}

function waitForAttachments(owner, expected) {
  return waitFor(async () =>
    expect(await owner.listRecords('attachments')).toMatchObject(expected),
  );
}

/** Leaves a file that the server refuses on the device, then starts the app again at `path`. */
async function restartWithRefusedFile(path) {
  const { client } = await renderLead();
  await attachFile(client, 'Choose documents', { ...PDF_FILE, bytes: Buffer.from('<html>') });
  await findButton('Retry plan.pdf');
  await restartApp(client, path);
  return client.ports;
}

test('acceptance check 7: a photographed receipt and a PDF preview inline, and Download opens the share sheet', async () => {
  const owner = await createOwner();
  const expense = await createValidRecord(owner, 'expenses');
  const client = await renderApp(owner, `/expenses/${expense.id}/edit`);
  const { sharedFiles } = client.ports.files;

  await attachFile(client, 'Take a photo', PHOTO_FILE);
  await openAttachment('receipt.png');
  const image = await screen.findByLabelText('receipt.png');
  expect(image.props.source).toEqual([{ uri: expect.stringMatching(/^file:.*\.png$/) }]);
  await pressButton('Download / Share');
  await waitFor(() => expect(sharedFiles).toEqual([PHOTO_FILE]));
  await pressButton('Back');

  await attachFile(client, 'Choose documents', PDF_FILE);
  await openAttachment('plan.pdf');
  expect(await screen.findByLabelText('plan.pdf')).toHaveAccessibilityValue({
    text: /^file:.*\.pdf$/,
  });
  await pressButton('Download / Share');
  await waitFor(() => expect(sharedFiles).toEqual([PHOTO_FILE, PDF_FILE]));
});

test('acceptance check 11: a 25 MB file is rejected with a size message', async () => {
  const { client } = await renderLead();
  await attachFile(client, 'Choose documents', buildPdfFileOfSize(25 * 1024 * 1024));
  expect(
    await screen.findByText('“plan.pdf” is 25 MB. Files can be up to 20 MB.'),
  ).toBeOnTheScreen();
  expect(client.ports.transport.requestLog).not.toContain('POST /v1/attachments/upload-url');
});

test('a receipt photographed while creating an expense is attached to it', async () => {
  const owner = await createOwner();
  const event = await createValidRecord(owner, 'events');
  const client = await renderApp(owner, `/events/${event.id}?tab=expenses`);
  await pressButton('Add expense');
  await fillFields({ Description: 'Flowers', Amount: '120' });
  await attachFile(client, 'Take a photo', PHOTO_FILE);
  await findButton('Remove receipt.png');
  await pressButton('Save');
  expect(await screen.findByLabelText('1 receipt')).toBeOnTheScreen();
});

test('a photo taken while the system ends the app is attached after the restart', async () => {
  const { owner, client } = await renderLead();
  const takePhoto = jest.spyOn(client.ports.files, 'takePhoto');
  takePhoto.mockReturnValue(new Promise(() => {}));
  await attachFile(client, 'Take a photo', PHOTO_FILE);
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  await restartApp(client, '/');
  await waitForAttachments(owner, [{ fileName: 'receipt.png', parentType: 'lead' }]);
});

test('a denied camera is explained, with a link to Settings', async () => {
  const { client } = await renderLead();
  client.ports.files.isCameraDenied = true;
  await attachFile(client, 'Take a photo', PHOTO_FILE);
  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

test('Retry sends a failed upload', async () => {
  const { owner } = await renderLeadWithUnsentFile();
  await pressButton('Retry plan.pdf');
  await waitForAttachments(owner, [{ fileName: 'plan.pdf' }]);
});

test('the dashboard lists a refused file after a restart', async () => {
  await restartWithRefusedFile('/');
  expect(await screen.findByText(/^Not sent.*not what its name says/)).toBeOnTheScreen();
});

test('signing out asks before it erases an unsent file', async () => {
  const { files } = await restartWithRefusedFile('/settings');
  await pressButton('Sign out');
  await screen.findByText('1 file has not been sent');
  expect(files.storedFiles.size).toBe(1);
  await pressButton('Sign out anyway');
  await waitFor(() => expect(files.storedFiles.size).toBe(0));
});

test("after Keep for the day, an event's file opens offline", async () => {
  const owner = await createOwner();
  const event = await createValidRecord(owner, 'events');
  await createAttachment(owner, { parentType: 'event', parentId: event.id });
  const client = await renderApp(owner, `/events/${event.id}?tab=attachments`);
  await pressButton('Keep for the day');
  await screen.findByText('Kept for the day');
  client.ports.transport.setOffline(true);
  await openAttachment('plan.pdf');
  expect(await screen.findByLabelText('plan.pdf')).toBeOnTheScreen();
});

test('an Office document has no preview, but can be downloaded', async () => {
  const owner = await createOwner();
  const lead = await createValidRecord(owner, 'leads');
  const file = {
    fileName: 'menu.rtf',
    mimeType: 'application/rtf',
    bytes: Buffer.from('{\\rtf1}'),
  };
  const { id } = await createAttachment(owner, { parentType: 'lead', parentId: lead.id }, file);
  const { ports } = await renderApp(owner, `/attachments/${id}`);
  await screen.findByText('This file has no preview');
  await pressButton('Download / Share');

  await waitFor(() => expect(ports.files.sharedFiles).toEqual([file]));
});
