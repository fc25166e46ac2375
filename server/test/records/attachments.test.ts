import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { MEGABYTE } from '@crm/domain/format/file-size';
import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { parse as parseContentDisposition } from 'content-disposition';
import { zipSync } from 'fflate';
import { sweepBlobs } from '../../src/features/attachments/sweep-job.ts';
import { assertError } from '../support/api-client.ts';
import {
  createAttachment,
  downloadAttachment,
  requestUploadUrl,
  uploadFile,
} from '../support/attachments.ts';
import { createWorkbook } from '../support/import-files.ts';
import { buildPdf, buildPdfFileOfSize, PDF_FILE, PHOTO_FILE } from '../support/sample-files.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const WORKBOOK = {
  fileName: 'budget.xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const server = await startTestServer();
const owner = await server.signUpOwner();
const parent = await createLeadParent(owner);

async function createLeadParent(apiClient) {
  return { parentType: 'lead', parentId: (await createValidRecord(apiClient, 'leads')).id };
}

const getFilePath = ({ blobKey }) =>
  join(server.dataDirectory, 'files', owner.workspace.id, blobKey);
const putBytes = (url, bytes = PDF_FILE.bytes) => server.anonymous.send('PUT', url, bytes);

function sendUploadUrlRequest(values, apiClient = owner) {
  const defaults = { ...parent, fileName: 'plan.pdf', mimeType: 'application/pdf', sizeBytes: 100 };
  return apiClient.send('POST', '/v1/attachments/upload-url', { ...defaults, ...values });
}

async function putFile(file) {
  return putBytes((await requestUploadUrl(owner, parent, file)).url, file.bytes);
}

/** Sends `chunk` without a Content-Length and never ends the body. Returns the status. */
async function putUnfinishedBody(url, chunk) {
  const request = sendHttpRequest(url, { method: 'PUT' });
  request.write(chunk);
  const [response] = await once(request, 'response');
  response.destroy();
  return response.statusCode;
}

function advanceClock(context, milliseconds) {
  server.clock.advanceBy(milliseconds);
  context.after(() => server.clock.setTime(null));
}

describe('upload URL', () => {
  test('a file above 20 MB is refused, naming the limit', async () => {
    const response = await sendUploadUrlRequest({ sizeBytes: 20 * MEGABYTE + 1 });
    assertError(response, 413, 'too_large');
    assert.match(response.body.error.message, /up to 20 MB/);
  });

  for (const mimeType of ['image/svg+xml', 'text/html', 'application/zip']) {
    test(`${mimeType} is refused`, async () => {
      assertError(await sendUploadUrlRequest({ mimeType }), 415, 'unsupported_type');
    });
  }

  test("another workspace's parent is refused", async () => {
    assertError(await sendUploadUrlRequest({}, await server.signUpOwner()), 400, 'invalid');
  });

  test('a workspace at its storage limit is refused, naming the limit', async () => {
    const otherOwner = await server.signUpOwner();
    const otherParent = await createLeadParent(otherOwner);
    const { blobKey } = await createAttachment(otherOwner, otherParent);
    await server.database.runTransaction(({ db }) =>
      db
        .updateTable('blobs')
        .set({ sizeBytes: 50 * 1024 * MEGABYTE })
        .where('blobKey', '=', blobKey)
        .execute(),
    );
    const response = await sendUploadUrlRequest(otherParent, otherOwner);
    assertError(response, 413, 'too_large');
    assert.match(response.body.error.message, /up to 50 GB/);
  });

  test('it expires', async (context) => {
    const { url } = await requestUploadUrl(owner, parent);
    advanceClock(context, 11 * MILLISECONDS_PER_MINUTE);
    assertError(await putBytes(url), 403, 'forbidden');
  });

  test('its signature serves no other blob', async () => {
    const first = await requestUploadUrl(owner, parent);
    const second = await requestUploadUrl(owner, parent);
    const url = first.url.replace(first.values.blobKey, second.values.blobKey);
    assertError(await putBytes(url), 403, 'forbidden');
  });
});

