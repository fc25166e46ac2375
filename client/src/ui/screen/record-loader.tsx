import { type EntityName, getEntity, type RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useSyncState } from '../../data/client-context.tsx';
import { useRecord } from '../../data/record-queries.ts';
import { isInitialSync } from '../../data/sync-loop.ts';
import { EmptyState } from '../empty-state.tsx';
import { RecordRetentionContext, useRecordRetention } from './record-retention.ts';
import { Screen } from './screen.tsx';

interface RecordLoaderProps<Name extends EntityName> {
  entityName: Name;
  /** Defaults to the route's `id` parameter. */
  id?: string;
  children: (record: RecordOf<Name>) => ReactNode;
}

export function MissingRecord({ entityName }: { entityName: EntityName }): ReactNode {
  const isCatchingUp = useSyncState(
    (state) => isInitialSync(state) || state.position < state.awaitedPosition,
  );
  const { singular } = getEntity(entityName).label;
  return (
    <Screen title={isCatchingUp ? 'Syncing' : 'Not found'} backPath="/">
      <EmptyState
        icon={FileX}
        title={
          isCatchingUp
            ? `This ${singular} is not on this device yet`
            : `This ${singular} is not here`
        }
        message={
          isCatchingUp ? 'It will appear as soon as it has synced.' : 'It may have been deleted.'
        }
      />
    </Screen>
  );
}

/** Renders a screen for one record, or says that the record is missing. */
export function RecordLoader<Name extends EntityName>({
  entityName,
  id,
  children,
}: RecordLoaderProps<Name>): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const storedRecord = useRecord(entityName, id ?? params.id);
  const [lastRecord, setLastRecord] = useState(storedRecord);
  const [isRetained, setIsRetained] = useState(false);
  // An enclosing loader would otherwise unmount this one.
  useRecordRetention(isRetained);
  if (storedRecord && storedRecord !== lastRecord) setLastRecord(storedRecord);

  const record = storedRecord === null && isRetained ? lastRecord : storedRecord;
  if (record === undefined) return null;
  if (record === null) return <MissingRecord entityName={entityName} />;
  return (
    <RecordRetentionContext key={record.id} value={setIsRetained}>
      {children(record)}
    </RecordRetentionContext>
  );
}
