import { formatContactName } from '@crm/domain/entities/contact';
import type { ValuesOf } from '@crm/domain/schema/registry';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import type { ImportPlan } from '../import-plan.ts';
import { toMatchKey } from '../match-key.ts';
import type { Person } from './person-columns.ts';

type Identity = Pick<Person, 'firstName' | 'lastName' | 'phone' | 'email'>;

export type NewContact = Person & Partial<Pick<ValuesOf<'contacts'>, 'address' | 'taxNumber'>>;

export interface KnownContact extends Identity {
  id: string;
  /** The row that adds the contact; undefined when it is already saved. */
  row?: number;
}

function listAddressKeys({ phone, email }: Identity): string[] {
  return [phone, email?.toLowerCase()].filter((key) => typeof key === 'string');
}

/** The key of the contacts with this name that lack the given kinds of address. */
function toNameKey(nameKey: string, lacksPhone: boolean, lacksEmail: boolean): string {
  return `${Number(lacksPhone)}${Number(lacksEmail)} ${nameKey}`;
}

/** Finds contacts and companies among the saved ones and those that the plan adds. */
export class ContactDirectory {
  readonly #plan: ImportPlan;
  readonly #contactByKey = new Map<string, KnownContact>();
  readonly #companyIdByKey = new Map<string, string>();

  private constructor(plan: ImportPlan) {
    this.#plan = plan;
  }

  static async loadDirectory(plan: ImportPlan): Promise<ContactDirectory> {
    const { db } = plan.store;
    const directory = new ContactDirectory(plan);
    const companies = await db.selectFrom('companies').select(['id', 'name']).execute();
    await visitInChunks(companies, ({ id, name }) => {
      directory.#companyIdByKey.set(toMatchKey(name), id);
    });
    const contacts = await db
      .selectFrom('contacts')
      .select(['id', 'firstName', 'lastName', 'phone', 'email'])
      .orderBy('id')
      .execute();
    await visitInChunks(contacts, (contact) => directory.#indexContact(contact));
    return directory;
  }

  /** Matches by phone or e-mail, else by name unless the two have different phones or e-mails. */
  findContact(person: Identity): KnownContact | undefined {
    const nameKey = toMatchKey(formatContactName(person));
    const keys = [
      ...listAddressKeys(person),
      toNameKey(nameKey, person.phone !== null, person.email !== null),
    ];
    return keys.map((key) => this.#contactByKey.get(key)).find(Boolean);
  }

  addContact(row: number, person: NewContact): KnownContact {
    const { firstName, lastName, phone, email, company, address, taxNumber } = person;
    const identity = { firstName, lastName, phone, email };
    const companyId = this.findOrAddCompany(company);
    const id = this.#plan.addRecord('contacts', { ...identity, companyId, address, taxNumber });
    const contact = { id, row, ...identity };
    this.#indexContact(contact);
    return contact;
  }

  findOrAddCompany(name: string | null): string | null {
    if (name === null) return null;
    const key = toMatchKey(name);
    const id = this.#companyIdByKey.get(key) ?? this.#plan.addRecord('companies', { name });
    this.#companyIdByKey.set(key, id);
    return id;
  }

  #indexContact(contact: KnownContact): void {
    const nameKey = toMatchKey(formatContactName(contact));
    const lacksPhone = contact.phone === null;
    const lacksEmail = contact.email === null;
    const keys = [
      ...listAddressKeys(contact),
      toNameKey(nameKey, false, false),
      toNameKey(nameKey, lacksPhone, false),
      toNameKey(nameKey, false, lacksEmail),
      toNameKey(nameKey, lacksPhone, lacksEmail),
    ];
    for (const key of keys) {
      if (!this.#contactByKey.has(key)) this.#contactByKey.set(key, contact);
    }
  }
}
