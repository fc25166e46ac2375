import { groupBy } from '@crm/domain/collections';
import { MAX_NOTES_LENGTH } from '@crm/domain/schema/field-types';
import { listRelationsFrom } from '@crm/domain/schema/relations';
import type { Store } from '../../../database/store.ts';
import type { Column, ColumnOverrides, ExportScope } from './column.ts';
import { getFieldHeader } from './labels.ts';
import { followRelations } from './related-records.ts';

/** What an import needs to find or create the same contact. */
const CONTACT_FIELD_NAMES = ['firstName', 'lastName', 'phone', 'email'];
const CONTACT_RELATIONS = listRelationsFrom('leads').filter(({ target }) => target === 'contacts');
const TRUNCATION_SUFFIX = '… (continued in Activities)';

function createContactColumn(store: Store, fieldName: string): Column {
  return {
    header: getFieldHeader('leads', fieldName),
    async readCells(leads) {
      const contacts = await followRelations(store, leads, CONTACT_RELATIONS);
      return contacts.map((contact) =>
        typeof contact?.[fieldName] === 'string' ? contact[fieldName] : null,
      );
    },
  };
}

/** The result is short enough to import as one note. */
function joinNotes(notes: { body: string }[]): string {
  const text = notes.map((note) => note.body).join('\n\n');
  if (text.length <= MAX_NOTES_LENGTH) return text;
  const start = text.slice(0, MAX_NOTES_LENGTH - TRUNCATION_SUFFIX.length);
  return start.replace(/\p{Surrogate}$/u, '') + TRUNCATION_SUFFIX;
}

function createNotesColumn({ db }: Store): Column {
  return {
    header: getFieldHeader('leads', 'notes'),
    async readCells(leads) {
      const leadIds = leads.map((lead) => lead.id);
      const notes = await db
        .selectFrom('activities')
        .select(['leadId', 'body'])
        .where('leadId', 'in', leadIds)
        .where('type', '=', 'note')
        .orderBy('at')
        .execute();
      const notesByLeadId = groupBy(notes, (note) => note.leadId);
      return leadIds.map((id) => joinNotes(notesByLeadId.get(id) ?? []));
    },
  };
}

export function getLeadOverrides({ store }: ExportScope): ColumnOverrides {
  const contactColumns = CONTACT_FIELD_NAMES.map((name) => createContactColumn(store, name));
  return {
    columnsByFieldName: { contactId: contactColumns },
    extraColumns: [createNotesColumn(store)],
  };
}
