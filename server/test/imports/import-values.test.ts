import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { readZip } from '../support/exports.ts';
import { createGuestList } from '../support/guest-list.ts';
import { createWorkbook, importFile, listValues, previewImport } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner({ currency: 'USD', region: 'US' });
const { eventId, mehndi, dinner } = await createGuestList(owner);

function previewFile(entityName, file) {
  return previewImport(owner, entityName, file, { eventId });
}

for (const [text, value, currency] of [
  ['10k', 1_000_000, 'USD'],
  ['$2.5K', 250_000, 'USD'],
  ['40k €', 4_000_000, 'EUR'],
  ['$ -', 0, 'USD'],
]) {
  test(`a budget of "${text}" is ${value} minor units of ${currency}`, async () => {
    const { rows, warnings } = await previewFile('leads', ['Title;Budget', `Gala;${text}`]);
    assert.partialDeepStrictEqual(rows, [{ value, currency }]);
    assert.deepEqual(warnings, []);
  });
}

for (const cells of ['5L;', 'under 500 USD;', '500;Doubloons', '€500;USD']) {
  test(`the value and currency "${cells}" give a warning and no value`, async () => {
    const { rows, warnings } = await previewFile('leads', ['Title;Value;Currency', `A;${cells}`]);
    assert.partialDeepStrictEqual(rows, [{ value: 0, currency: 'USD' }]);
    assert.deepEqual(listValues(warnings, 'row'), [2]);
  });
}

test('a currency may be given by name', async () => {
  const { rows } = await previewFile('leads', ['Title,Value,Currency', 'Gala,5,Euro']);
  assert.partialDeepStrictEqual(rows, [{ value: 500, currency: 'EUR' }]);
});

test('a won lead without dates gets a warning', async () => {
  const { warnings } = await previewFile('leads', ['Title,Stage', 'Gala,Won']);
  assert.match(warnings[0].message, /counts as won today/);
});

test("an honorific is not a lead's title", async () => {
  const { rows } = await previewFile('leads', ['Title,First Name,Last Name', 'Ms.,Uma,Pell']);
  assert.deepEqual(listValues(rows, 'title'), ['Uma Pell']);
});

for (const [entityName, ...file] of [
  ['services', 'Name,Price', 'Dinner,TBD'],
  ['services', 'Name,Price', 'Dinner,'],
  ['services', 'Name,Price,Currency', 'Dinner,85,EUR'],
  ['inventory-items', 'Name,Qty', 'Arch,a few'],
]) {
  test(`the row "${file[1]}" is skipped and not saved with a made-up number`, async () => {
    const { rows, skipped } = await previewFile(entityName, file);
    assert.deepEqual(rows, []);
    assert.match(skipped[0].reason, /needs a (price|quantity)/);
  });
}

