import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { markWorkspacesRestored } from '../../src/database/restore-marker.ts';
import { assertError } from '../support/api-client.ts';
import {
  createDraftInvoice,
  createIssuedInvoice,
  getDocumentUrl,
  issueDocument,
} from '../support/documents.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const member = await owner.inviteMember();

const voidInvoice = ({ id }, actor = owner) => actor.call('POST', `/v1/invoices/${id}/void`);
const setNextNumber = (actor, nextNumber) =>
  actor.send('PUT', '/v1/invoice-numbering', { nextNumber });

describe('numbers', () => {
  test('concurrent and repeated issues give consecutive numbers', async () => {
    const newOwner = await server.signUpOwner();
    const drafts = await Promise.all(Array.from({ length: 9 }, () => createDraftInvoice(newOwner)));
    const invoices = await Promise.all(
      [...drafts, ...drafts].map((draft) => issueDocument(newOwner, 'invoices', draft)),
    );
    assert.deepEqual(
      new Set(invoices.map((invoice) => invoice.number)),
      new Set(drafts.map((_, index) => `INV-000${index + 1}`)),
    );
  });

  test("a deleted invoice's number is not used again", async () => {
    const newOwner = await server.signUpOwner();
    const invoice = await voidInvoice(await createIssuedInvoice(newOwner), newOwner);
    await newOwner.deleteRecord('invoices', invoice.id);
    assert.equal((await createIssuedInvoice(newOwner)).number, 'INV-0002');
  });

  test('the Owner moves the next number forward', async () => {
    await setNextNumber(owner, 20_001);
    assert.equal((await createIssuedInvoice(member)).number, 'INV-20001');
  });

  test('the next number cannot move back', async () => {
    await createIssuedInvoice(owner);
    assertError(await setNextNumber(owner, 1), 409, 'conflict');
  });

  test('a Member cannot move the next number', async () => {
    assertError(await setNextNumber(member, 90_000), 403, 'forbidden');
  });

  test('after a restore, nothing is issued until the Owner confirms the next number', async () => {
    const restoredServer = await startTestServer();
    const restoredOwner = await restoredServer.signUpOwner();
    const draft = await createDraftInvoice(restoredOwner);
    await restoredServer.database.runTransaction((connection) =>
      markWorkspacesRestored(connection, new Date()),
    );

    assertError(
      await restoredOwner.send('POST', `/v1/invoices/${draft.id}/issue`),
      409,
      'conflict',
    );
    await setNextNumber(restoredOwner, 1);
    assert.equal((await issueDocument(restoredOwner, 'invoices', draft)).number, 'INV-0001');
  });
});

describe('an issued invoice', () => {
  for (const values of [{ dueOn: '2092-01-01' }, { lines: [{ description: 'Other', price: 1 }] }]) {
    test(`refuses a change of ${Object.keys(values).join()}`, async () => {
      const { id } = await createIssuedInvoice(owner);
      assertError(await owner.send('PATCH', `/v1/invoices/${id}`, values), 409, 'conflict');
    });
  }

  test('keeps its page when the business changes and the client is deleted', async () => {
    await owner.call('PATCH', '/v1/workspace', {
      address: '1 Old Road',
      paymentInstructions: 'IBAN 1',
    });
    const contact = await owner.createRecord('contacts', {
      lastName: 'Rao',
      address: '2 Elm Street',
      taxNumber: 'T-22',
    });
    const event = await owner.createRecord('events', { name: 'Gala', clientContactId: contact.id });
    const url = await getDocumentUrl(
      owner,
      'invoice',
      await createIssuedInvoice(owner, { eventId: event.id }),
    );
    const page = await server.anonymous.call('GET', url);
    assert.match(page, /1 Old Road.*Rao.*2 Elm Street.*T-22.*IBAN 1/s);

    await owner.call('PATCH', '/v1/workspace', {
      name: 'Renamed',
      address: '9 New Road',
      paymentInstructions: 'IBAN 2',
    });
    await owner.updateRecord('events', event.id, { name: 'Ball' });
    await owner.deleteRecord('contacts', contact.id);
    assert.equal(await server.anonymous.call('GET', url), page);
  });

  test('is voided once, however often that is asked', async () => {
    const invoice = await voidInvoice(await createIssuedInvoice(owner));
    assert.deepEqual(await voidInvoice(invoice), invoice);
  });

  test('stays void when it is issued again', async () => {
    const invoice = await voidInvoice(await createIssuedInvoice(owner));
    assert.equal((await issueDocument(owner, 'invoices', invoice)).status, 'void');
  });
});

test('a draft cannot be voided', async () => {
  const { id } = await createDraftInvoice(owner);
  assertError(await owner.send('POST', `/v1/invoices/${id}/void`), 409, 'conflict');
});

describe('deleting, first by the Member who created everything and then by the Owner', () => {
  const createVoidedInvoice = async () => voidInvoice(await createIssuedInvoice(member), member);

  async function listDeleteStatuses(path) {
    return [(await member.send('DELETE', path)).status, (await owner.send('DELETE', path)).status];
  }

  for (const [name, createInvoice, invoiceStatuses, eventStatuses] of [
    ['a draft', createDraftInvoice, [204, 204], [204, 204]],
    ['an issued invoice', createIssuedInvoice, [409, 409], [403, 409]],
    ['a voided invoice', createVoidedInvoice, [403, 204], [403, 204]],
  ] as const) {
    test(name, async () => {
      const { id } = await createInvoice(member);
      assert.deepEqual(await listDeleteStatuses(`/v1/invoices/${id}`), invoiceStatuses);
    });

    test(`an event that holds ${name}`, async () => {
      const { eventId } = await createInvoice(member);
      assert.deepEqual(await listDeleteStatuses(`/v1/events/${eventId}`), eventStatuses);
    });
  }

  test('an event that holds a payment', async () => {
    const { id: eventId } = await member.createRecord('events', { name: 'Gala' });
    await member.createRecord('payments', { eventId, amount: 100 });
    assert.deepEqual(await listDeleteStatuses(`/v1/events/${eventId}`), [403, 204]);
  });
});

describe('the billed client', () => {
  test("a private event is billed to its contact, not to the contact's company", async () => {
    const company = await owner.createRecord('companies', { name: 'Northwind Labs' });
    const contact = await owner.createRecord('contacts', {
      firstName: 'Lena',
      companyId: company.id,
    });
    const event = await owner.createRecord('events', {
      name: 'Birthday',
      clientContactId: contact.id,
    });
    const invoice = await createIssuedInvoice(owner, { eventId: event.id });
    assert.equal(invoice.clientDetails.name, 'Lena');
  });

  test("a converted event is billed to its lead's company after the lead is deleted", async () => {
    const company = await owner.createRecord('companies', { name: 'Northwind Labs' });
    const lead = await owner.createRecord('leads', {
      title: 'Launch',
      stage: 'won',
      companyId: company.id,
    });
    const event = await owner.call('POST', `/v1/leads/${lead.id}/convert`);
    await owner.deleteRecord('leads', lead.id);
    const invoice = await createIssuedInvoice(owner, { eventId: event.id });
    assert.equal(invoice.clientDetails.name, 'Northwind Labs');
  });
});
