import { foldText, parseSearchTerms } from '@crm/domain/rules/search-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecord } from '../../data/writes.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { QuickEntry } from '../../ui/form/quick-entry.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { listChecklistItems } from './checklist-queries.ts';
import { ChecklistRow } from './checklist-row.tsx';

/** A shorter checklist fits on one screen. */
const MIN_ITEMS_FOR_SEARCH = 10;

function Checklist({ event: { id: eventId } }: EventTabProps): ReactNode {
  const client = useClient();
  const items = useLiveQuery(listChecklistItems, eventId);
  const [searchText, setSearchText] = useState('');
  if (!items) return null;
  // Filtered here, not in the query, because moving an item needs the whole checklist.
  const terms = parseSearchTerms(searchText);
  const matches = items.filter(({ text }) => terms.every((term) => foldText(text).includes(term)));

  return (
    <>
      <QuickEntry
        label="Add a checklist item"
        saveEntry={({ id, text }) => createRecord(client, 'checklist-items', { id, eventId, text })}
      />
      <RecordList
        rows={matches}
        header={
          (items.length >= MIN_ITEMS_FOR_SEARCH || searchText !== '') && (
            <SearchField label="Search checklist" value={searchText} onChange={setSearchText} />
          )
        }
        renderRow={(item) => <ChecklistRow item={item} items={items} />}
        emptyState={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={ListChecks}
              title="The checklist is empty"
              message="Type what must be ready for this event, one item after another."
            />
          )
        }
      />
    </>
  );
}

export const checklistTab: EventTab = {
  key: 'checklist',
  label: 'Checklist',
  Content: Checklist,
  getActions: (event, client) => ({
    menuActions: [
      createExportAction(client, {
        entityName: 'checklist-items',
        event,
        listRows: (db) => listChecklistItems(db, event.id),
      }),
    ],
  }),
};
