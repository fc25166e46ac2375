import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { assertError } from '../support/api-client.ts';
import { importFile, listValues, previewImport, sendImport } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const guestOwner = await server.signUpOwner({ region: 'GB' });

/** Returns a function that imports guests into a new event. */
async function createGuestImporter() {
  const { id: eventId } = await guestOwner.createRecord('events', { name: 'Wedding' });
  return (file, parameters = {}) =>
    importFile(guestOwner, 'guests', file, { eventId, ...parameters });
}

function undoImport(client, id) {
  return client.send('POST', `/v1/imports/${id}/undo`);
}

const GUESTS = [
  'Name,Phone',
  'Ines Varga,07400 123456',
  'I. Varga,+44 7400 123456',
  'Tom Reed,',
  'Uma Pell,',
];
const LEADS = [
  'Title,Contact,Company,Notes',
  'Gala,Uma Pell,River Trust,Wants a band',
  'Launch,Tom Reed,Northwind,',
];

test('a guest whose number is already in the event is skipped with an offer', async () => {
  const importGuests = await createGuestImporter();
  const { skipped } = await importGuests(GUESTS);
  assert.deepEqual(skipped, [
    {
      row: 3,
      reason: 'I. Varga: Ines Varga in row 2 has the same number.',
      canAddWithoutPhone: true,
    },
  ]);
});

test('skipped guests can be added without their phone afterwards', async () => {
  const importGuests = await createGuestImporter();
  await importGuests(GUESTS);
  const { rows } = await importGuests(GUESTS, { addWithoutPhone: 'true' });
  assert.deepEqual(
    rows.map(({ name, phone }) => [name, phone]),
    [['I. Varga', null]],
  );
});

test('namesakes without a phone match saved guests one for one', async () => {
  const importGuests = await createGuestImporter();
  await importGuests(['Name', 'Tom Reed']);
  const { rows } = await importGuests(['Name', 'Tom Reed', 'tom reed']);
  assert.deepEqual(listValues(rows, 'row'), [3]);
});

test("a party's members are all kept, with their shared phone on the first", async () => {
  const importGuests = await createGuestImporter();
  const { rows } = await importGuests([
    'First Name,Party,Phone,Wedding Day - RSVP',
    'Ana,The Silvas,07400 123456,Attending',
    'Rui,The Silvas,07400 123456,Regret',
  ]);
  assert.deepEqual(
    rows.map(({ phone, rsvp }) => [phone, rsvp]),
    [
      ['+447400123456', 'yes'],
      [null, 'no'],
    ],
  );
});

test('a household row gives a guest for the partner and each child', async () => {
  const importGuests = await createGuestImporter();
  const { rows } = await importGuests([
    'First Name,Last Name,Partner First Name,Partner Last Name,Child 1 First Name,Child 1 Last Name',
    'Ana,Silva,Guest,,Leo,Silva',
  ]);
  assert.deepEqual(listValues(rows, 'name'), ['Ana Silva', 'Guest of Ana Silva', 'Leo Silva']);
});

test('guests may share an e-mail address', async () => {
  const importGuests = await createGuestImporter();
  const { rows } = await importGuests(['Name,Email', 'Ana,ana@example.com', 'Rui,ana@example.com']);
  assert.equal(rows.length, 2);
});

const guestLines = fc.array(
  fc
    .tuple(
      fc.constantFrom('Ana', 'Rui', ''),
      fc.constantFrom('07400 123456', '07400 123457', ''),
      fc.constantFrom('ana@example.com', ''),
      fc.constantFrom('Silva', ''),
    )
    .map((cells) => [...cells, 'yes'].join()),
  { minLength: 1, maxLength: 8 },
);
const GUEST_HEADER = 'Name,Phone,Email,Party,RSVP';
const PROPERTY_OPTIONS = { seed: 6, numRuns: 60 };

