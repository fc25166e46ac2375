import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner, member, gala, picnic;
beforeEach(async () => {
  owner = await createOwner();
  member = await owner.inviteMember();
  const contact = await owner.createRecord('contacts', { firstName: 'Élodie' });
  const company = await owner.createRecord('companies', { name: 'Northwind' });
  gala = await owner.createRecord('leads', {
    title: 'Gala',
    source: 'Referral',
    contactId: contact.id,
    companyId: company.id,
  });
  picnic = await member.createRecord('leads', { title: 'Picnic', source: 'Website' });
});

describe('filters', () => {
  const listCardTitles = () =>
    screen.queryAllByText(/^(Gala|Picnic)$/).map((title) => title.props.children);

  beforeEach(async () => {
    await renderApp(owner, '/leads');
    await screen.findByText('New 2');
    await pressButton('Filter');
  });

  test.each([
    ['Owner', 'Jon Okafor', 'Picnic'],
    ['Source', 'Referral', 'Gala'],
  ])('%s: %s leaves only %s', async (label, option, expectedTitle) => {
    await pickOption(label, option);
    await waitFor(() => expect(listCardTitles()).toEqual([expectedTitle]));
  });

  test.each([
    ['title', 'gal'],
    ['contact', 'elodie'],
    ['company', 'northwind'],
  ])('a search finds a lead by its %s', async (_fieldName, searchText) => {
    await fillFields({ 'Search leads': searchText });
    await waitFor(() => expect(listCardTitles()).toEqual(['Gala']));
  });

  test("clearing the filters restores the stage's count", async () => {
    await pickOption('Source', 'Referral');
    await screen.findByText('New 1');
    await pressButton('Clear filters');
    expect(await screen.findByText('New 2')).toBeOnTheScreen();
  });
});

test('the timeline names who changed the stage', async () => {
  await member.updateRecord('leads', gala.id, { stage: 'qualified' });
  await renderApp(owner, `/leads/${gala.id}`);
  await screen.findByText('Moved from New to Qualified');
  expect(screen.getByText(/^Jon Okafor · /)).toBeOnTheScreen();
});

test('the dashboard lists the due follow-ups of open leads only', async () => {
  const followUpAt = '2020-01-01T12:00:00Z';
  await owner.updateRecord('leads', gala.id, { followUpAt });
  await owner.updateRecord('leads', picnic.id, { followUpAt, stage: 'won' });
  await renderApp(owner);
  await screen.findByText('Gala');
  expect(screen.queryByText('Picnic')).toBeNull();
});

test('losing a lead offers to close its open tasks', async () => {
  const task = await owner.createRecord('tasks', {
    title: 'Call',
    parentType: 'lead',
    parentId: gala.id,
  });
  await renderApp(owner, `/leads/${gala.id}`);
  await pressButton('Move stage');
  await pressButton('Lost');
  await fillFields({ Reason: 'Over budget' });
  await pressButton('Mark as Lost');
  await pressButton('Close tasks');
  await waitFor(async () =>
    expect(await owner.getRecord('tasks', task.id)).toMatchObject({ status: 'done' }),
  );
});

describe('reports', () => {
  beforeEach(async () => {
    await owner.updateRecord('leads', gala.id, { stage: 'won' });
    await member.updateRecord('leads', picnic.id, { stage: 'lost', lostReason: 'Date taken' });
  });

  test('the Owner sees sources, members and lost reasons', async () => {
    await renderApp(owner, '/reports');
    for (const label of ['Referral', 'Website', 'Asha Kapoor', 'Jon Okafor', 'Date taken'])
      expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test("a Member does not see a teammate's leads", async () => {
    await renderApp(member, '/reports');
    await screen.findByText('Website');
    expect(screen.queryByText('Referral')).toBeNull();
  });
});
