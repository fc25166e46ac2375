import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';

type EventChildName = {
  [Name in EntityName]: RecordOf<Name> extends { eventId: string } ? Name : never;
}[EntityName];

interface EventChildLoaderProps<Name extends EventChildName> {
  entityName: Name;
  children: (event: RecordOf<'events'>, record: RecordOf<Name> | null) => ReactNode;
}

/** Loads a form's event and record, for both `/{entity}/new?eventId=` and `/{entity}/:id/edit`. */
export function EventChildLoader<Name extends EventChildName>({
  entityName,
  children,
}: EventChildLoaderProps<Name>): ReactNode {
  const { id, eventId } = useLocalSearchParams<{ id?: string; eventId?: string }>();
  if (id === undefined) {
    return (
      <RecordLoader entityName="events" id={eventId}>
        {(event) => children(event, null)}
      </RecordLoader>
    );
  }
  return (
    <RecordLoader entityName={entityName}>
      {(record) => (
        <RecordLoader entityName="events" id={(record as { eventId: string }).eventId}>
          {(event) => children(event, record)}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