describe('upload', () => {
  test('a file of exactly 20 MB is on disk once acknowledged', async () => {
    const file = buildPdfFileOfSize(20 * MEGABYTE);
    const values = await uploadFile(owner, parent, file);
    assert.ok(readFileSync(getFilePath(values)).equals(file.bytes));
  });

  test('a PNG that is named as a JPEG is accepted', async () => {
    assert.equal((await putFile({ ...PHOTO_FILE, mimeType: 'image/jpeg' })).status, 204);
  });

  test('a Word 97 document is accepted', async () => {
    const bytes = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 8192);
    const response = await putFile({ fileName: 'menu.doc', mimeType: 'application/msword', bytes });
    assert.equal(response.status, 204);
  });

  test('an Excel workbook is accepted', async () => {
    const bytes = await createWorkbook({ Budget: [['Flowers', 1200]] });
    assert.equal((await putFile({ ...WORKBOOK, bytes })).status, 204);
  });

  test('a plain archive that is declared as a workbook is refused', async () => {
    const bytes = Buffer.from(
      zipSync({ 'plan.pdf': buildPdfFileOfSize(9000).bytes }, { level: 0 }),
    );
    assertError(await putFile({ ...WORKBOOK, bytes }), 415, 'unsupported_type');
  });

  test('SVG that is declared as a PNG is refused', async () => {
    const bytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
    assertError(await putFile({ ...PHOTO_FILE, bytes }), 415, 'unsupported_type');
  });

  test('the wrong type is refused before the body ends', async () => {
    const { url } = await requestUploadUrl(owner, parent, buildPdfFileOfSize(MEGABYTE));
    assert.equal(await putUnfinishedBody(url, '<html>'.padEnd(5000)), 415);
  });

  test('excess bytes are refused before the body ends', async () => {
    const { url } = await requestUploadUrl(owner, parent);
    assert.equal(await putUnfinishedBody(url, buildPdfFileOfSize(5000).bytes), 413);
  });

  test('a short body is refused and leaves nothing on disk', async () => {
    const { url, values } = await requestUploadUrl(owner, parent, buildPdfFileOfSize(5000));
    assertError(await putBytes(url), 400, 'invalid');
    assert.equal(existsSync(getFilePath(values)), false);
    assert.deepEqual(readdirSync(join(server.dataDirectory, 'files/.partial')), []);
  });

  test('repeating it with the same bytes succeeds', async () => {
    const { url } = await requestUploadUrl(owner, parent);
    await putBytes(url);
    assert.equal((await putBytes(url)).status, 204);
  });

  test('of two concurrent uploads with different bytes, the acknowledged one is stored', async () => {
    const { url, values } = await requestUploadUrl(owner, parent);
    const bodies = [buildPdf('Floor plan'), buildPdf('Stage plan')];
    const responses = await Promise.all(bodies.map((bytes) => putBytes(url, bytes)));
    const statuses = responses.map((response) => response.status);
    assert.deepEqual(new Set(statuses), new Set([204, 409]));
    assert.deepEqual(readFileSync(getFilePath(values)), bodies[statuses.indexOf(204)]);
  });

  test('a full disk gives 503', async (context) => {
    const createFile = server.files.createFile.bind(server.files);
    const diskFullError = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    context.mock.method(server.files, 'createFile', (address, chunks) =>
      createFile(address, chunks, () => Promise.reject(diskFullError)),
    );
    assertError(await putFile(PDF_FILE), 503, 'unavailable');
  });
});

describe('record', () => {
  test('it is refused before the upload has finished', async () => {
    const { values } = await requestUploadUrl(owner, parent);
    assertError(await owner.send('POST', '/v1/attachments', values), 400, 'invalid');
  });

  test('a blobKey serves one record', async () => {
    const values = await uploadFile(owner, parent);
    await owner.createRecord('attachments', values);
    assertError(await owner.send('POST', '/v1/attachments', values), 409, 'conflict');
  });

  test("another workspace's blobKey is refused", async () => {
    const otherOwner = await server.signUpOwner();
    const values = {
      ...(await uploadFile(owner, parent)),
      ...(await createLeadParent(otherOwner)),
    };
    assertError(await otherOwner.send('POST', '/v1/attachments', values), 400, 'invalid');
  });

  test('its type must be the uploaded type', async () => {
    const values = { ...(await uploadFile(owner, parent)), mimeType: 'text/html' };
    assertError(await owner.send('POST', '/v1/attachments', values), 400, 'invalid');
  });
});

