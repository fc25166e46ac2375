import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listContacts } from '../../src/features/contacts/contact-queries.ts';
import {
  listContactsByAddress,
  listDuplicatePairs,
} from '../../src/features/contacts/duplicates/duplicate-queries.ts';
import { listPaidTotals, listVendorEvents } from '../../src/features/vendors/vendor-queries.ts';
import {
  chooseMenuAction,
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createSyncedCopy } from '../support/synced-copy.ts';
import { createOwner } from '../support/test-server.ts';

const LIMIT = 50;
const phone = '+12015550123';
const email = 'meera@example.com';

let owner;
let company;
let contact;
beforeEach(async () => {
  owner = await createOwner();
  company = await owner.createRecord('companies', { name: 'Northwind' });
  contact = await owner.createRecord('contacts', {
    firstName: 'Meera',
    companyId: company.id,
    phone,
    email,
  });
});

describe('contacts and companies', () => {
  test("a contact is found by its company's name", async () => {
    const contacts = await listContacts(await createSyncedCopy(owner), 'northwind', LIMIT);
    expect(contacts).toMatchObject([{ id: contact.id }]);
  });

  test('each channel opens with one tap', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(owner, `/contacts/${contact.id}`);
    for (const verb of ['Call', 'Message', 'WhatsApp', 'E-mail'])
      await pressButton(`${verb} Meera`);
    expect(openUrl.mock.calls.flat()).toEqual([
      `tel:${phone}`,
      `sms:${phone}`,
      'https://wa.me/12015550123',
      `mailto:${email}`,
    ]);
  });

  test('"Add lead" links the lead to the contact and its company', async () => {
    await renderApp(owner, `/contacts/${contact.id}`);
    await pressButton('Add lead');
    await fillFields({ Title: 'Gala' });
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Gala' });
    expect(await owner.listRecords('leads')).toMatchObject([
      { contactId: contact.id, companyId: company.id },
    ]);
  });

  test('a company shows its people and their history', async () => {
    await owner.createRecord('leads', { title: 'Spring launch', contactId: contact.id });
    await owner.createRecord('events', { name: 'Partner summit', clientContactId: contact.id });
    await owner.createRecord('appointments', {
      title: 'Menu tasting',
      contactId: contact.id,
      startAt: '2031-05-01T14:00:00Z',
      endAt: '2031-05-01T15:00:00Z',
    });
    await renderApp(owner, `/companies/${company.id}`);
    for (const name of ['Call Meera', /Spring launch/, /Partner summit/, /Menu tasting/]) {
      expect(await findButton(name)).toBeOnTheScreen();
    }
  });
});

