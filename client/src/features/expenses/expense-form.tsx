import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { runAction } from '../../ui/toast.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { attachFiles } from '../attachments/attach-files.ts';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import {
  NO_STAGED_FILES,
  StagedFilesSection,
  useStagedFiles,
} from '../attachments/staged-files.tsx';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { ExpenseFields } from './expense-fields.tsx';

function ExpenseForm({
  event,
  expense,
}: {
  event: RecordOf<'events'>;
  expense: RecordOf<'expenses'> | null;
}): ReactNode {
  const client = useClient();
  const backPath = `/events/${event.id}?tab=expenses`;
  const { vendorId, description, amount } = useLocalSearchParams<{
    vendorId?: string;
    description?: string;
    amount?: string;
  }>();
  const form = useRecordForm('expenses', expense, {
    ...(!expense && { eventId: event.id, vendorId, description, amount: Number(amount) || null }),
    ...NO_STAGED_FILES,
  });
  const receipts = useStagedFiles(form);
  const deleteAction = useDeleteAction({
    entityName: 'expenses',
    record: expense,
    onDeleted: () => goBack(backPath),
  });

  function sendReceiptsAndClose({ id }: RecordOf<'expenses'>): void {
    runAction(() => attachFiles(client, { parentType: 'expense', parentId: id }, receipts.files));
    goBack(backPath);
  }

  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'New expense'}
      overline={event.name}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
      onSaved={sendReceiptsAndClose}
    >
      <ExpenseFields form={form} eventCurrency={event.currency} autoFocus={!expense} />
      {expense ? (
        <AttachmentsSection title="Receipts" parentType="expense" parentId={expense.id} />
      ) : (
        <StagedFilesSection title="Receipts" eventId={event.id} {...receipts} />
      )}
    </FormScreen>
  );
}

export function ExpenseFormScreen(): ReactNode {
  return (
    <EventChildLoader entityName="expenses">
      {(event, expense) => <ExpenseForm event={event} expense={expense} />}
    </EventChildLoader>
  );
}
