import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_FIELD_LABELS, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@crm/domain/api/imports';
import { zipSync } from 'fflate';
import { assertError } from '../support/api-client.ts';
import { createWorkbook, listValues, previewImport, sendImport } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner({
  region: 'GB',
  currency: 'EUR',
  timeZone: 'Europe/London',
});
const { id: eventId } = await owner.createRecord('events', { name: 'Wedding' });

async function readColumn(entityName, file, fieldName, parameters = {}) {
  const { rows } = await previewImport(owner, entityName, file, { eventId, ...parameters });
  return listValues(rows, fieldName);
}

function createCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

const SAME_GUEST_FILES = {
  semicolons: 'Name;Phone\nInês Conceição;07400 123456',
  tabs: 'Name\tPhone\r\nInês Conceição\t07400 123456\r\n',
  'a byte-order mark': '\uFEFFName,Phone\nInês Conceição,07400 123456',
  'UTF-16': Buffer.from('\uFEFFName\tPhone\nInês Conceição\t07400 123456', 'utf16le'),
  'a title and empty rows': 'Our wedding; draft 2\n\nNAME,phone\n,\nInês Conceição,07400 123456',
  'names apart': 'Surname,First name,Mobile\nConceição,Inês,0044 7400 123456',
  '"Name" beside "Surname"': 'Name,Surname,Tel\nInês,Conceição,7400123456.0',
  'no header': 'Inês Conceição,07400 123456',
  'headers in an unknown language': 'Nimi;Puhelin\nInês Conceição;07400 123456',
  'an escaped formula sign': "Name,Phone\nInês Conceição,'+447400123456",
  'a phone stored as a number': await createWorkbook({
    Guests: [
      ['Name', 'Phone'],
      ['Inês Conceição', 7400123456],
    ],
  }),
  'vCard 4.0': createCard('4.0', 'FN:Inês Conc', ' eição', 'TEL;VALUE=uri:tel:+44-7400-123456'),
};

for (const [description, file] of Object.entries(SAME_GUEST_FILES)) {
  test(`a file with ${description} reads like a clean one`, async () => {
    const { rows } = await previewImport(owner, 'guests', file, { eventId });
    assert.deepEqual(
      rows.map(({ name, phone }) => [name, phone]),
      [['Inês Conceição', '+447400123456']],
    );
  });
}

for (const [entityName, labelByField] of Object.entries(IMPORT_FIELD_LABELS)) {
  test(`every field label of ${entityName} is recognised as a header`, async () => {
    const header = Object.values(labelByField).join('\t');
    const { columns } = await previewImport(owner, entityName, header, { eventId });
    assert.deepEqual(listValues(columns, 'field'), Object.keys(labelByField));
  });
}

test('a comma under a lone header is part of the name', async () => {
  assert.deepEqual(await readColumn('guests', ['Name', 'Reed, Tom'], 'name'), ['Reed, Tom']);
});

test('the mapping parameter replaces the recognised columns', async () => {
  const file = ['Name,Nickname', 'Thomas Reed,Tom'];
  assert.deepEqual(await readColumn('guests', file, 'name', { mapping: ',name' }), ['Tom']);
});

test('skipped rows carry their spreadsheet row numbers', async () => {
  const file = ['Stock', '', 'Item,Qty', 'Arch,2', '', ',5', 'Item,Qty', 'Total,7', '-----'];
  const { skipped } = await previewImport(owner, 'inventory-items', file);
  assert.deepEqual(listValues(skipped, 'row'), [6, 7, 8, 9]);
});

test('a quoted-printable name is decoded across a soft line break', async () => {
  const card = createCard(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Kr=C3=',
    '=BCger;Zo=C3=AB;;;',
  );
  assert.deepEqual(await readColumn('guests', card, 'name'), ['Zoë Krüger']);
});

