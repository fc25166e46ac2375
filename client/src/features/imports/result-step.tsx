import type { ImportResult } from '@crm/domain/api/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/navigation.ts';
import { confirmAndUndoImport, formatRecordCount, type ImportTarget } from './import-requests.ts';
import { ImportRows } from './import-rows.tsx';

interface ResultStepProps {
  target: ImportTarget;
  result: ImportResult;
  onUndone: () => void;
}

export function ResultStep({
  target: { entityName, listPath },
  result,
  onUndone,
}: ResultStepProps): ReactNode {
  const client = useClient();
  const { id, rows } = result;

  async function undoImport(importId: string): Promise<void> {
    if (await confirmAndUndoImport(client, entityName, importId)) onUndone();
  }

  return (
    <ImportRows
      entityName={entityName}
      result={result}
      recordsLabel="Added"
      header={
        <EmptyState
          icon={CircleCheck}
          title={
            id
              ? `Imported ${formatRecordCount(rows.length, entityName)}`
              : 'Everything is already on your list'
          }
          message="You can also undo an import later, from the Import screen."
          actions={[
            { label: 'Done', onPress: () => goBack(listPath) },
            id !== null && { label: 'Undo', needsConnection: true, onPress: () => undoImport(id) },
          ]}
        />
      }
    />
  );
}
