import { screen } from '@testing-library/react-native';
import { searchRecords } from '../../src/data/record-queries.ts';
import { listContacts } from '../../src/features/contacts/contact-queries.ts';
import { searchWorkspace } from '../../src/features/search/search-queries.ts';
import { fillFields, findButton, pressButton, renderApp } from '../support/render-app.tsx';
import { createSyncedCopy } from '../support/synced-copy.ts';
import { createOwner } from '../support/test-server.ts';

const LIMIT = 50;
const SEARCH_LABEL = 'Search by name, phone or e-mail';

let owner;
let db;
beforeAll(async () => {
  owner = await createOwner();
  for (const values of [
    { firstName: 'Élodie', lastName: 'Ferrán', phone: '+33612345678' },
    { firstName: 'Søren', lastName: 'Łukasik', email: 'SL@Example.com' },
    { lastName: '林小雨' },
    { firstName: 'Ann', lastName: 'O’Neil', phone: '+12015550199' },
    { firstName: 'Aaron', lastName: 'Mann' },
    { firstName: 'Juniper' },
  ]) {
    await owner.createRecord('contacts', values);
  }
  const event = await owner.createRecord('events', { name: 'Juniper gala' });
  const lead = await owner.createRecord('leads', { title: 'Juniper season 2031-32' });
  await owner.createRecord('companies', { name: 'Juniper Labs' });
  await owner.createRecord('vendors', { name: 'Juniper Flowers', category: 'Flowers' });
  await owner.createRecord('tasks', {
    title: 'Call Juniper',
    parentType: 'lead',
    parentId: lead.id,
  });
  for (const name of ['Juniper Cole', ...[1, 2, 3, 4, 5, 6].map((number) => `Cousin ${number}`)]) {
    await owner.createRecord('guests', { eventId: event.id, name });
  }
  db = await createSyncedCopy(owner);
});

const searchAll = (searchText) => searchWorkspace(db, { scope: 'all', searchText }, LIMIT);
const searchTitles = async (searchText) => (await searchAll(searchText)).map(({ title }) => title);

describe.each([
  ['elodie', 'Ferrán'],
  ['FERRAN élo', 'Ferrán'],
  ['soren', 'Łukasik'],
  ['lukasik', 'Łukasik'],
  ['sl@example', 'Łukasik'],
  ['林', '林小雨'],
  ['小雨', '林小雨'],
  ['06 12 34 56 78', 'Ferrán'],
  ['06 12', 'Ferrán'],
  ['+33 (0)6 12 34 56 78', 'Ferrán'],
  ['0033612345678', 'Ferrán'],
  ['5678', 'Ferrán'],
  ['0199', 'O’Neil'],
  ['(201) 555-0199', 'O’Neil'],
  ["o'neil", 'O’Neil'],
])('%s finds %s', (searchText, lastName) => {
  test('in the workspace', async () => {
    expect(await searchTitles(searchText)).toEqual([expect.stringContaining(lastName)]);
  });

  test('in the contact list', async () => {
    expect(await listContacts(db, searchText, LIMIT)).toMatchObject([{ lastName }]);
  });

  test('in a picker', async () => {
    const records = await searchRecords(db, { entityName: 'contacts', searchText }, LIMIT);
    expect(records).toMatchObject([{ lastName }]);
  });
});

test.each(['', ' ', "'", '%', '_', '*', '"', '\\'])('%j matches nothing', async (searchText) => {
  expect(await searchTitles(searchText)).toEqual([]);
});

test('text that resembles a phone number still matches a title', async () => {
  expect(await searchTitles('2031-32')).toEqual(['Juniper season 2031-32']);
});

test('names that start with the search text come first', async () => {
  expect(await searchTitles('ann')).toEqual(['Ann O’Neil', 'Aaron Mann']);
});

test('one search covers all seven entities', async () => {
  const entityNames = (await searchAll('juniper')).map((result) => result.entityName);
  expect(entityNames.join()).toBe('contacts,companies,events,leads,guests,vendors,tasks');
});

test.each([
  ['cole', 'Juniper gala'],
  ['call', 'Juniper season 2031-32'],
])('the result for %s names its parent, %s', async (searchText, parentName) => {
  expect(await searchAll(searchText)).toMatchObject([{ parentName }]);
});

test('a search from a tab opens a record while offline', async () => {
  const client = await renderApp(owner, '/events');
  await screen.findByText('Juniper gala');
  client.ports.transport.setOffline(true);
  await pressButton('Search everything');
  await fillFields({ [SEARCH_LABEL]: 'soren' });
  await pressButton(/Søren Łukasik/);
  expect(await screen.findByRole('heading', { name: 'Søren Łukasik' })).toBeOnTheScreen();
});

test('"More guests" lists the remaining matches', async () => {
  await renderApp(owner, '/search');
  await fillFields({ [SEARCH_LABEL]: 'cousin' });
  await pressButton('More guests');
  expect(await findButton(/Cousin 6/)).toBeOnTheScreen();
});
