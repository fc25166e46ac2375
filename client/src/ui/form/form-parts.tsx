import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../button.tsx';
import { Notice } from '../notice.tsx';
import type { Form } from './use-form.ts';

export function SubmitButton<V>({
  form,
  label = 'Save',
}: {
  form: Form<V>;
  label?: string;
}): ReactNode {
  return (
    <Button
      label={label}
      variant="primary"
      needsConnection
      isLoading={form.isSaving}
      onPress={form.submit}
    />
  );
}

/** Shows a failed save that belongs to no visible field. */
export function FormError<V>({ form }: { form: Form<V> }): ReactNode {
  return form.error !== null && <Notice tone="danger" message={form.error} />;
}

export function useHasUnsavedChanges<V>({ control, saved }: Form<V>): boolean {
  const { isDirty } = useFormState({ control });
  return isDirty && saved === null;
}

/** Calls `onSaved` after the render in which the form stopped counting as changed. */
export function useSavedEffect<V, Result>(
  { saved }: Form<V, Result>,
  onSaved: (result: Result) => void,
): void {
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) notifySaved(saved.result);
  }, [saved]);
}
