import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import { assertError } from '../support/api-client.ts';
import { createAttachment } from '../support/attachments.ts';
import { downloadExport, readCsvRows, readWorkbook, readZip } from '../support/exports.ts';
import { importFile, listValues } from '../support/import-files.ts';
import { PDF_FILE, PHOTO_FILE } from '../support/sample-files.ts';
import { startTestServer } from '../support/test-server.ts';

const RECEIPT_PATH = 'Receipts/2031-04-02 Flowers - receipt.png';

const server = await startTestServer();

let owner;
let event;
let receipt;
beforeEach(async () => {
  owner = await server.signUpOwner();
  event = await owner.createRecord('events', { name: 'Gala' });
  receipt = await createReceipt(event, 'Flowers', PHOTO_FILE);
});

async function createReceipt({ id: eventId }, description, file) {
  const expense = await owner.createRecord('expenses', {
    eventId,
    description,
    amount: 8450,
    paidAt: '2031-04-02',
  });
  return createAttachment(owner, { parentType: 'expense', parentId: expense.id }, file);
}

describe("an event's receipts archive", () => {
  const downloadArchive = async () =>
    readZip(await downloadExport(owner, `events/${event.id}/receipts`));

  test("holds that event's receipts and no other attachments", async () => {
    await createAttachment(owner, { parentType: 'event', parentId: event.id });
    await createReceipt(
      await owner.createRecord('events', { name: 'Picnic' }),
      'Hampers',
      PDF_FILE,
    );
    assert.deepEqual(Object.keys(await downloadArchive()), [
      'Expenses.xlsx',
      'Expenses.csv',
      RECEIPT_PATH,
    ]);
  });

  test("gives each expense's amount and the path of its receipt", async () => {
    const files = await downloadArchive();
    const [row] = (await readWorkbook(files['Expenses.xlsx'])).Expenses;
    assert.equal(row.Amount, 84.5);
    assert.deepEqual(files[row.Receipts], PHOTO_FILE.bytes);
  });

  test('keeps receipts apart whose names differ only in case', async () => {
    await createReceipt(event, 'FLOWERS', PHOTO_FILE);
    const rows = readCsvRows((await downloadArchive())['Expenses.csv']);
    assert.deepEqual(listValues(rows, 'Receipts'), [
      RECEIPT_PATH,
      'Receipts/2031-04-02 FLOWERS (2) - receipt.png',
    ]);
  });

  test('has no path that leaves its directory', async () => {
    await createReceipt(event, '/../..\\x', { ...PDF_FILE, fileName: '../मेहंदी.pdf' });
    assert.equal(
      Object.keys(await downloadArchive()).at(-1),
      'Receipts/2031-04-02 _.._.._x - .._मेहंदी.pdf',
    );
  });

  test('lists a receipt whose file is gone', async () => {
    await server.files.deleteFile(receipt);
    assert.equal((await downloadArchive())['Missing files.txt'].toString(), RECEIPT_PATH);
  });

  test('is not found by another workspace', async () => {
    const stranger = await server.signUpOwner();
    assertError(
      await stranger.send('GET', `/v1/exports/events/${event.id}/receipts`),
      404,
      'not_found',
    );
  });
});

describe('the workspace archive', () => {
  const downloadArchive = async () => readZip(await downloadExport(owner, 'workspace'));

  test('holds every record as the API returns it', async () => {
    const names = Array.from({ length: 300 }, (_, index) => `Visitor ${index}`);
    await importFile(owner, 'guests', ['Name', ...names], { eventId: event.id });
    const files = await downloadArchive();
    for (const entityName of ENTITY_NAMES) {
      const records = JSON.parse(files[`records/${entityName}.json`]);
      assert.deepEqual(records, await owner.listRecords(entityName));
    }
  });

  test("holds every attachment's bytes", async () => {
    const files = await downloadArchive();
    const pathById = JSON.parse(files['attachments/paths.json']);
    assert.deepEqual(files[pathById[receipt.id]], PHOTO_FILE.bytes);
  });

  test('holds no password hash, token or code', async () => {
    const { inviteCode } = await owner.call('GET', '/v1/invite');
    const { url } = await owner.call('POST', '/v1/links', { kind: 'calendar' });
    const secrets = ['argon2', owner.token, owner.refreshToken, inviteCode, url.split('/').at(-1)];
    const content = Buffer.concat(Object.values(await downloadArchive()));
    assert.deepEqual(
      secrets.filter((secret) => content.includes(secret)),
      [],
    );
  });

  test('is refused to a Member', async () => {
    const member = await owner.inviteMember();
    for (const path of ['/v1/exports/workspace', '/v1/exports/workspace/download-url']) {
      assertError(await member.send('GET', path), 403, 'forbidden');
    }
  });

  test('is aborted when a file fails part-way', async (context) => {
    async function* readFailingFile() {
      yield PHOTO_FILE.bytes.subarray(0, 10);
      throw new Error('Simulated disk failure');
    }
    context.mock.method(server.files, 'readFile', async () =>
      ReadableStream.from(readFailingFile()),
    );
    await assert.rejects(downloadArchive(), { code: 'ECONNRESET' });
  });

  test('opens from its signed URL without a token', async () => {
    const { url } = await owner.call('GET', '/v1/exports/workspace/download-url');
    const { bytes } = await server.anonymous.send('GET', url);
    assert.deepEqual(readZip(bytes), await downloadArchive());
  });

  test("does not open with another workspace's signature", async () => {
    const stranger = await server.signUpOwner();
    const { url } = await stranger.call('GET', '/v1/exports/workspace/download-url');
    const forgedUrl = url.replace(stranger.workspace.id, owner.workspace.id);
    assertError(await server.anonymous.send('GET', forgedUrl), 403, 'forbidden');
  });

  test('does not open from an expired URL', async () => {
    const { url } = await owner.call('GET', '/v1/exports/workspace/download-url');
    server.clock.advanceBy(MILLISECONDS_PER_HOUR);
    assertError(await server.anonymous.send('GET', url), 403, 'forbidden');
  });
});
