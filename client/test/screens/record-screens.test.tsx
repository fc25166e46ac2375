import { screen, waitFor } from '@testing-library/react-native';
import { chooseMenuAction, fillFields, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

const OWNER_RECORDS = [
  { entityName: 'vendors', label: 'Name', values: { name: 'Olive', category: 'Catering' } },
  { entityName: 'inventory-items', label: 'Name', values: { name: 'Arch', qtyOnHand: 2 } },
  { entityName: 'services', label: 'Name', values: { name: 'Dinner', unitPrice: 100 } },
];

const TEAM_RECORDS = [
  { entityName: 'contacts', label: 'First name', values: { firstName: 'Meera' } },
  { entityName: 'companies', label: 'Company name', values: { name: 'Northwind' } },
  { entityName: 'leads', label: 'Title', values: { title: 'Gala' } },
  {
    entityName: 'appointments',
    label: 'Title',
    values: { title: 'Tasting', startAt: '2091-05-09T10:00:00Z', endAt: '2091-05-09T11:00:00Z' },
  },
];

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

describe.each([...OWNER_RECORDS, ...TEAM_RECORDS])(
  '$entityName',
  ({ entityName, label, values }) => {
    test('a record can be edited', async () => {
      const { id } = await owner.createRecord(entityName, values);
      const [fieldName] = Object.keys(values);
      await renderApp(owner, `/${entityName}/${id}/edit`);
      await fillFields({ [label]: 'Renamed' });
      await pressButton('Save');
      await screen.findByText('Renamed');
      expect(await owner.getRecord(entityName, id)).toMatchObject({ [fieldName]: 'Renamed' });
    });

    test('a record can be deleted', async () => {
      const { id } = await owner.createRecord(entityName, values);
      // A service has a form, but no detail screen.
      await renderApp(owner, `/${entityName}/${id}${entityName === 'services' ? '/edit' : ''}`);
      await chooseMenuAction(/^Delete /);
      await pressButton('Delete');
      await waitFor(async () => expect(await owner.listRecords(entityName)).toEqual([]));
    });
  },
);

describe.each(OWNER_RECORDS)(
  'a Member who opens the URL of $entityName',
  ({ entityName, values }) => {
    test('is not offered the form for a new record', async () => {
      await renderApp(await owner.inviteMember(), `/${entityName}/new`);
      expect(await screen.findByText('Only the Owner can open this')).toBeOnTheScreen();
    });

    test('is not offered the edit form', async () => {
      const { id } = await owner.createRecord(entityName, values);
      await renderApp(await owner.inviteMember(), `/${entityName}/${id}/edit`);
      expect(await screen.findByText('Only the Owner can open this')).toBeOnTheScreen();
    });
  },
);
