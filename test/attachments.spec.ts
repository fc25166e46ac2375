import { buffer as readBuffer } from 'node:stream/consumers';
import { createAttachment } from '../server/test/support/attachments.ts';
import { buildPdfFileOfSize, PDF_FILE, PHOTO_FILE } from '../server/test/support/sample-files.ts';
import { createValidRecord } from '../server/test/support/valid-values.ts';
import { expect, test } from './support/fixtures.ts';

/** Presses the button that opens the browser's file chooser, and chooses `file` in it. */
async function chooseFile(app, buttonName, { fileName, mimeType, bytes }) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await chooser.setFiles({ name: fileName, mimeType, buffer: bytes });
}

async function downloadOpenFile(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Download / Share'),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readBuffer(await download.createReadStream()),
  };
}

/** Passes once the page's canvas has an opaque black pixel, which only its text can draw. */
async function expectPdfDrawn(app) {
  const hasText = () =>
    app.getByRole('img', 'Page 1 of 1').evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return new Uint32Array(data.buffer).includes(0xff_00_00_00) && data[0] === 255;
    });
  await expect.poll(hasText).toBe(true);
}

test('acceptance check 7: a photographed receipt and a PDF preview inline and download @phone', async ({
  app,
  owner,
}) => {
  const expense = await createValidRecord(owner, 'expenses');
  await app.openSignedIn(owner, `/expenses/${expense.id}/edit`);
  await app.pressButton('Attach a file: Receipts');
  await chooseFile(app, 'Take a photo', PHOTO_FILE);
  await app.pressButton('Attach a file: Receipts');
  await chooseFile(app, 'Choose documents', PDF_FILE);

  await app.openRow('receipt.jpg');
  await expect(app.page.getByAltText('receipt.jpg')).toHaveJSProperty('naturalWidth', 30);
  expect((await downloadOpenFile(app)).fileName).toBe('receipt.jpg');
  await app.pressButton('Back');

  await app.openRow('plan.pdf');
  await expectPdfDrawn(app);
  expect(await downloadOpenFile(app)).toEqual({ fileName: 'plan.pdf', bytes: PDF_FILE.bytes });
});

test('acceptance check 11: a 25 MB file is rejected with a size message @desktop', async ({
  app,
  owner,
}) => {
  const task = await createValidRecord(owner, 'tasks');
  await app.openSignedIn(owner, `/tasks/${task.id}`);
  await chooseFile(app, 'Attach a file: Attachments', buildPdfFileOfSize(25 * 1024 * 1024));
  await expect(app.dialog).toContainText('“plan.pdf” is 25 MB. Files can be up to 20 MB.');
});

test('a dropped file and one kept for the day open without the server @desktop', async ({
  app,
  owner,
  server,
}) => {
  const event = await createValidRecord(owner, 'events');
  await app.openSignedIn(owner, `/events/${event.id}?tab=attachments`);
  const dataTransfer = await app.page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'plan.pdf'));
    return transfer;
  }, PDF_FILE.bytes.toString());
  await app.getText('No attachments yet').dispatchEvent('drop', { dataTransfer });
  await expect(app.getText('plan.pdf')).toBeVisible();
  await createAttachment(
    owner,
    { parentType: 'event', parentId: event.id },
    { ...PDF_FILE, fileName: 'contract.pdf' },
  );
  await expect(app.getText('contract.pdf')).toBeVisible();
  await app.pressButton('Keep for the day');
  await expect(app.getText('Kept for the day')).toBeVisible();

  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await app.page.reload();
  await app.openRow('contract.pdf');
  await expectPdfDrawn(app);
  await app.pressButton('Back');
  await app.openRow('plan.pdf');
  await expectPdfDrawn(app);
});
