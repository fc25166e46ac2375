import {
  buildMergedValues,
  type DiscardedValues,
  listMergeConflicts,
  MERGED_FIELDS,
  type MergePair,
} from '@crm/domain/rules/contact-merge';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { useRecord } from '../../../data/record-queries.ts';
import { sendWrite } from '../../../data/writes.ts';
import { openDialog } from '../../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { useForm } from '../../../ui/form/use-form.ts';
import { Text } from '../../../ui/text.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { MergeFieldPreview } from './merge-field-preview.tsx';

type Contact = RecordOf<'contacts'>;

interface MergeDialogProps {
  initialPair: MergePair;
  onClose: (survivor: Contact | null) => void;
}

function MergeDialog({ initialPair, onClose }: MergeDialogProps): ReactNode {
  const client = useClient();
  // Live records, so that the preview includes a teammate's edits.
  const survivor = useRecord('contacts', initialPair.survivor.id) ?? initialPair.survivor;
  const duplicate = useRecord('contacts', initialPair.duplicate.id) ?? initialPair.duplicate;
  const [chosenValues, setChosenValues] = useState<Partial<Contact>>({});

  const conflicts = listMergeConflicts({ survivor, duplicate });
  const discardedValues: DiscardedValues = Object.fromEntries(
    conflicts.map((name) => [
      name,
      chosenValues[name] === duplicate[name] ? survivor[name] : duplicate[name],
    ]),
  );
  const mergedValues = buildMergedValues({ survivor, duplicate }, discardedValues);

  const form = useForm({
    group: { fields: {} },
    async save() {
      const response = await sendWrite<Contact>(client, {
        method: 'POST',
        path: `/v1/contacts/${survivor.id}/merge`,
        body: { duplicateId: duplicate.id, discardedValues },
      });
      showToast('The contacts were merged.');
      return response.body;
    },
  });

  return (
    <FormDialog
      title="Merge into one contact"
      form={form}
      submitLabel="Merge contacts"
      onClose={onClose}
    >
      <Text tone="muted">
        The leads, events and appointments of both are kept.
        {conflicts.length > 0 && ' Where their details differ, choose the one to keep.'} This cannot
        be undone.
      </Text>
      {MERGED_FIELDS.map((name) => (
        <MergeFieldPreview
          key={name}
          fieldName={name}
          keptValue={mergedValues[name]}
          discardedValue={discardedValues[name]}
          onKeep={(value) => setChosenValues({ ...chosenValues, [name]: value })}
        />
      ))}
    </FormDialog>
  );
}

/** Resolves to the merged contact, or to null when cancelled. */
export function openMergeDialog(pair: MergePair): Promise<Contact | null> {
  return openDialog<Contact>((close) => <MergeDialog initialPair={pair} onClose={close} />);
}
