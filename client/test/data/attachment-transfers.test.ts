import { toSafeFileName } from '@crm/domain/rules/safe-file-name';
import { TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import { createAttachment } from '../../../server/test/support/attachments.ts';
import { PDF_FILE } from '../../../server/test/support/sample-files.ts';
import { createValidRecord } from '../../../server/test/support/valid-values.ts';
import { recoverPhotos, runRecoverablePicker } from '../../src/data/attachments/photo-recovery.ts';
import { sendAttachment } from '../../src/data/attachments/send-attachment.ts';
import { UploadQueue } from '../../src/data/attachments/upload-queue.ts';
import { createClient } from '../../src/data/client.ts';
import { downloadAndShare, toServerPath } from '../../src/data/file-transfers.ts';
import { ConnectionError } from '../../src/data/ports/transport.ts';
import { endSession, restoreSession, signOut, startSession } from '../../src/data/session.ts';
import { waitForState } from '../../src/data/wait.ts';
import { createRecordId, deleteRecord } from '../../src/data/writes.ts';
import { createDevice, createOwner } from '../support/test-server.ts';

const TIMEOUT_MS = 20_000;

let owner;
let parent;
let client;

beforeEach(async () => {
  owner = await createOwner();
  parent = { parentType: 'lead', parentId: (await createValidRecord(owner, 'leads')).id };
  client = createClient(await createDevice(owner));
  await restoreSession(client);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await client.sync.stop();
});

/** Waits until no upload is in flight, and returns the failed ones. */
async function waitForUploads() {
  const { store } = client.uploads;
  await waitForState(
    store,
    ({ items }) => items.every((item) => item.progress === null),
    TIMEOUT_MS,
  );
  return store.getState().items;
}

async function uploadPdf(bytes = PDF_FILE.bytes) {
  const { fileName, mimeType } = PDF_FILE;
  const upload = {
    ...parent,
    id: createRecordId(client),
    fileName,
    mimeType,
    sizeBytes: bytes.length,
  };
  await client.uploads.addUpload(upload, { bytes });
  return waitForUploads();
}

function interceptRequests(handleRequest) {
  const { transport } = client.ports;
  const sendRequest = transport.send.bind(transport);
  return jest
    .spyOn(transport, 'send')
    .mockImplementation((request) => handleRequest(request, sendRequest));
}

function expireUploadUrls(urlCount) {
  let remainingCount = urlCount;
  interceptRequests((request, sendRequest) => {
    if (request.method !== 'PUT' || remainingCount-- <= 0) return sendRequest(request);
    return sendRequest({ ...request, path: request.path.replace(/expires=\d+/, 'expires=1') });
  });
}

function signIn({ member }) {
  return startSession(client, 'sign-in', { email: member.email, password: TEST_PASSWORD });
}

describe('uploads', () => {
  test('an expired URL is replaced', async () => {
    expireUploadUrls(1);
    await uploadPdf();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('a second expired URL leaves a retry item and no record', async () => {
    expireUploadUrls(2);
    expect(await uploadPdf()).toHaveLength(1);
    expect(await owner.listRecords('attachments')).toEqual([]);
  });

  test("a refused upload keeps the server's reason", async () => {
    const [item] = await uploadPdf(Buffer.from('<html></html>'));
    expect(item.refusal).toMatch(/not what its name says/);
  });

  test('a retry after a lost response creates one record', async () => {
    const interception = interceptRequests(async (request, sendRequest) => {
      const response = await sendRequest(request);
      if (request.path === '/v1/attachments') throw new ConnectionError();
      return response;
    });
    const [item] = await uploadPdf();
    interception.mockRestore();
    client.uploads.startUpload(item.upload);
    expect(await waitForUploads()).toEqual([]);
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('an interrupted sign-out leaves no unsent file', async () => {
    await uploadPdf(Buffer.from('<html></html>'));
    jest.spyOn(client.copy, 'erase').mockRejectedValue(new Error('The app was closed'));
    await expect(signOut(client)).rejects.toThrow('closed');
    expect(client.ports.files.storedFiles.size).toBe(0);
  });

  test('a picker that has returned leaves nothing to recover', async () => {
    client.ports.files.nextPickedFiles = [PDF_FILE];
    await runRecoverablePicker(client.ports, parent, async () => []);
    expect(await recoverPhotos(client.ports)).toBeNull();
  });

  test('after a refused refresh, an unsent file waits for the same member', async () => {
    const teammate = await owner.inviteMember();
    expireUploadUrls(2);
    await uploadPdf();
    await endSession(client, 'expired');

    await signIn(teammate);
    expect(client.uploads.listUploads()).toEqual([]);
    await signOut(client);

    await signIn(owner);
    client.uploads.startUpload(client.uploads.listUploads()[0]);
    await waitForUploads();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });
});

describe('automatic retries', () => {
  /** Returns the failed item. */
  async function uploadWithTimeout() {
    const interception = interceptRequests((request, sendRequest) =>
      request.method === 'PUT' ? Promise.reject(new ConnectionError()) : sendRequest(request),
    );
    const [item] = await uploadPdf();
    interception.mockRestore();
    return item;
  }

  async function waitForNextSync() {
    const { position } = client.sync.store.getState();
    await createValidRecord(owner, 'leads');
    await waitForState(client.sync.store, (state) => state.position > position, TIMEOUT_MS);
  }

  async function disconnectAndReconnect() {
    for (const connection of ['offline', 'online']) {
      client.ports.transport.setOffline(connection === 'offline');
      await waitForState(client.sync.store, (state) => state.connection === connection, TIMEOUT_MS);
    }
  }

  function countTransfers() {
    return client.ports.transport.requestLog.filter((entry) => entry.startsWith('PUT')).length;
  }

  test('a timed-out upload is not retried before its delay has elapsed', async () => {
    const { retryTimestamp } = await uploadWithTimeout();
    jest.spyOn(Date, 'now').mockReturnValue(retryTimestamp - 1);
    await waitForNextSync();
    expect(await waitForUploads()).toHaveLength(1);
  });

  test('a timed-out upload is retried once its delay has elapsed', async () => {
    const { retryTimestamp } = await uploadWithTimeout();
    jest.spyOn(Date, 'now').mockReturnValue(retryTimestamp);
    await waitForNextSync();
    await waitForUploads();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('a timed-out upload is retried when the connection returns', async () => {
    await uploadWithTimeout();
    await disconnectAndReconnect();
    await waitForUploads();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('a timed-out upload is retried after a restart', async () => {
    await uploadWithTimeout();
    await client.sync.stop();
    client = createClient(client.ports);
    await restoreSession(client);
    await waitForNextSync();
    await waitForUploads();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('a refused upload is not retried', async () => {
    await uploadPdf(Buffer.from('<html></html>'));
    await disconnectAndReconnect();
    await waitForUploads();
    expect(countTransfers()).toBe(1);
  });

  test("a tab sends a closed tab's upload", async () => {
    const remainingTab = createClient({ ...client.ports, sql: (await createDevice(null)).sql });
    await restoreSession(remainingTab);
    await remainingTab.sync.stop();
    await uploadWithTimeout();
    await client.sync.stop();

    client = remainingTab;
    client.sync.start();
    await waitForNextSync();
    await waitForUploads();
    expect(await owner.listRecords('attachments')).toHaveLength(1);
  });

  test('two tabs that retry one upload transfer it once', async () => {
    const { upload } = await uploadWithTimeout();
    const otherTabUploads = new UploadQueue(client.ports, (...args) =>
      sendAttachment(client, ...args),
    );
    otherTabUploads.open(owner.member.id);
    otherTabUploads.startUpload(upload);
    client.uploads.startUpload(upload);
    expect(await waitForUploads()).toEqual([]);
    expect(countTransfers()).toBe(1);
  });
});

describe('downloads', () => {
  test('signing out erases the stored files', async () => {
    await client.attachmentCache.loadFile(await createAttachment(owner, parent));
    await signOut(client);
    expect(client.ports.files.storedFiles.size).toBe(0);
  });

  test("a scan deletes only a deleted attachment's file", async () => {
    const kept = await createAttachment(owner, parent);
    const deleted = await createAttachment(owner, parent);
    await client.attachmentCache.loadFile(kept);
    await client.attachmentCache.loadFile(deleted);
    await deleteRecord(client, 'attachments', deleted.id);
    await waitForState(
      client.sync.store,
      (state) => state.progress === null && state.position >= state.awaitedPosition,
      TIMEOUT_MS,
    );
    await client.attachmentCache.scanFiles(client.copy);
    expect([...client.ports.files.storedFiles.keys()]).toEqual([`attachments/${kept.id}.pdf`]);
  });

  test("a refused download throws the server's error", async () => {
    const download = downloadAndShare(client, { path: '/v1/missing', fileName: 'leads.csv' });
    await expect(download).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a signed URL's host is dropped", () => {
    expect(toServerPath('https://other.example/v1/downloads/a?b=c')).toBe('/v1/downloads/a?b=c');
  });

  test('a shared name has no separators and fits 255 bytes, with its extension', () => {
    expect(toSafeFileName(`../${'菜'.repeat(200)}.pdf`)).toBe(`.._${'菜'.repeat(82)}.pdf`);
  });
});