test('every guest row is either saved or skipped', async () => {
  const property = fc.asyncProperty(guestLines, async (lines) => {
    const importGuests = await createGuestImporter();
    const { rows, skipped } = await importGuests([GUEST_HEADER, ...lines]);
    assert.equal(rows.length + skipped.length, lines.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('repeating any guest import adds nothing', async () => {
  const property = fc.asyncProperty(guestLines, fc.boolean(), async (lines, addWithoutPhone) => {
    const importGuests = await createGuestImporter();
    await importGuests([GUEST_HEADER, ...lines], { addWithoutPhone });
    const { rows } = await importGuests([GUEST_HEADER, ...lines], { addWithoutPhone });
    assert.deepEqual(rows, []);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

const FILE_BY_ENTITY = {
  contacts: ['Name,Company', 'Uma Pell,River Trust', 'Tom Reed,'],
  leads: LEADS,
  vendors: ['Vendor,Category', 'Olive Kitchen,Catering', 'Bloom,'],
  services: ['Service,Price', 'Dinner,84.50', 'Band,900'],
  'inventory-items': ['Item,Qty', 'Arch,2', 'Table,40'],
};

for (const [entityName, file] of Object.entries(FILE_BY_ENTITY)) {
  test(`importing ${entityName} twice saves them once`, async () => {
    const owner = await server.signUpOwner();
    await Promise.all([importFile(owner, entityName, file), importFile(owner, entityName, file)]);
    assert.equal((await owner.listRecords(entityName)).length, 2);
  });
}

test('a dry run saves nothing', async () => {
  const owner = await server.signUpOwner();
  await previewImport(owner, 'leads', LEADS);
  assert.deepEqual(
    [await owner.listRecords('leads'), await owner.listRecords('contacts')],
    [[], []],
  );
});

test('contacts match by phone or e-mail, else by name unless their numbers differ', async () => {
  const owner = await server.signUpOwner();
  await owner.createRecord('contacts', {
    firstName: 'Uma',
    phone: '+12015550123',
    email: 'uma@example.com',
  });
  const { rows } = await importFile(owner, 'contacts', [
    'Name,Phone,Email',
    'U. Pell,(201) 555-0123,',
    'Mrs Pell,,UMA@example.com',
    'uma,,',
    'Uma,201 555 0124,',
  ]);
  assert.deepEqual(listValues(rows, 'row'), [5]);
});

test('a lead links to the saved company that it names', async () => {
  const owner = await server.signUpOwner();
  const company = await owner.createRecord('companies', { name: 'river trust' });
  await importFile(owner, 'leads', LEADS);
  const leads = await owner.listRecords('leads', { companyId: company.id });
  assert.deepEqual(listValues(leads, 'title'), ['Gala']);
});

test("a won lead keeps the file's created and closed dates", async () => {
  const owner = await server.signUpOwner({ timeZone: 'UTC' });
  await importFile(owner, 'leads', [
    'Deal - Title,Deal - Stage,Deal - Status,Deal - Deal created,Deal - Won time,Deal - Lost time',
    'Gala,Proposal Made,Won,2023-10-01 08:00:00,2023-11-15 20:09:00,',
  ]);
  const [{ stage, createdAt, closedAt }] = await owner.listRecords('leads');
  assert.deepEqual(
    [stage, createdAt, closedAt],
    ['won', '2023-10-01T08:00:00.000Z', '2023-11-15T20:09:00.000Z'],
  );
});

test('a lost lead without a reason gets "Not recorded"', async () => {
  const { rows } = await previewImport(guestOwner, 'leads', [
    'Deal Name,Deal Stage',
    'Gala,Closed lost',
  ]);
  assert.equal(rows[0].lostReason, 'Not recorded');
});

test('a Member cannot import into the catalog', async () => {
  const member = await guestOwner.inviteMember();
  assertError(await sendImport(member, 'vendors', FILE_BY_ENTITY.vendors), 403, 'forbidden');
});

test("guests cannot be imported into another workspace's event", async () => {
  const { id: eventId } = await guestOwner.createRecord('events', { name: 'Wedding' });
  assertError(
    await sendImport(await server.signUpOwner(), 'guests', GUESTS, { eventId }),
    400,
    'invalid',
  );
});

test('undo also removes the contacts, companies and notes that the import created', async () => {
  const owner = await server.signUpOwner();
  await undoImport(owner, (await importFile(owner, 'leads', LEADS)).id);
  for (const entityName of ['leads', 'contacts', 'companies', 'activities']) {
    assert.deepEqual(await owner.listRecords(entityName), [], entityName);
  }
});

const LEAD_CHANGES = {
  edited: (owner, id) => owner.updateRecord('leads', id, { value: 100 }),
  'added to': (owner, parentId) =>
    owner.createRecord('tasks', { title: 'Call', parentType: 'lead', parentId }),
  'linked to': (owner, leadId) =>
    owner.createRecord('appointments', {
      title: 'Tasting',
      startAt: '2031-05-01T14:00:00Z',
      endAt: '2031-05-01T15:00:00Z',
      leadId,
    }),
};

for (const [description, changeLead] of Object.entries(LEAD_CHANGES)) {
  test(`undo keeps a lead that was ${description}, with its contact, company and note`, async () => {
    const owner = await server.signUpOwner();
    const { id } = await importFile(owner, 'leads', LEADS);
    const [gala] = await owner.listRecords('leads');
    await changeLead(owner, gala.id);
    await undoImport(owner, id);
    for (const entityName of ['leads', 'contacts', 'companies', 'activities']) {
      assert.equal((await owner.listRecords(entityName)).length, 1, entityName);
    }
  });
}

test('a repeated undo gives the same answer', async () => {
  const owner = await server.signUpOwner();
  const { id } = await importFile(owner, 'leads', LEADS);
  await undoImport(owner, id);
  assert.deepEqual((await undoImport(owner, id)).body, { deletedCount: 2, changedCount: 0 });
});

test("a Member cannot undo someone else's import", async () => {
  const owner = await server.signUpOwner();
  const { id } = await importFile(owner, 'leads', LEADS);
  assertError(await undoImport(await owner.inviteMember(), id), 403, 'forbidden');
});

test("another workspace's import is not found", async () => {
  const { id } = await importFile(await server.signUpOwner(), 'leads', LEADS);
  assertError(await undoImport(guestOwner, id), 404, 'not_found');
});
