import type { ReactNode } from 'react';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  CURRENCY_OPTIONS,
  REGION_OPTIONS,
  TIME_ZONE_OPTIONS,
} from '../../ui/form/locale-options.ts';
import { TextField } from '../../ui/form/text-field.tsx';
import { OwnerOnly } from '../../ui/screen/owner-only.tsx';
import { useWorkspaceForm } from './use-workspace-form.ts';

function WorkspaceForm(): ReactNode {
  const form = useWorkspaceForm();
  return (
    <FormScreen title="Workspace" form={form} backPath="/settings">
      <TextField form={form} name="name" label="Business name" kind="name" />
      <ChoiceField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="For new leads and events, and your service prices. Amounts are not converted."
      />
      <ChoiceField
        form={form}
        name="timeZone"
        label="Time zone"
        options={TIME_ZONE_OPTIONS}
        hint="For reports and new events."
      />
      <ChoiceField
        form={form}
        name="region"
        label="Country"
        options={REGION_OPTIONS}
        hint="For phone numbers typed without a country code."
      />
    </FormScreen>
  );
}

export function WorkspaceScreen(): ReactNode {
  return (
    <OwnerOnly title="Workspace">
      <WorkspaceForm />
    </OwnerOnly>
  );
}
