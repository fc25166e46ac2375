import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';

export function ProfileScreen(): ReactNode {
  const form = useRecordForm('members', useViewer().member);
  return (
    <FormScreen title="Profile" form={form} backPath="/settings">
      <TextField form={form} name="displayName" label="Your name" kind="name" autoComplete="name" />
      <SwitchField
        form={form}
        name="isTaskMailEnabled"
        label="Task e-mails"
        hint="Get an e-mail when someone else assigns you a task."
      />
    </FormScreen>
  );
}
