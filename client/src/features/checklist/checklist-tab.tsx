import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecord } from '../../data/writes.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QuickEntry } from '../../ui/form/quick-entry.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { listChecklistItems } from './checklist-queries.ts';
import { ChecklistRow } from './checklist-row.tsx';

function Checklist({ event: { id: eventId } }: EventTabProps): ReactNode {
  const client = useClient();
  const items = useLiveQuery(listChecklistItems, eventId);
  if (!items) return null;

  return (
    <>
      <QuickEntry
        label="Add a checklist item"
        saveEntry={({ id, text }) => createRecord(client, 'checklist-items', { id, eventId, text })}
      />
      <RecordList
        rows={items}
        renderRow={(item) => <ChecklistRow item={item} items={items} />}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title="The checklist is empty"
            message="Type what must be ready for this event, one item after another."
          />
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
