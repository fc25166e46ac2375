import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import type { LocalFile } from '../../data/ports/files.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { StagedFilesSection, useStagedFiles } from '../attachments/staged-files.tsx';
import { ExpenseFields } from './expense-fields.tsx';

interface SavedExpense {
  expense: RecordOf<'expenses'>;
  /** Not attached yet. */
  receipts: LocalFile[];
}

interface ReceiptDialogProps {
  event: RecordOf<'events'>;
  initialReceipts: LocalFile[];
  onClose: (result: SavedExpense | null) => void;
}

function ReceiptDialog({ event, initialReceipts, onClose }: ReceiptDialogProps): ReactNode {
  const initialValues = { eventId: event.id, stagedFiles: initialReceipts };
  const form = useRecordForm('expenses', null, initialValues);
  const receipts = useStagedFiles(form);

  return (
    <FormDialog
      title={`Expense for ${event.name}`}
      form={form}
      hasUnsavedInitialValues={initialReceipts.length > 0}
      onClose={(expense) => onClose(expense && { expense, receipts: receipts.files })}
    >
      <ExpenseFields form={form} eventCurrency={event.currency} autoFocus />
      <StagedFilesSection title="Receipts" eventId={event.id} {...receipts} />
    </FormDialog>
  );
}

/** Resolves to null when the dialog is dismissed. */
export function openReceiptDialog(
  event: RecordOf<'events'>,
  initialReceipts: LocalFile[],
): Promise<SavedExpense | null> {
  return openDialog<SavedExpense>((close) => (
    <ReceiptDialog event={event} initialReceipts={initialReceipts} onClose={close} />
  ));
}
