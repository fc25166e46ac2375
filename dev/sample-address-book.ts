import type { AddressBook, AddressBookContact } from '../client/src/data/ports/address-book.ts';

const FIRST_NAMES = 'Amara Bruno Chloé Dev Elif Farid Greta Hana Inês Jonas'.split(' ');
const LAST_NAMES = 'Adeyemi Berg Costa Dubois Ito Khan Moreno Novak Okafor Rao'.split(' ');

const contacts = FIRST_NAMES.flatMap((firstName) =>
  LAST_NAMES.map((lastName) => `${firstName} ${lastName}`),
).map((name, index): AddressBookContact => ({
  id: String(index),
  name,
  company: null,
  // 555-0100 to 555-0199 are reserved for fiction.
  phones: [{ label: 'mobile', text: `+1 201 555 01${String(index).padStart(2, '0')}` }],
  emails: index % 3 === 0 ? [`contact${index}@example.com`] : [],
}));

/** Lets a browser try the phone's "Import from contacts". */
export const sampleAddressBook: AddressBook = {
  requestAccess: async () => 'all',
  listContacts: async ({ offset, limit }) => contacts.slice(offset, offset + limit),
  extendAccess: async () => {},
  openSettings: async () => {},
};
