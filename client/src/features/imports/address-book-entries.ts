import { joinDetails } from '@crm/domain/format/labels';
import { foldText, parseSearchTerms } from '@crm/domain/rules/search-text';
import type {
  AddressBook,
  AddressBookAccess,
  AddressBookContact,
} from '../../data/ports/address-book.ts';

/** Android binds one SQL parameter per contact, and allows 999 in all before Android 12. */
const PAGE_SIZE = 900;

export interface AddressBookEntry extends AddressBookContact {
  title: string;
  subtitle: string;
  /** Folded once at load, so that a keystroke costs only substring tests. */
  searchText: string;
}

function toEntry(contact: AddressBookContact): AddressBookEntry {
  const { name, company, phones, emails } = contact;
  const phoneDigits = phones.map(({ text }) => text.replace(/\D/g, ''));
  return {
    ...contact,
    title: name || company || 'No name',
    subtitle: joinDetails(phones[0]?.text, emails[0]),
    searchText: foldText([name, company, ...emails, ...phoneDigits].join(' ')),
  };
}

export async function loadAddressBook(
  addressBook: AddressBook,
): Promise<{ access: AddressBookAccess; entries: AddressBookEntry[] }> {
  const access = await addressBook.requestAccess();
  const entries: AddressBookEntry[] = [];
  let hasMore = access !== 'denied';
  while (hasMore) {
    const contacts = await addressBook.listContacts({ offset: entries.length, limit: PAGE_SIZE });
    entries.push(...contacts.map(toEntry));
    hasMore = contacts.length === PAGE_SIZE;
  }
  return { access, entries };
}

export function searchEntries(entries: AddressBookEntry[], searchText: string): AddressBookEntry[] {
  const terms = parseSearchTerms(searchText);
  return entries.filter((entry) => terms.every((term) => entry.searchText.includes(term)));
}

function escapeValue(text: string | null): string {
  return (text ?? '').replace(/[\\;,]/g, '\\$&').replace(/[\s\uFFFD]+/g, ' ');
}

/** Contacts are sent as vCards, so the server's phone and duplicate rules apply to them unchanged. */
export function formatVCards(contacts: AddressBookContact[]): string {
  const lines = contacts.flatMap(({ name, company, phones, emails }) => [
    'BEGIN:VCARD',
    'VERSION:4.0',
    `FN:${escapeValue(name)}`,
    `ORG:${escapeValue(company)}`,
    ...phones.map(
      ({ label, text }) =>
        `TEL;TYPE=${foldText(label).replace(/\W/g, '') || 'voice'}:${escapeValue(text)}`,
    ),
    ...emails.map((email) => `EMAIL:${escapeValue(email)}`),
    'END:VCARD',
  ]);
  return lines.join('\r\n');
}