test("a card without a name takes its organisation's", async () => {
  const card = createCard('3.0', 'FN:', 'ORG:Reed\\, Pell & Co;Sales');
  assert.deepEqual(await readColumn('guests', card, 'name'), ['Reed, Pell & Co']);
});

test('a mobile number is preferred to an earlier landline', async () => {
  const file = ['Name,Phone 1 - Label,Phone 1 - Value', 'Tom,Home,020 7946 0958 ::: 07400 123456'];
  assert.deepEqual(await readColumn('contacts', file, 'phone'), ['+447400123456']);
});

test('a fax number is never taken', async () => {
  const card = createCard('2.1', 'FN:Tom', 'TEL;WORK;FAX:020 7946 0958');
  assert.deepEqual(await readColumn('contacts', card, 'phone'), [null]);
});

test("an assistant's phone is not the contact's", async () => {
  const file = [
    "Title,First Name,Assistant's Phone,Home Phone",
    'Dr,Uma,07400 123456,020 7946 0958',
  ];
  assert.deepEqual(await readColumn('contacts', file, 'phone'), ['+442079460958']);
});

test("digits that start with the region's country code do not get it twice", async () => {
  const file = ['Name,Phone', 'Jonas,4915112345678'];
  assert.deepEqual(await readColumn('guests', file, 'phone', { region: 'DE' }), ['+4915112345678']);
});

test('a row that an unquoted comma has widened gets a warning', async () => {
  const { warnings } = await previewImport(owner, 'services', ['Name,Price', 'Menu,84,50']);
  assert.deepEqual(listValues(warnings, 'row'), [2]);
});

test('numbers may be in scientific notation or full-width digits', async () => {
  const file = ['Item,Qty', 'Chair,1.2E+03', 'Table,４０'];
  assert.deepEqual(await readColumn('inventory-items', file, 'qtyOnHand'), [1200, 40]);
});

const DAMAGED_VALUES = [
  ['guests', 'phone', '4.474E+11'],
  ['guests', 'email', 'tom at example.com'],
  ['leads', 'eventDate', '31 February 2027'],
  ['leads', 'eventDate', '2027-13-01'],
  ['leads', 'eventDate', '3-5 June 2027'],
  ['leads', 'eventDate', 'June 2027'],
  ['leads', 'guestCount', '80-100'],
  ['leads', 'source', '#REF!'],
];

for (const [entityName, fieldName, text] of DAMAGED_VALUES) {
  test(`${fieldName} "${text}" is left blank with a warning`, async () => {
    const file = [`Name;${fieldName}`, `Tom;${text}`];
    const { rows, warnings } = await previewImport(owner, entityName, file, { eventId });
    assert.deepEqual([rows[0][fieldName], listValues(warnings, 'row')], [null, [2]]);
  });
}

const DATE_SPELLINGS = [
  '2027-05-21',
  '2027/5/21 18:30',
  '21.05.27',
  '5/21/2027 6:30 PM',
  '21-May-27',
  'Friday, May 21st, 2027',
  '21. Mai 2027',
  '46528',
];

for (const text of DATE_SPELLINGS) {
  test(`the date "${text}" is 21 May 2027`, async () => {
    const file = ['Title;Event date', `Gala;${text}`];
    assert.deepEqual(await readColumn('leads', file, 'eventDate'), ['2027-05-21']);
  });
}

test("a workbook's date and time is read in the workspace's zone", async () => {
  const file = await createWorkbook({
    Leads: [
      ['Title', 'Follow-up'],
      ['Gala', new Date('2027-07-10T18:00:00Z')],
    ],
  });
  assert.deepEqual(await readColumn('leads', file, 'followUpAt'), ['2027-07-10T17:00:00.000Z']);
});

test('a time with an offset keeps its instant', async () => {
  const file = ['Title,Follow-up', 'Gala,2027-07-10T18:00:00.000Z'];
  assert.deepEqual(await readColumn('leads', file, 'followUpAt'), ['2027-07-10T18:00:00.000Z']);
});

