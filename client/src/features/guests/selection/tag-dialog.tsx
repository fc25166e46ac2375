import { nameField } from '@crm/domain/schema/field-types';
import type { ReactNode } from 'react';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { SuggestedTextField } from '../../../ui/form/suggested-text-field.tsx';
import { useForm } from '../../../ui/form/use-form.ts';

interface TagDialogProps<Result> {
  suggestions: string[];
  saveTag: (tag: string) => Promise<Result>;
  onClose: (result: Result | null) => void;
}

export function TagDialog<Result>({
  suggestions,
  saveTag,
  onClose,
}: TagDialogProps<Result>): ReactNode {
  const form = useForm({ group: { fields: { tag: nameField } }, save: ({ tag }) => saveTag(tag) });
  return (
    <FormDialog title="Add a tag" form={form} onClose={onClose}>
      <SuggestedTextField form={form} name="tag" label="Tag" suggestions={suggestions} autoFocus />
    </FormDialog>
  );
}
