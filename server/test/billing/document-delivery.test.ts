import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { MAX_DOCUMENT_LINES } from '@crm/domain/entities/billing-document';
import { formatTotalRows } from '@crm/domain/format/document-lines';
import { formatExactMoney } from '@crm/domain/format/money';
import * as fc from 'fast-check';
import { Store } from '../../src/database/store.ts';
import { buildDocumentBlocks } from '../../src/features/billing/document-pdf.ts';
import { loadDocumentView } from '../../src/features/billing/document-view.ts';
import { assertError } from '../support/api-client.ts';
import { createAttachment, uploadFile } from '../support/attachments.ts';
import {
  createDraftQuote,
  createIssuedInvoice,
  createIssuedQuote,
  getDocumentUrl,
  submitAnswer,
} from '../support/documents.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';
import { readPdfText } from '../support/pdf-text.ts';
import { buildPng, PDF_FILE, PHOTO_FILE } from '../support/sample-files.ts';

const server = await startMailTestServer();
const owner = await server.signUpOwner();
const member = await owner.inviteMember();

async function readPage(kind, document) {
  return server.anonymous.call('GET', await getDocumentUrl(owner, kind, document));
}

describe('pages and PDFs', () => {
  test('a PDF has a glyph for the rupee sign and for every script', async () => {
    const contact = await owner.createRecord('contacts', { firstName: 'Łucja', lastName: 'Żmuda' });
    const event = await owner.createRecord('events', {
      name: 'Wedding',
      currency: 'INR',
      clientContactId: contact.id,
    });
    const lines = [{ description: 'मेहंदी 装饰', price: 100 }];
    const { id } = await createIssuedInvoice(owner, { eventId: event.id, lines });
    const text = await readPdfText((await owner.send('GET', `/v1/invoices/${id}/pdf`)).bytes);
    const missingCharacters = Array.from('₹ Łucja Żmuda मेहंदी 装饰').filter(
      (character) => !text.includes(character),
    );
    assert.deepEqual(missingCharacters, []);
  });

  test('a draft has no link', async () => {
    const { id: targetId } = await createDraftQuote(owner);
    assertError(
      await owner.send('POST', '/v1/links', { kind: 'quote', targetId }),
      409,
      'conflict',
    );
  });

  test('opening a link or its PDF changes nothing', async () => {
    const url = await getDocumentUrl(owner, 'quote', await createIssuedQuote(owner));
    const syncPage = await owner.call('GET', '/v1/sync');
    await server.anonymous.call('GET', url);
    await server.anonymous.call('GET', `${url}/pdf`);
    assert.deepEqual(await owner.call('GET', '/v1/sync'), syncPage);
  });

  test("users' text stays text", async () => {
    const text = '<script>alert(1)</script> https://example.com/"><script>';
    const quote = await createIssuedQuote(owner, {
      title: text,
      terms: text,
      lines: [{ description: text, price: 1 }],
    });
    assert.doesNotMatch(await readPage('quote', quote), /<script/);
  });

  test('a payment link can be tapped', async () => {
    await owner.call('PATCH', '/v1/workspace', {
      paymentInstructions: 'Pay at https://pay.example.com/juniper.',
    });
    assert.match(
      await readPage('invoice', await createIssuedInvoice(owner)),
      /href="https:\/\/pay.example.com\/juniper"/,
    );
  });

  test('a page of 200 lines stays under 50 KB', async () => {
    const lines = Array.from({ length: 200 }, () => ({
      description: 'Three-course dinner with wine pairing',
      qty: 120,
      price: 8450,
      taxRate: 8.875,
    }));
    const page = await readPage('quote', await createIssuedQuote(owner, { lines }));
    assert.ok(Buffer.byteLength(page) < 50_000);
  });

  test('a browser gets every line of the longest document in under 50 KB', async () => {
    const lines = Array.from({ length: MAX_DOCUMENT_LINES }, (_, index) => ({
      description: `Three-course dinner with wine pairing ${randomUUID()}`,
      price: 8450 * index,
    }));
    const url = await getDocumentUrl(owner, 'quote', await createIssuedQuote(owner, { lines }));
    const { bytes } = await server.anonymous.send('GET', url, '', { 'Accept-Encoding': 'gzip' });
    assert.ok(bytes.length < 50_000);
    assert.ok(gunzipSync(bytes).includes(lines.at(-1).description));
  });

  test('editor, record, page and PDF show the same totals', async () => {
    const lineArbitrary = fc.record({
      description: fc.constant('Line'),
      qty: fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000),
      price: fc.integer({ min: 0, max: 9_999_999 }),
      taxRate: fc.constantFrom(0, 7.7, 8.875, 20),
    });
    const store = new Store(server.database.reader, owner.workspace.id);
    const property = fc.asyncProperty(
      fc.array(lineArbitrary, { minLength: 1 }),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      async (lines, currency) => {
        const event = await owner.createRecord('events', { name: 'Gala', currency });
        const invoice = await createIssuedInvoice(owner, { eventId: event.id, lines });
        const editorRows = formatTotalRows({ lines, currency }, 'en-US');
        const pdfBlocks = buildDocumentBlocks(await loadDocumentView(server, store, invoice));
        const page = await readPage('invoice', invoice);

        assert.equal(editorRows.at(-1).value, formatExactMoney(invoice.total, currency, 'en-US'));
        assert.deepEqual(pdfBlocks.find((block) => block.type === 'totals').rows, editorRows);
        assert.ok(editorRows.every(({ value }) => page.includes(`>${value}<`)));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test("a link's PDF is served ten times a minute", async () => {
    const url = await getDocumentUrl(owner, 'invoice', await createIssuedInvoice(owner));
    for (let count = 0; count < 10; count += 1) {
      assert.match(await server.anonymous.call('GET', `${url}/pdf`), /^%PDF-/);
    }
    assert.equal((await server.anonymous.send('GET', `${url}/pdf`)).status, 429);
  });
});

describe('the logo', () => {
  const parent = { parentType: 'workspace', parentId: owner.workspace.id };

  async function setLogo(file) {
    const { id: attachmentId } = await createAttachment(owner, parent, file);
    return owner.send('PUT', '/v1/workspace/logo', { attachmentId });
  }

  test("is served under the link's own path", async () => {
    await setLogo(PHOTO_FILE);
    const url = await getDocumentUrl(owner, 'quote', await createIssuedQuote(owner));
    const logoPath = `${new URL(url).pathname}/logo`;
    assert.ok((await server.anonymous.call('GET', url)).includes(`src="${logoPath}"`));
    assert.deepEqual((await server.anonymous.send('GET', logoPath)).bytes, PHOTO_FILE.bytes);
  });

  test('replaces the previous one', async () => {
    await setLogo(PHOTO_FILE);
    const { body: workspace } = await setLogo(PHOTO_FILE);
    const attachments = await owner.listRecords('attachments', parent);
    assert.deepEqual(
      attachments.map(({ id }) => id),
      [workspace.logoId],
    );
  });

  for (const [name, file] of Object.entries({
    'a PDF': PDF_FILE,
    'an image of too many pixels': { ...PHOTO_FILE, bytes: buildPng(3000, 3000) },
    'a truncated PNG': { ...PHOTO_FILE, bytes: PHOTO_FILE.bytes.subarray(0, 50) },
  })) {
    test(`cannot be ${name}`, async () => {
      assertError(await setLogo(file), 415, 'unsupported_type');
    });
  }

  test('cannot be uploaded by a Member', async () => {
    const values = await uploadFile(member, parent, PHOTO_FILE);
    assertError(await member.send('POST', '/v1/attachments', values), 403, 'forbidden');
  });
});

describe('mail', () => {
  test("a quote goes to the client's address once, also when the request is repeated", async () => {
    const contact = await owner.createRecord('contacts', {
      firstName: 'Lena',
      email: 'lena@example.com',
    });
    const lead = await owner.createRecord('leads', { title: 'Gala', contactId: contact.id });
    const quote = await createIssuedQuote(owner, { leadId: lead.id });
    await owner.call('POST', `/v1/quotes/${quote.id}/send`, {});
    await owner.call('POST', `/v1/quotes/${quote.id}/send`, {});
    await server.waitUntilQueueEmpty();

    const mails = server.smtp.listMails(contact.email);
    assert.equal(mails.length, 1);
    assert.ok(mails[0].text.includes(await getDocumentUrl(owner, 'quote', quote)));
  });

  test('a reminder names what is still to pay', async () => {
    const { id, eventId } = await createIssuedInvoice(owner, { dueOn: '2020-05-01' });
    await owner.createRecord('payments', { eventId, invoiceId: id, amount: 72_500 });
    await owner.call('POST', `/v1/invoices/${id}/send`, {
      to: 'late@example.com',
      purpose: 'reminder',
    });
    const { text } = await server.smtp.waitForMail('late@example.com');
    assert.match(text, /\$1,000\.00 was due on 1 May 2020/);
  });

  test('a paid invoice gets no reminder', async () => {
    const { id, eventId, total } = await createIssuedInvoice(owner);
    await owner.createRecord('payments', { eventId, invoiceId: id, amount: total });
    const body = { to: 'paid@example.com', purpose: 'reminder' };
    assertError(await owner.send('POST', `/v1/invoices/${id}/send`, body), 409, 'conflict');
  });

  test("the lead's owner is told of the client's answer", async () => {
    const lead = await member.createRecord('leads', { title: 'Gala' });
    await submitAnswer(owner, await createIssuedQuote(owner, { leadId: lead.id }));
    const { subject } = await server.smtp.waitForMail(member.member.email);
    assert.equal(subject, 'Lena Fischer accepted your quote');
  });
});