test("a workbook's error cell gives a warning", async () => {
  const parts = readZip(
    await createWorkbook({
      Guests: [
        ['Name', 'Room'],
        ['Zoë', 404],
      ],
    }),
  );
  const path = 'xl/worksheets/sheet1.xml';
  const errorCell = '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>';
  parts[path] = Buffer.from(parts[path].toString().replace(/<c r="B2".*?<\/c>/, errorCell));
  const { rows, warnings } = await previewFile('guests', Buffer.from(zipSync(parts)));
  assert.partialDeepStrictEqual(rows, [{ name: 'Zoë', room: null }]);
  assert.match(warnings[0].message, /#N\/A/);
});

test('a spreadsheet error is not a tag', async () => {
  const { rows } = await previewFile('guests', ['Name,Tags', 'Uma,#N/A']);
  assert.deepEqual(rows[0].tags, []);
});

test('a time may have a point for its colon', async () => {
  const { rows } = await previewFile('guests', ['Name,Arrival time', 'Uma,14.30']);
  assert.equal(rows[0].arrivalTime, '14:30');
});

test("a contact's last name may come first", async () => {
  const { rows } = await previewFile('contacts', ['Name', 'Reed, Tom', 'Beats, Ltd']);
  assert.deepEqual(listValues(rows, 'name'), ['Tom Reed', 'Beats, Ltd']);
});

test('a record that sorting moved above the header is listed as skipped', async () => {
  const file = ['Our guests', 'Ann Lee,201 555 0171', 'Name,Phone', 'Uma Pell,'];
  assert.deepEqual(listValues((await previewFile('guests', file)).skipped, 'row'), [2]);
});

test('"Guest" inside a pasted list of names is not its header', async () => {
  const names = ['Ann Lee', 'Bob Lee', 'Guest', 'Uma Pell'];
  assert.deepEqual(listValues((await previewFile('guests', names)).rows, 'name'), names);
});

test('a first row that is taken for unknown headers gets a warning', async () => {
  const { warnings } = await previewFile('guests', ['Ann Lee,none', 'Bob Lee,201 555 0172']);
  assert.deepEqual(listValues(warnings, 'row'), [1]);
});

test('headings and totals do not become guests', async () => {
  const file = ['Name,Seats', "BRIDE'S SIDE", 'Cousins:', 'Ann Lee,2', 'Total guests,2'];
  assert.deepEqual(listValues((await previewFile('guests', file)).skipped, 'row'), [2, 3, 5]);
});

test("a mark under a function takes the row's RSVP", async () => {
  const { rows } = await previewFile('guests', ['Name,RSVP,Mehndi,Dinner', 'Uma,Yes,,x']);
  assert.deepEqual(rows[0].rsvpByFunctionId, { [mehndi.id]: null, [dinner.id]: 'yes' });
});

test("the result shows the RSVP that the functions' answers give the saved guest", async () => {
  const file = ['Name,Mehndi,Dinner', 'Ida Berg,No,Yes'];
  const { rows } = await importFile(owner, 'guests', file, { eventId });
  const savedGuest = (await owner.listRecords('guests', { eventId })).at(-1);
  assert.deepEqual([rows[0].rsvp, savedGuest.rsvp], ['yes', 'yes']);
});

test("an RSVP that the functions' answers contradict gets a warning", async () => {
  const { warnings } = await previewFile('guests', ['Name,RSVP,Mehndi,Dinner', 'Uma,No,Yes,Yes']);
  assert.match(warnings[0].message, /make it "yes"/);
});

test('a Party column that may hold sizes gets a warning', async () => {
  const { warnings } = await previewFile('guests', ['Name,Party', 'Ann Lee,2', 'Uma Pell,2']);
  assert.match(warnings[0].message, /counts people/);
});

test('vCard files that were joined without line breaks keep every card', async () => {
  const createCard = (name) => `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\nEND:VCARD`;
  const file = `${createCard('Ann')}${createCard('Bob')}\r\n\uFEFF${createCard('Uma')}`;
  assert.deepEqual(listValues((await previewFile('contacts', file)).rows, 'name'), [
    'Ann',
    'Bob',
    'Uma',
  ]);
});

test('a number that only its label marks as a fax is not taken', async () => {
  const properties = ['FN:Ann', 'item1.TEL:201 555 0182', 'item1.X-ABLabel:workFax'];
  const file = ['BEGIN:VCARD', 'VERSION:3.0', ...properties, 'END:VCARD'];
  assert.deepEqual(listValues((await previewFile('contacts', file)).rows, 'phone'), [null]);
});

test('part of a mistyped e-mail address is not taken for the address', async () => {
  const file = ['Name,Email', 'Bo,bo smith@example.com', 'Fay,Fay Wu <fay@example.com>'];
  const { rows } = await previewFile('contacts', file);
  assert.deepEqual(listValues(rows, 'email'), [null, 'fay@example.com']);
});

test('of two lists side by side, the second does not give its phone to the first', async () => {
  const { rows } = await previewFile('guests', ['Name,Phone,,Name,Phone', 'Al,,,Bo,201 555 0185']);
  assert.partialDeepStrictEqual(rows, [{ name: 'Al', phone: null }]);
});

test('a quantity may be in pieces, but not in feet', async () => {
  const { rows } = await previewFile('inventory-items', ['Item,Qty', 'Arch,12 pcs', 'Rope,5 ft']);
  assert.deepEqual(listValues(rows, 'qtyOnHand'), [12]);
});

test('rupees may end in "/-"', async () => {
  const { rows } = await previewFile('leads', ['Title;Budget', 'Gala;₹5,00,000/-']);
  assert.partialDeepStrictEqual(rows, [{ value: 50_000_000, currency: 'INR' }]);
});
