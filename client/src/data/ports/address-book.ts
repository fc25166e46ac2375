/** `limited` means that the user shared only some contacts, as iOS 18 allows. */
export type AddressBookAccess = 'all' | 'limited' | 'denied';

export interface AddressBookContact {
  id: string;
  name: string | null;
  company: string | null;
  /** Numbers are free text. A label is the device's word for one, such as "mobile" or "faxWork". */
  phones: { label: string; text: string }[];
  emails: string[];
}

export interface AddressBook {
  /** Prompts only while the system still allows it; afterwards it reports the stored choice. */
  requestAccess(): Promise<AddressBookAccess>;
  /** Pages follow one stable order. */
  listContacts(page: { offset: number; limit: number }): Promise<AddressBookContact[]>;
  /** Opens the system's picker for sharing more contacts. Call it only with `limited` access. */
  extendAccess(): Promise<void>;
  openSettings(): Promise<void>;
}
