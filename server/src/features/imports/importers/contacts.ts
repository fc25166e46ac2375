import type { ImportField } from '@crm/domain/api/imports';
import { formatContactName } from '@crm/domain/entities/contact';
import { billingAddressFields } from '@crm/domain/entities/shared-fields';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import type { Importer } from '../importer.ts';
import { ContactDirectory, type KnownContact, type NewContact } from './contact-directory.ts';
import { type Person, PERSON_ALIASES, readPerson } from './person-columns.ts';

function describeMatch(person: Person, match: KnownContact): string {
  const name = formatContactName(person);
  const matchName = formatContactName(match);
  return name === matchName ? name : `${name} matches ${matchName}, who`;
}

export const contactImporter: Importer<ImportField<'contacts'>, NewContact> = {
  aliases: {
    ...PERSON_ALIASES,
    name: `${PERSON_ALIASES.name}, contact`,
    address: 'billing address, mailing address, postal address, full address, address formatted',
  },
  repeatableFields: ['phone', 'email'],

  readRow(row) {
    const person = readPerson(row);
    if (person.name === null) return [];
    const address = row.readNotes('address', billingAddressFields.address);
    const taxNumber = row.readNotes('taxNumber', billingAddressFields.taxNumber);
    return [{ ...person, address, taxNumber }];
  },

  async planRows(plan, drafts) {
    const directory = await ContactDirectory.loadDirectory(plan);
    await visitInChunks(drafts, ({ row, values: person }) => {
      const match = directory.findContact(person);
      if (match) return plan.skipDuplicate(row, describeMatch(person, match), match.row);
      directory.addContact(row, person);
      plan.acceptRow(row, { ...person, name: formatContactName(person) });
    });
  },
};
