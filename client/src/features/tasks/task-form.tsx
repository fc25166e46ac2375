import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberField } from '../../ui/form/choice-field.tsx';
import { InstantField } from '../../ui/form/date-time-field.tsx';
import { useSavedEffect } from '../../ui/form/form-parts.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { showToast } from '../../ui/toast.tsx';
import { ReminderField } from '../reminders/reminder-field.tsx';
import { usePermissionPrompt } from '../reminders/use-permission-prompt.ts';
import { ParentField } from './parent-field.tsx';

const DEFAULT_REMINDER_MINUTES = 0;

/** Setting a due time adds the default reminder, and clearing it removes that reminder. */
function DueField({ form }: { form: RecordForm<'tasks'> }): ReactNode {
  const previousDueAt = useFormValue(form, 'dueAt');
  const reminderMinutes = useFormValue(form, 'reminderMinutes');

  function updateDefaultReminder(dueAt: string | null): void {
    if (dueAt === null) {
      if (reminderMinutes === DEFAULT_REMINDER_MINUTES) form.setValue('reminderMinutes', null);
    } else if (previousDueAt === null && reminderMinutes === null) {
      form.setValue('reminderMinutes', DEFAULT_REMINDER_MINUTES);
    }
  }

  return (
    <InstantField
      form={form}
      name="dueAt"
      label="Due"
      isClearable
      onChange={updateDefaultReminder}
    />
  );
}

export function TaskForm({ task }: { task?: RecordOf<'tasks'> }): ReactNode {
  const { parentType, parentId } = useLocalSearchParams<{
    parentType?: RecordOf<'tasks'>['parentType'];
    parentId?: string;
  }>();
  const form = useRecordForm('tasks', task, task ? {} : { parentType, parentId });
  usePermissionPrompt(form);
  // The list behind the form may not show the task, such as when it is a teammate's.
  useSavedEffect(form, () => showToast('Task saved.'));
  return (
    <FormScreen
      title={task ? 'Edit task' : 'New task'}
      form={form}
      backPath={task ? `/tasks/${task.id}` : '/tasks'}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Send final head count"
        autoFocus={!task}
      />
      <ParentField form={form} />
      <DueField form={form} />
      <ReminderField form={form} />
      <MemberField form={form} name="assigneeId" label="Assigned to" />
    </FormScreen>
  );
}

export function EditTaskScreen(): ReactNode {
  return <RecordLoader entityName="tasks">{(task) => <TaskForm task={task} />}</RecordLoader>;
}
