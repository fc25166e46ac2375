import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { createEnquiryLink, openEnquiryForm } from '../support/enquiries.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';

const server = await startMailTestServer({
  TRUST_PROXY: '1',
  PUBLIC_URL: 'https://crm.example.com',
});

const ENQUIRY = {
  name: 'Lena Fischer',
  email: 'lena@example.com',
  phone: '(201) 555-0123',
  occasion: 'Garden wedding',
  eventDate: '2031-06-14',
  guestCount: '120',
  budget: '$32,500',
  message: 'Outdoors, please.\r\nWe have a dog.',
};

let owner;
let link;
let submitForm;
beforeEach(async () => {
  server.clock.setTime('2031-01-10T15:00:00.000Z');
  owner = await server.signUpOwner();
  link = await createEnquiryLink(owner);
  ({ submitForm } = await openEnquiryForm(link));
});

async function submitDistinctEnquiries(count, getAddress) {
  const submissions = Array.from({ length: count }, (_, index) =>
    submitForm(
      { name: `Sender ${index}`, phone: ENQUIRY.phone },
      { 'X-Forwarded-For': getAddress(index) },
    ),
  );
  for (const { status } of await Promise.all(submissions)) assert.equal(status, 303);
}

test('the form is a small page with the name of the agency and no scripts', async () => {
  const { body, bytes } = await server.anonymous.send('GET', link.url);
  assert.match(body, /Juniper Events/);
  assert.doesNotMatch(body, /<script/);
  assert.ok(bytes.length < 50_000);
});

describe('a submission', () => {
  test("creates the Owner's New lead, due for follow-up", async () => {
    await submitForm(ENQUIRY);
    assert.partialDeepStrictEqual(await owner.listRecords('leads'), [
      {
        title: 'Garden wedding – Lena Fischer',
        stage: 'new',
        eventDate: '2031-06-14',
        guestCount: 120,
        value: 3_250_000,
        followUpAt: '2031-01-10T15:00:00.000Z',
        ownerId: owner.member.id,
        createdBy: null,
      },
    ]);
  });

  test("creates the lead's contact", async () => {
    await submitForm(ENQUIRY);
    const [lead] = await owner.listRecords('leads');
    assert.partialDeepStrictEqual(await owner.getRecord('contacts', lead.contactId), {
      firstName: 'Lena',
      lastName: 'Fischer',
      email: 'lena@example.com',
      phone: '+12015550123',
    });
  });

  test('keeps the message as a note', async () => {
    await submitForm(ENQUIRY);
    const [note] = await owner.listRecords('activities');
    assert.equal(note.body, 'Outdoors, please.\nWe have a dog.');
  });

  test('needs only a name and a phone number', async () => {
    await submitForm({ name: 'Lena', phone: ENQUIRY.phone, email: '', budget: '', guestCount: '' });
    assert.partialDeepStrictEqual(await owner.listRecords('leads'), [
      { title: 'Enquiry from Lena', value: 0 },
    ]);
  });

  test('mails the Owner, who can reply to the sender', async () => {
    await submitForm(ENQUIRY);
    const { subject, replyTo, text } = await server.smtp.waitForMail(owner.member.email);
    assert.deepEqual([subject, replyTo], ['New enquiry from Lena Fischer', ENQUIRY.email]);
    assert.match(text, /Date: 14 June 2031\nGuests: 120\nBudget: \$32,500/);
  });

  test('makes one lead when it is sent twice at once, and again after a reload', async () => {
    await Promise.all([submitForm(ENQUIRY), submitForm(ENQUIRY)]);
    server.clock.advanceBy(5000);
    const reloadedForm = await openEnquiryForm(link);
    assert.equal((await reloadedForm.submitForm(ENQUIRY)).status, 303);
    assert.equal((await owner.listRecords('leads')).length, 1);
  });

  test('makes a new lead when it is sent again after the first was deleted', async () => {
    await submitForm(ENQUIRY);
    const [lead] = await owner.listRecords('leads');
    await owner.deleteRecord('leads', lead.id);
    assert.equal((await submitForm(ENQUIRY)).status, 303);
    assert.equal((await owner.listRecords('leads')).length, 1);
  });

  test('with other answers from the same page is not lost', async () => {
    await submitForm(ENQUIRY);
    await submitForm({ ...ENQUIRY, occasion: 'Engagement party' });
    assert.equal((await owner.listRecords('leads')).length, 2);
  });

  test('to a withdrawn link is refused', async () => {
    await owner.call('DELETE', `/v1/links/${link.id}`);
    assert.equal((await submitForm(ENQUIRY)).status, 404);
  });
});

