import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RSVP_VALUES } from '@crm/domain/entities/guest';
import { LEAD_STAGES } from '@crm/domain/entities/lead';
import * as fc from 'fast-check';
import { downloadExport } from '../support/exports.ts';
import { createGuestList } from '../support/guest-list.ts';
import { importFile } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
// Spreadsheets hold times to the minute.
server.clock.setTime('2031-01-10T15:00:00.000Z');
const owner = await server.signUpOwner({ currency: 'KWD' });

const allowNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const text = fc
  .oneof(
    fc.constantFrom(
      '=1+1',
      '+44',
      '-5',
      '@home',
      "'=A1",
      '007',
      '1E5',
      '3/4',
      'TRUE',
      'Reed, "Tom"; Jr',
      '<b>&amp;',
      '_x0041_',
      'Łucja मेहंदी 装饰 🎉',
    ),
    fc.string({ unit: 'grapheme-composite', minLength: 1 }),
    fc.string({ minLength: 1 }),
  )
  // An import normalises Unicode and whitespace, and rejects signs of a wrong encoding.
  .map((value) =>
    value
      .normalize()
      .replace(/[\s\p{Cc}\uFFFD]/gu, ' ')
      .trim(),
  )
  .filter((value) => value !== '');
const multilineText = fc
  .array(text, { minLength: 1, maxLength: 3 })
  .map((lines) => lines.join('\n'));
const amount = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 10 ** 13 }));
const date = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((value) => value.toISOString().slice(0, 10));
const MIDNIGHT = '2031-05-01T04:00:00Z';
const REPEATED_LOCAL_TIMES = ['2031-11-02T05:30:00Z', '2031-11-02T06:30:00Z'];
const instant = fc.oneof(
  fc.constantFrom(MIDNIGHT, ...REPEATED_LOCAL_TIMES),
  fc.nat(60_000_000).map((minutes) => new Date(minutes * 60_000).toISOString()),
);
const addresses = {
  phone: allowNull(fc.constantFrom('+1201555012', '+44740012345', '+35191234567')),
  email: allowNull(fc.constantFrom('@example.com', '+tag@Example.org')),
};

const FIELDS_BY_ENTITY = {
  guests: {
    name: text,
    ...addresses,
    rsvp: fc.constantFrom(...RSVP_VALUES),
    tags: fc.subarray(['VIP', '+1', "Bride's side", 'Austin, TX', '"A"; B']),
    meal: allowNull(text),
    dietaryNeeds: allowNull(text),
    notes: allowNull(multilineText),
    room: allowNull(text),
    arrivalDate: allowNull(date),
    arrivalTime: allowNull(fc.constantFrom('00:00', '14:30')),
  },
  contacts: {
    firstName: allowNull(text),
    lastName: text,
    ...addresses,
    address: allowNull(multilineText),
    taxNumber: allowNull(text),
  },
  leads: {
    title: text,
    stage: fc.constantFrom(...LEAD_STAGES),
    value: amount,
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    source: allowNull(text),
    eventDate: allowNull(date),
    guestCount: allowNull(fc.nat(1_000_000)),
    followUpAt: allowNull(instant),
    lostReason: text,
  },
  vendors: { name: text, category: text, ...addresses },
  services: { name: text, unitPrice: amount, unit: text },
  'inventory-items': { name: text, qtyOnHand: fc.nat(1_000_000) },
};

/** An import skips duplicates, so each row's name, phone and e-mail include its one-digit index. */
function makeDistinct(values, index) {
  const suffixed = ['name', 'title', 'lastName', 'phone']
    .filter((key) => values[key])
    .map((key) => [key, values[key] + index]);
  return {
    ...values,
    ...Object.fromEntries(suffixed),
    email: values.email && index + values.email,
  };
}

async function listRecordValues(client, entityName) {
  return (await client.listRecords(entityName)).map(({ id, ...values }) => values);
}

async function deleteAllRecords(client, entity) {
  const operations = (await client.listRecords(entity)).map(({ id }) => ({
    action: 'delete',
    entity,
    id,
  }));
  await client.call('POST', '/v1/batch', { operations });
}

