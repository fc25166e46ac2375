import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createGuestList } from '../support/guest-list.ts';
import { importFile } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

let list;
beforeEach(async () => {
  list = await createGuestList(owner);
});

/** Returns the event's guests by name. */
async function importGuests(lines, parameters = {}) {
  const { eventId } = list;
  await importFile(owner, 'guests', lines, { eventId, ...parameters });
  const guests = await owner.listRecords('guests', { eventId });
  return Object.fromEntries(guests.map((guest) => [guest.name, guest]));
}

test("an import carries a guest's details", async () => {
  const { Hana } = await importGuests([
    'Name,Tags,Meal,Allergies,Notes,Room,Arrival date,Arrival time',
    'Hana,"VIP, College",Vegan,Nuts,Step-free access,214,2031-04-30,2:30 pm',
  ]);
  assert.partialDeepStrictEqual(Hana, {
    tags: ['VIP', 'College'],
    meal: 'Vegan',
    dietaryNeeds: 'Nuts',
    notes: 'Step-free access',
    room: '214',
    arrivalDate: '2031-04-30',
    arrivalTime: '14:30',
  });
});

test('a party number separates two parties of one name', async () => {
  const lines = ['Name,Party,Party number', 'Hana,Sato,1', 'Ken,Sato,1', 'Yuki,Sato,2'];
  const { Hana, Ken, Yuki } = await importGuests(lines);
  assert.equal(Hana.partyId, Ken.partyId);
  assert.notEqual(Hana.partyId, Yuki.partyId);
});

test('a new member joins the saved party of their household', async () => {
  const { Kavya } = await importGuests(['Name,Party', 'Anil Rao,Rao family', 'Kavya,Rao family']);
  assert.equal(Kavya.partyId, list.party.id);
});

test('a plus-one may precede the host', async () => {
  const { Hana, Ken } = await importGuests(['Name,Party,Plus-one of', 'Hana,Sato,Ken', 'Ken,Sato']);
  assert.equal(Hana.plusOneOfId, Ken.id);
});

test('a column per function gives invitations, and an empty cell gives none', async () => {
  const { Hana, Ken } = await importGuests(['Name,Mehndi,Dinner', 'Hana,Yes,x', 'Ken,,No']);
  assert.deepEqual(await list.getAnswers(Hana), { Mehndi: 'yes', Dinner: 'pending' });
  assert.deepEqual(await list.getAnswers(Ken), { Dinner: 'no' });
});

test('the first imported invitations leave saved guests invited', async () => {
  await importGuests(['Name,Mehndi', 'Hana,Yes']);
  assert.deepEqual(await list.getAnswers(list.owen), { Mehndi: 'pending', Dinner: 'pending' });
});

test('a function without a column keeps everyone invited', async () => {
  const { Ken } = await importGuests(['Name,Mehndi', 'Hana,Yes', 'Ken,']);
  assert.deepEqual(await list.getAnswers(Ken), { Dinner: 'pending' });
});

test('any column can be mapped to a function', async () => {
  const mapping = `name,${list.mehndi.id}`;
  const { Hana } = await importGuests(['Name,Henna', 'Hana,Yes'], { mapping });
  assert.equal((await list.getAnswers(Hana)).Mehndi, 'yes');
});

test('a function titled Party does not take the Party column', async () => {
  await list.createFunction('Party', '23:00', '23:30');
  const { Hana } = await importGuests(['Name,Party,Party (2)', 'Hana,Sato,No']);
  assert.equal((await owner.getRecord('parties', Hana.partyId)).name, 'Sato');
  assert.equal((await list.getAnswers(Hana)).Party, 'no');
});

test('undo deletes hosts, plus-ones and their parties', async () => {
  const { eventId } = list;
  const lines = ['Name,Partner name,Mehndi', 'Hana,Guest,Yes'];
  const { id } = await importFile(owner, 'guests', lines, { eventId });
  assert.equal((await owner.call('POST', `/v1/imports/${id}/undo`)).deletedCount, 2);
  assert.deepEqual(await owner.listRecords('parties', { eventId }), [list.party]);
});