describe('an existing contact', () => {
  for (const address of [{ email: 'Lena@Example.com' }, { phone: '+1 201 555 0123' }]) {
    test(`is found by ${Object.keys(address).join()} and left unchanged`, async () => {
      const contact = await owner.createRecord('contacts', { firstName: 'Helena', ...address });
      await submitForm(ENQUIRY);
      assert.deepEqual(await owner.listRecords('contacts'), [contact]);
      assert.partialDeepStrictEqual(await owner.listRecords('leads'), [{ contactId: contact.id }]);
    });
  }

  test('is not found by name alone', async () => {
    await owner.createRecord('contacts', { firstName: 'Lena', lastName: 'Fischer' });
    await submitForm({ ...ENQUIRY, phone: '' });
    assert.equal((await owner.listRecords('contacts')).length, 2);
  });

  test("has the differing details kept in the lead's note", async () => {
    await owner.createRecord('contacts', { firstName: 'Helena', email: ENQUIRY.email });
    await submitForm({ ...ENQUIRY, message: '' });
    const [note] = await owner.listRecords('activities');
    assert.equal(
      note.body,
      'These details differ from the saved contact:\nName: Lena Fischer\nPhone: (201) 555-0123',
    );
  });

  test('gets the same response as a stranger', async () => {
    await owner.createRecord('contacts', { firstName: 'Helena', email: ENQUIRY.email });
    const omitDate = ({ status, body, headers: { date, ...headers } }) => ({
      status,
      body,
      headers,
    });
    assert.deepEqual(
      omitDate(await submitForm(ENQUIRY)),
      omitDate(await submitForm({ name: 'Tom Reed', email: 'tom@example.com' })),
    );
  });
});

describe('an invalid submission', () => {
  const invalidValues = [
    ['name', { name: ' ' }],
    ['name', { name: 'a\0b' }],
    ['email', { email: '', phone: '' }],
    ['phone', { phone: '12345' }],
    ['eventDate', { eventDate: '2031-02-30' }],
    ['guestCount', { guestCount: '100-150' }],
    ['budget', { budget: '-5' }],
    ['budget', { budget: '€5000' }],
    ['message', { message: 'x'.repeat(10_001) }],
  ];
  for (const [fieldName, values] of invalidValues) {
    test(`${JSON.stringify(values).slice(0, 30)} is marked beside its field`, async () => {
      const { status, body } = await submitForm({ ...ENQUIRY, ...values });
      const markedNames = [...body.matchAll(/id="(\w+)-error"/g)].map(([, name]) => name);
      assert.deepEqual([status, markedNames], [400, [fieldName]]);
    });
  }

  test('keeps what was typed, as text', async () => {
    const { body } = await submitForm({ ...ENQUIRY, phone: '1', message: '</textarea><b>Hi' });
    assert.match(body, /value="Lena Fischer"/);
    assert.match(body, /&lt;\/textarea&gt;&lt;b&gt;Hi/);
  });
});

describe('spam limits', () => {
  test('a filled honeypot is confirmed but not saved', async () => {
    const { status } = await submitForm({ ...ENQUIRY, website: 'https://example.com' });
    assert.deepEqual([status, await owner.listRecords('leads')], [303, []]);
  });

  test("another link's form token is refused", async () => {
    const { formToken } = await openEnquiryForm(
      await createEnquiryLink(await server.signUpOwner()),
    );
    assert.equal((await submitForm({ ...ENQUIRY, formToken })).status, 400);
  });

  test('an expired form comes back filled in', async () => {
    server.clock.advanceBy(MILLISECONDS_PER_DAY + 1);
    const { status, body } = await submitForm(ENQUIRY);
    assert.equal(status, 400);
    assert.match(body, /open for too long.*value="Lena Fischer"/s);
  });

  test('an address waits an hour after ten enquiries', async () => {
    const headers = { 'X-Forwarded-For': '203.0.113.7' };
    await submitDistinctEnquiries(10, () => '203.0.113.7');
    assert.equal((await submitForm(ENQUIRY, headers)).status, 429);
    server.clock.advanceBy(MILLISECONDS_PER_HOUR);
    assert.equal((await submitForm(ENQUIRY, headers)).status, 303);
  });

  test('a link takes 300 enquiries a day from all addresses', async () => {
    await submitDistinctEnquiries(300, (index) => `203.0.113.${index % 100}`);
    assert.equal((await submitForm(ENQUIRY)).status, 429);
  });
});