describe('download', () => {
  test('it serves the bytes with their type', async () => {
    const { id } = await createAttachment(owner, parent, PHOTO_FILE);
    const { bytes, headers } = await downloadAttachment(owner, id);
    assert.deepEqual([headers['content-type'], bytes], ['image/png', PHOTO_FILE.bytes]);
  });

  const nameCases = [
    ['मेन्यू “最终” Inês.pdf', 'मेन्यू “最终” Inês.pdf'],
    ['a"b\r\nc.pdf', 'a"b\r\nc.pdf'],
    ['plan.html', 'plan.html.pdf'],
  ];
  for (const [fileName, expectedName] of nameCases) {
    test(`${JSON.stringify(fileName)} is served as ${JSON.stringify(expectedName)}`, async () => {
      const { id } = await createAttachment(owner, parent, { ...PDF_FILE, fileName });
      const { headers } = await downloadAttachment(owner, id);
      const { parameters } = parseContentDisposition(headers['content-disposition']);
      assert.equal(parameters.filename, expectedName);
    });
  }

  test('a URL without its signature is refused', async () => {
    const { id } = await createAttachment(owner, parent);
    const { url } = await owner.call('GET', `/v1/attachments/${id}/download-url`);
    assertError(await server.anonymous.send('GET', new URL(url).pathname), 403, 'forbidden');
  });

  test('another workspace gets no URL', async () => {
    const { id } = await createAttachment(owner, parent);
    const otherOwner = await server.signUpOwner();
    assertError(
      await otherOwner.send('GET', `/v1/attachments/${id}/download-url`),
      404,
      'not_found',
    );
  });
});

describe('deletion', () => {
  test("deleting an event deletes its expense's file", async (context) => {
    const expense = await createValidRecord(owner, 'expenses');
    const receipt = await createAttachment(owner, { parentType: 'expense', parentId: expense.id });
    await owner.deleteRecord('events', expense.eventId);
    await context.waitFor(() => assert.equal(existsSync(getFilePath(receipt)), false), {
      timeout: 20_000,
    });
  });

  test('a rolled-back deletion keeps the file', async () => {
    const { id } = await createAttachment(owner, parent);
    const operations = [
      { action: 'delete', entity: 'attachments', id },
      { action: 'delete', entity: 'members', id: owner.member.id },
    ];
    assertError(await owner.send('POST', '/v1/batch', { operations }), 403, 'forbidden');
    await sweepBlobs(server);
    assert.equal((await downloadAttachment(owner, id)).status, 200);
  });

  test('the sweep deletes a file that outlived its record', async (context) => {
    const attachment = await createAttachment(owner, parent);
    context.mock.method(server.files, 'deleteFile', async () => {}, { times: 1 });
    await owner.deleteRecord('attachments', attachment.id);
    assert.equal(existsSync(getFilePath(attachment)), true);
    await sweepBlobs(server);
    assert.equal(existsSync(getFilePath(attachment)), false);
  });

  test('the sweep keeps a recent upload', async () => {
    const values = await uploadFile(owner, parent);
    await sweepBlobs(server);
    assert.equal(existsSync(getFilePath(values)), true);
  });

  test('the sweep deletes an abandoned upload, and keeps an attached one', async (context) => {
    const blobs = [await uploadFile(owner, parent), await createAttachment(owner, parent)];
    advanceClock(context, 7 * 60 * MILLISECONDS_PER_MINUTE);
    await sweepBlobs(server);
    assert.deepEqual(blobs.map(getFilePath).map(existsSync), [false, true]);
  });
});