describe('the duplicate warning', () => {
  test('appears for an existing phone number in another format', async () => {
    await renderApp(owner, '/contacts/new');
    await fillFields({ Phone: '(201) 555-0123' });
    expect(await screen.findByText('Meera already has this phone number.')).toBeOnTheScreen();
  });

  test('ignores the contact that is being edited', async () => {
    const filter = { phone, email, excludedId: contact.id };
    expect(await listContactsByAddress(await createSyncedCopy(owner), filter, LIMIT)).toEqual([]);
  });

  test('lets the picker use the existing contact', async () => {
    await renderApp(owner, '/leads/new');
    await pickOption('Contact', 'New contact');
    await fillFields({ 'E-mail': 'Meera@Example.com ' });
    await pressButton('Use that contact');
    expect(await findButton('Contact: Meera')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  test.each([
    ['a shared phone', [{ phone }], 1],
    ['an e-mail in another case', [{ email: 'MEERA@example.com' }], 1],
    ['a shared phone and e-mail', [{ phone, email }], 1],
    ['a phone shared by four', [{ phone }, { phone }, { phone }], 3],
    ['blank addresses', [{}, {}], 0],
  ])('the number of pairs for %s', async (_description, otherContacts, expectedCount) => {
    for (const values of otherContacts)
      await owner.createRecord('contacts', { firstName: 'Mira', ...values });
    const pairs = await listDuplicatePairs(await createSyncedCopy(owner), null, LIMIT);
    expect(pairs).toHaveLength(expectedCount);
  });

  test('a pair that is kept apart is no longer listed for a teammate', async () => {
    await owner.createRecord('contacts', { firstName: 'Owen', phone, email });
    await renderApp(await owner.inviteMember(), '/contacts/duplicates');
    await pressButton('Keep both Meera and Owen');
    await screen.findByText('No duplicates');
    expect(await listDuplicatePairs(await createSyncedCopy(owner), null, LIMIT)).toEqual([]);
  });

  test('keeping both can be undone', async () => {
    await owner.createRecord('contacts', { firstName: 'Owen', phone });
    await renderApp(owner, '/contacts/duplicates');
    await pressButton('Keep both Meera and Owen');
    await screen.findByText('No duplicates');
    await pressButton('Undo');
    expect(await screen.findByText('Same phone number')).toBeOnTheScreen();
  });

  test('a merge keeps the value chosen in the preview', async () => {
    await owner.createRecord('contacts', { firstName: 'Mira', phone, email: 'work@example.com' });
    await renderApp(owner, '/contacts/duplicates');
    await pressButton('Merge Meera and Mira');
    await pressButton(/^work@example.com\s*Dropped/);
    await pressButton('Merge contacts');
    await screen.findByText('No duplicates');
    expect(await owner.listRecords('contacts')).toMatchObject([
      { id: contact.id, email: 'work@example.com' },
    ]);
  });

  test("a Member is not offered a merge of other people's contacts", async () => {
    await owner.createRecord('contacts', { firstName: 'Mira', phone });
    await renderApp(await owner.inviteMember(), '/contacts/duplicates');
    await screen.findByText('Same phone number');
    expect(screen.queryByRole('button', { name: /^Merge/ })).toBeNull();
  });

  test("a Member who merges their contact into a teammate's ends on the survivor", async () => {
    const member = await owner.inviteMember();
    const ownContact = await member.createRecord('contacts', { lastName: 'Rao' });
    await renderApp(member, `/contacts/${ownContact.id}`);
    await chooseMenuAction('Merge with another contact');
    await pressButton(/^Meera/);
    await pressButton('Merge contacts');
    expect(await screen.findByRole('heading', { name: 'Meera Rao' })).toBeOnTheScreen();
  });
});

describe('vendors', () => {
  let vendor;
  beforeEach(async () => {
    vendor = await owner.createRecord('vendors', { name: 'Olive Kitchen', category: 'Catering' });
  });

  async function createEventWithExpenses(currency, amounts) {
    const { id: eventId } = await owner.createRecord('events', { name: 'Gala', currency });
    for (const amount of amounts) {
      await owner.createRecord('expenses', {
        eventId,
        vendorId: vendor.id,
        description: 'Food',
        amount,
      });
    }
    await owner.createRecord('expenses', { eventId, description: 'No vendor', amount: 7 });
    await owner.createRecord('event-services', {
      eventId,
      vendorId: vendor.id,
      name: 'Dinner',
      price: 900,
    });
  }

  test('payments are totalled once per currency', async () => {
    await createEventWithExpenses('USD', [100, 200]);
    await createEventWithExpenses('USD', [400]);
    await createEventWithExpenses('EUR', [50]);
    expect(await listPaidTotals(await createSyncedCopy(owner), vendor.id)).toEqual([
      { currency: 'EUR', amount: 50 },
      { currency: 'USD', amount: 700 },
    ]);
  });

  test.each([
    [[100, 200], 300],
    [[], null],
  ])('an event with expenses %j is listed once', async (amounts, paidAmount) => {
    await createEventWithExpenses('USD', amounts);
    const events = await listVendorEvents(await createSyncedCopy(owner), vendor.id, LIMIT);
    expect(events).toMatchObject([{ paidAmount }]);
  });

  test("a category's tab hides the other vendors", async () => {
    await owner.createRecord('vendors', { name: 'Petal', category: 'Flowers' });
    await renderApp(owner, '/vendors');
    await screen.findByText('Olive Kitchen');
    await fireEvent.press(await screen.findByRole('tab', { name: 'Flowers' }));
    await waitFor(() => expect(screen.queryAllByText('Olive Kitchen').length).toBe(0));
    expect(screen.getByText('Petal')).toBeOnTheScreen();
  });

  test('a Member can open a vendor but not change it', async () => {
    await renderApp(await owner.inviteMember(), '/vendors');
    await pressButton(/Olive Kitchen/);
    await screen.findByText('Paid in USD');
    expect(screen.queryByRole('button', { name: /Edit|More actions/ })).toBeNull();
  });
});