const AMBIGUOUS_DATES = ['Title,Event date', 'Gala,01/02/2027'];

test('one unambiguous date settles the order of its column', async () => {
  const file = [...AMBIGUOUS_DATES, 'Ball,01/30/2027'];
  assert.deepEqual(await readColumn('leads', file, 'eventDate'), ['2027-01-02', '2027-01-30']);
});

test('a column that could be day-first or month-first is not saved without an answer', async () => {
  const { body } = await sendImport(owner, 'leads', AMBIGUOUS_DATES);
  assert.deepEqual(Object.keys(body.error.fields), ['dateOrder']);
});

test('dateOrder answers the question', async () => {
  const dates = await readColumn('leads', AMBIGUOUS_DATES, 'eventDate', { dateOrder: 'dmy' });
  assert.deepEqual(dates, ['2027-02-01']);
});

test('amounts may have decimal commas, grouping and currency signs', async () => {
  const file = ['Service;Price', 'Menu;84,50 €', 'Band;EUR 1.234,56', 'Tent;€2.000', 'Bar;90,-'];
  assert.deepEqual(await readColumn('services', file, 'unitPrice'), [8450, 123456, 200000, 9000]);
});

test('three decimals in a column of decimal points are not a thousands group', async () => {
  const { warnings } = await previewImport(owner, 'services', ['Name;Price', 'A;12.50', 'B;1.234']);
  assert.deepEqual(listValues(warnings, 'row'), [3]);
});

test("a lead takes the currency of its value's sign", async () => {
  assert.deepEqual(await readColumn('leads', ['Title;Value', 'Gala;£900'], 'currency'), ['GBP']);
});

test('an amount with two readings raises a question', async () => {
  const { questions } = await previewImport(owner, 'leads', [
    'Title;Value;Currency',
    'A;1,234;KWD',
  ]);
  assert.deepEqual(listValues(questions, 'parameter'), ['decimalSeparator']);
});

const TWO_SHEETS = await createWorkbook({ Bride: [['Name'], ['Uma']], Groom: [['Name'], ['Tom']] });

test('a workbook with several sheets asks which', async () => {
  const { questions } = await previewImport(owner, 'contacts', TWO_SHEETS);
  assert.deepEqual(listValues(questions[0].options, 'value'), ['Bride', 'Groom']);
});

test('the sheet parameter selects a sheet', async () => {
  assert.deepEqual(await readColumn('guests', TWO_SHEETS, 'name', { sheet: 'Groom' }), ['Tom']);
});

const REFUSED_FILES = [
  ['text that is not UTF-8', Buffer.from('Name\nInês', 'latin1'), /UTF-8/],
  ['an unclosed quotation mark', 'Name,Phone\n"Tom,1\nUma,2', /Row 2/],
  ['a truncated workbook', TWO_SHEETS.subarray(0, 300), /damaged/],
  ['a truncated vCard', 'BEGIN:VCARD\nVERSION:3.0\nFN:Tom', /Card 1/],
  ['an empty file', '', /empty/],
];

for (const [description, file, expectedMessage] of REFUSED_FILES) {
  test(`${String(description)} is refused with the cause`, async () => {
    const { body } = await sendImport(owner, 'contacts', file);
    assert.match(body.error.message, expectedMessage);
  });
}

const OVERSIZED_FILES = {
  bytes: Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'),
  rows: `Name${'\nTom'.repeat(MAX_IMPORT_ROWS + 1)}`,
  'unpacked bytes': Buffer.from(
    zipSync({ 'sheet.xml': new Uint8Array(65 * 1024 * 1024) }, { level: 1 }),
  ),
};

for (const [unit, file] of Object.entries(OVERSIZED_FILES)) {
  test(`a file with too many ${unit} is refused`, async () => {
    assertError(await sendImport(owner, 'contacts', file), 413, 'too_large');
  });
}
