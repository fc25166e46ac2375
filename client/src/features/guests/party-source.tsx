import type { RecordOf } from '@crm/domain/schema/registry';
import { sql } from 'kysely';
import type { ReactNode } from 'react';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import type { EntitySource } from '../../ui/form/record-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';

interface PartyDialogProps {
  /** Null creates a party from `initialValues`. */
  party: RecordOf<'parties'> | null;
  initialValues?: { eventId: string; name: string };
  onClose: (party: RecordOf<'parties'> | null) => void;
}

export function PartyDialog({ party, initialValues, onClose }: PartyDialogProps): ReactNode {
  const form = useRecordForm('parties', party, initialValues);
  return (
    <FormDialog
      title={party ? 'Rename party' : 'New party'}
      form={form}
      submitLabel="Save party"
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Party name" kind="name" autoFocus />
    </FormDialog>
  );
}

/** Lists the parties that have members, and names those, because two parties may share a name. */
export function createPartySource(eventId: string): EntitySource<'parties'> {
  return {
    entityName: 'parties',
    describeRecord: (party) => ({ label: party.name }),
    searchOptions: (db, searchText, limit) =>
      db
        .selectFrom('parties')
        .select((eb) => [
          'id as value',
          'name as label',
          eb
            .selectFrom('guests')
            .select(sql<string>`group_concat(guests.name, ', ')`.as('names'))
            .whereRef('guests.partyId', '=', 'parties.id')
            .as('description'),
        ])
        .where('id', 'in', db.selectFrom('guests').select('partyId').where('eventId', '=', eventId))
        .where(matchesSearch(searchText, 'parties'))
        .orderBy(getSortKey('parties'))
        .limit(limit)
        .execute(),
    creation: {
      label: 'New party',
      Dialog: ({ searchText, onClose }) => (
        <PartyDialog party={null} initialValues={{ eventId, name: searchText }} onClose={onClose} />
      ),
    },
  };
}
