import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { SuggestedTextField } from '../../ui/form/suggested-text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { listUsedValues } from './pipeline-queries.ts';

const COMMON_REASONS = ['Over budget', 'Date taken', 'Chose someone else', 'No reply'];

interface LostReasonDialogProps {
  lead: RecordOf<'leads'>;
  onClose: (lostLead: RecordOf<'leads'> | null) => void;
}

export function LostReasonDialog({ lead, onClose }: LostReasonDialogProps): ReactNode {
  const form = useRecordForm('leads', lead, { stage: 'lost' });
  const usedReasons = useLiveQuery(listUsedValues, 'lostReason') ?? [];
  return (
    <FormDialog
      title={`Why was ${lead.title} lost?`}
      form={form}
      submitLabel="Mark as Lost"
      onClose={onClose}
    >
      <SuggestedTextField
        form={form}
        name="lostReason"
        label="Reason"
        suggestions={[...usedReasons, ...COMMON_REASONS]}
        autoFocus
      />
    </FormDialog>
  );
}