/** Exports the entity, deletes it together with `linkedEntities`, and imports the file. */
async function reimportRecords(client, entityName, { format, ...filters }, linkedEntities = []) {
  const file = await downloadExport(client, entityName, { format, ...filters });
  for (const name of [entityName, ...linkedEntities]) await deleteAllRecords(client, name);
  const { skipped, warnings, questions } = await importFile(client, entityName, file, filters);
  assert.deepEqual([...skipped, ...warnings, ...questions], []);
}

for (const format of ['csv', 'xlsx']) {
  for (const [entity, fields] of Object.entries(FIELDS_BY_ENTITY)) {
    test(`any ${entity} import again unchanged from ${format}`, async () => {
      const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
      const rowsArbitrary = fc.array(fc.record(fields), { minLength: 1, maxLength: 10 });
      const property = fc.asyncProperty(fc.noBias(rowsArbitrary), async (rows) => {
        await deleteAllRecords(owner, entity);
        for (const values of rows.map(makeDistinct))
          await owner.createRecord(entity, { ...values, eventId });
        const expected = await listRecordValues(owner, entity);
        await reimportRecords(owner, entity, { format, eventId });
        assert.deepEqual(await listRecordValues(owner, entity), expected);
      });
      await fc.assert(property, { seed: 1, numRuns: 10 });
    });
  }

  test(`a lead keeps its contact, company, owner and note through ${format}`, async () => {
    const client = await server.signUpOwner();
    const { member } = await client.inviteMember();
    const company = await client.createRecord('companies', { name: 'River Trust' });
    const person = { firstName: 'Mary Ann', lastName: 'de Vries', phone: '+31612345678' };
    const contact = await client.createRecord('contacts', person);
    const original = await client.createRecord('leads', {
      title: 'Gala',
      contactId: contact.id,
      companyId: company.id,
      ownerId: member.id,
    });
    await client.createRecord('activities', { leadId: original.id, body: 'Outdoors.' });

    await reimportRecords(client, 'leads', { format }, ['contacts', 'companies']);
    const [lead] = await client.listRecords('leads');
    assert.equal(lead.ownerId, member.id);
    assert.equal((await client.getRecord('companies', lead.companyId)).name, 'River Trust');
    assert.partialDeepStrictEqual(await client.getRecord('contacts', lead.contactId), person);
    assert.partialDeepStrictEqual(await client.listRecords('activities'), [{ body: 'Outdoors.' }]);
  });

  test(`a record named Total imports again from ${format}`, async () => {
    const client = await server.signUpOwner();
    await client.createRecord('vendors', { name: 'Total', category: 'Fuel' });
    await reimportRecords(client, 'vendors', { format });
    assert.partialDeepStrictEqual(await client.listRecords('vendors'), [{ name: 'Total' }]);
  });

  test(`parties that share a name stay apart through ${format}`, async () => {
    const { eventId, party, createGuest } = await createGuestList(owner);
    const namesake = await owner.createRecord('parties', { eventId, name: party.name });
    await createGuest('Kavya Rao', { partyId: namesake.id });

    await reimportRecords(owner, 'guests', { format, eventId }, ['parties']);
    const [first, second] = await owner.listRecords('parties', { eventId });
    const guests = await owner.listRecords('guests', { eventId });
    assert.deepEqual(
      guests.map((guest) => guest.partyId),
      [first.id, first.id, null, second.id],
    );
  });

  test(`guests keep their answer for each function through ${format}`, async () => {
    const list = await createGuestList(owner);
    const { eventId, anil, owen, mehndi, dinner } = list;
    await owner.createRecord('invitations', {
      guestId: anil.id,
      functionId: mehndi.id,
      rsvp: 'no',
    });
    await owner.createRecord('invitations', {
      guestId: anil.id,
      functionId: dinner.id,
      rsvp: 'yes',
    });
    await owner.createRecord('invitations', { guestId: owen.id, functionId: dinner.id });

    await reimportRecords(owner, 'guests', { format, eventId });
    const guests = await owner.listRecords('guests', { eventId });
    assert.deepEqual(await Promise.all(guests.map((guest) => list.getAnswers(guest))), [
      { Mehndi: 'no', Dinner: 'yes' },
      {},
      { Dinner: 'pending' },
    ]);
  });
}
