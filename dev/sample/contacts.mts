import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getFictionalPhone } from './values.mts';

type ContactRow = [firstName: string, lastName: string, companyName?: string];

const CONTACTS = {
  meera: ['Meera', 'Rao'],
  lena: ['Lena', 'Fischer'],
  tomas: ['Tomás', 'Rivera'],
  amara: ['Amara', 'Obi'],
  xiaoyu: ['Xiaoyu', 'Lin'],
  priya: ['Priya', 'Nair', 'Northwind Labs'],
  walter: ['Walter', 'Brandt', 'Harbor College'],
  dana: ['Dana', 'Whitfield', 'Brightline'],
  soren: ['Søren', 'Lind', 'River Trust'],
  grace: ['Grace', 'Mbeki', 'Kestrel Capital'],
  elodie: ['Élodie', 'Marchand', 'Design Guild'],
  kenji: ['Kenji', 'Mori', 'Atlas Cloud'],
  ruth: ['Ruth', "O'Neil", 'Fern Press'],
} satisfies Record<string, ContactRow>;

/** The fields that link a lead to each contact. */
export type ContactLinks = Record<
  keyof typeof CONTACTS,
  { contactId: string; companyId: string | null }
>;

const FIRST_COMPANY_PHONE_INDEX = 20;

function buildCompanyValues(
  name: string,
  index: number,
): Record<'name' | 'phone' | 'email', string> {
  return {
    name,
    phone: getFictionalPhone(FIRST_COMPANY_PHONE_INDEX + index),
    email: `${name.toLowerCase().replaceAll(' ', '.')}@example.com`,
  };
}

export async function createContacts({ owner }: Team): Promise<ContactLinks> {
  const entries: [string, object][] = [];
  for (const [key, [firstName, lastName, companyName]] of Object.entries<ContactRow>(CONTACTS)) {
    const [companyId = null] = companyName
      ? await createRecords(owner, 'companies', [buildCompanyValues(companyName, entries.length)])
      : [];
    const phone = getFictionalPhone(entries.length);
    const [contactId] = await createRecords(owner, 'contacts', [
      { firstName, lastName, companyId, phone, email: `${key}@example.com` },
    ]);
    entries.push([key, { contactId, companyId }]);
  }
  return Object.fromEntries(entries) as ContactLinks;
}
