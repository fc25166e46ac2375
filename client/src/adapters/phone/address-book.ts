import { Contact, ContactField, ContactsSortOrder, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';
import type { AddressBook } from '../../data/ports/address-book.ts';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

export const phoneAddressBook: AddressBook = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  async listContacts(page) {
    const contacts = await Contact.getAllDetails(FIELDS, {
      ...page,
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName,
      company,
      phones: phones.map(({ label, number }) => ({
        label: label ?? '',
        text: number ?? '',
      })),
      emails: emails.flatMap(({ address }) => address ?? []),
    }));
  },
  async extendAccess() {
    await Contact.presentAccessPicker();
  },
  openSettings: () => Linking.openSettings(),
};
