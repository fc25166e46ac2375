import type { ReactNode } from 'react';
import { Button } from '../button.tsx';
import { confirmDiscard } from '../dialogs/confirm-action.tsx';
import { Dialog } from '../dialogs/dialog.tsx';
import { FormError, SubmitButton, useHasUnsavedChanges, useSavedEffect } from './form-parts.tsx';
import type { Form } from './use-form.ts';

interface FormDialogProps<V, Result> {
  title: string;
  form: Form<V, Result>;
  submitLabel?: string;
  /** Dismissing asks first even when no field has changed. */
  hasUnsavedInitialValues?: boolean;
  /** Receives the saved result, or null when cancelled. */
  onClose: (result: Result | null) => void;
  children: ReactNode;
}

/** A form of a few fields. Open it with `openDialog`. */
export function FormDialog<V, Result>({
  title,
  form,
  submitLabel,
  hasUnsavedInitialValues = false,
  onClose,
  children,
}: FormDialogProps<V, Result>): ReactNode {
  const hasUnsavedChanges = useHasUnsavedChanges(form) || hasUnsavedInitialValues;
  useSavedEffect(form, onClose);

  async function dismissDialog(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose(null);
  }

  return (
    <Dialog
      title={title}
      onDismiss={() => void dismissDialog()}
      footer={
        <>
          <Button label="Cancel" onPress={dismissDialog} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {children}
      <FormError form={form} />
    </Dialog>
  );
}
