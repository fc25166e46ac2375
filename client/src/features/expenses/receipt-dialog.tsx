import type { RecordOf } from '@crm/domain/schema/registry';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { LocalFile } from '../../data/files.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import {
  NO_STAGED_FILES,
  StagedFilesSection,
  useStagedFiles,
} from '../attachments/staged-files.tsx';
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
  const form = useRecordForm('expenses', null, { eventId: event.id, ...NO_STAGED_FILES });
  const receipts = useStagedFiles(form);
  // Set as a change rather than an initial value, so that dismissing asks before it drops them.
  const stageInitialReceipts = useEffectEvent(() => receipts.setFiles(initialReceipts));
  useEffect(() => {
    stageInitialReceipts();
  }, []);

  return (
    <FormDialog
      title={`Expense for ${event.name}`}
      form={form}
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
