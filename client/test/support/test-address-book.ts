/** Android 11 allows 999 SQL parameters, and expo-contacts needs 3 of them for the fields. */
const MAX_PAGE_SIZE = 996;

/** The `addressBook` port in memory. */
export class TestAddressBook {
  access = 'all';
  /** Each needs only the fields that its test is about. */
  contacts = [];
  /** The contacts that `extendAccess` adds. */
  unsharedContacts = [];
  requestAccess = jest.fn(async () => this.access);
  openSettings = jest.fn(async () => {});

  async listContacts({ offset, limit }) {
    if (limit > MAX_PAGE_SIZE) throw new Error(`limit must not exceed ${MAX_PAGE_SIZE}`);
    return this.contacts.slice(offset, offset + limit).map((contact, index) => ({
      id: String(offset + index),
      name: null,
      company: null,
      phones: [],
      emails: [],
      ...contact,
    }));
  }

  async extendAccess() {
    this.contacts.push(...this.unsharedContacts.splice(0));
  }
}
