import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, findButton, pressButton, renderOnDevice } from '../support/render-app.tsx';
import { createDevice, createOwner } from '../support/test-server.ts';

let owner;
let ports;
beforeEach(async () => {
  owner = await createOwner();
  ports = await createDevice(owner);
});

function createContact(name, text) {
  return { name, phones: [{ label: 'mobile', text }] };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function openAddressBook() {
  const event = await owner.createRecord('events', { name: 'Gala' });
  await renderOnDevice(ports, `/events/${event.id}?tab=guests`);
  const [button] = await screen.findAllByRole('button', { name: 'Import from contacts' });
  await fireEvent.press(button);
}

async function pasteRows(entityName, text) {
  await renderOnDevice(ports, `/imports/${entityName}`);
  await fillFields({ 'Or paste rows': text });
  await pressControl('button', 'Preview pasted rows');
}

async function confirmImport(countText) {
  await pressControl('button', `Import ${countText}`);
  await screen.findByText(`Imported ${countText}`);
}

test('acceptance check 5: refused contacts permission is explained, with manual entry', async () => {
  ports.addressBook.access = 'denied';
  await openAddressBook();
  expect(await screen.findByText('No access to your contacts')).toBeOnTheScreen();

  await pressButton('Add a guest by hand');
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('contacts picked across searches become guests, an invalid number left blank', async () => {
  ports.addressBook.contacts = [
    createContact('Élodie Ferrán', '(201) 555-0123'),
    createContact('Reed; Tom', '12345'),
    createContact('Uma Pell', '201 555 0124'),
  ];
  await openAddressBook();
  await pressControl('checkbox', /Reed/);
  await fillFields({ 'Search 3 contacts': 'elodie' });
  await waitFor(() => expect(screen.queryByText('Uma Pell')).toBeNull());
  await pressButton('Select all');
  await pressButton('Continue with 2');
  await confirmImport('2 guests');

  expect(await owner.listRecords('guests')).toMatchObject([
    { name: 'Élodie Ferrán', phone: '+12015550123' },
    { name: 'Reed; Tom', phone: null },
  ]);
});

test('more contacts than one page holds are saved by one request', async () => {
  ports.addressBook.contacts = Array.from({ length: 1200 }, (_, index) => ({
    name: `Guest ${index}`,
  }));
  await openAddressBook();
  await pressButton('Select all');
  await pressButton(/^Continue with/);
  await confirmImport(`${(1200).toLocaleString()} guests`);

  expect(ports.transport.requestLog.filter((line) => line.includes('dryRun=false'))).toHaveLength(
    1,
  );
});

test('with limited access, more contacts can be shared', async () => {
  Object.assign(ports.addressBook, { access: 'limited', unsharedContacts: [{ name: 'Uma Pell' }] });
  await openAddressBook();
  await pressButton('Share more contacts');

  expect(await screen.findByText('Uma Pell')).toBeOnTheScreen();
});

test('a contact who shares a number can be added without it', async () => {
  ports.addressBook.contacts = [
    createContact('Ana', '2015550123'),
    createContact('Rui', '2015550123'),
  ];
  await openAddressBook();
  await pressButton('Select all');
  await pressButton('Continue with 2');
  await pressButton('Add without the number');
  await confirmImport('2 guests');

  expect((await owner.listRecords('guests'))[1]).toMatchObject({ name: 'Rui', phone: null });
});

test('an unused column can be mapped', async () => {
  await pasteRows('vendors', 'Vendor\tWhat they do\nOlive Kitchen\tCatering');
  await pressButton(/Columns not imported/);
  await pressButton(/What they do/);
  await pressButton('Category');
  await confirmImport('1 vendor');

  expect(await owner.listRecords('vendors')).toMatchObject([{ category: 'Catering' }]);
});

test('ambiguous dates block the import until their order is chosen', async () => {
  await pasteRows('leads', 'Title,Event date\nGala,01/02/2031');
  expect(await findButton('Import 1 lead')).toBeDisabled();

  await pressControl('radio', /Day first/);
  await confirmImport('1 lead');
  expect(await owner.listRecords('leads')).toMatchObject([{ eventDate: '2031-02-01' }]);
});

test('an earlier import can be undone from the import screen', async () => {
  await owner.call('POST', '/v1/imports/contacts?fileName=old.csv', 'Name\nUma Pell');
  await renderOnDevice(ports, '/imports/contacts');
  await pressButton('Undo: old.csv');
  await pressButton('Undo import');

  await screen.findByText('Removed 1 contact.');
  expect(await owner.listRecords('contacts')).toEqual([]);
});

test('leaving the preview of picked contacts asks first', async () => {
  ports.addressBook.contacts = [{ name: 'Uma Pell' }];
  await openAddressBook();
  await pressButton('Select all');
  await pressButton('Continue with 1');
  await findButton('Import 1 guest');
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No guests yet')).toBeOnTheScreen();
});
