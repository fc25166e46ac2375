import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { useSavedEffect } from '../../ui/form/form-parts.tsx';
import type { Form } from '../../ui/form/use-form.ts';
import { runAction } from '../../ui/toast.tsx';
import { getReminderScheduler } from './reminder-scheduler.ts';

/** Shows the system's permission prompt when `form` saves a reminder for the viewer. */
export function usePermissionPrompt<V>(
  form: Form<V, { assigneeId: string; reminderMinutes: number | null }>,
): void {
  const scheduler = getReminderScheduler(useClient());
  const { member } = useViewer();
  useSavedEffect(form, ({ assigneeId, reminderMinutes }) => {
    const isOwnReminder = assigneeId === member.id && reminderMinutes !== null;
    if (isOwnReminder && scheduler.permission.getState() === 'undetermined') {
      runAction(() => scheduler.requestPermission());
    }
  });
}
