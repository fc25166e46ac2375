import { createWorkspaceFields, joinWorkspaceFields } from '@crm/domain/api/accounts';
import { isRegionCode } from '@crm/domain/rules/phone';
import { isTimeZone } from '@crm/domain/rules/time-zone';
import type { Fields } from '@crm/domain/schema/entity';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { startSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { getDeviceTimeZone } from '../../ui/device-time.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormError, SubmitButton } from '../../ui/form/form-parts.tsx';
import {
  CURRENCY_OPTIONS,
  findRegionCurrency,
  REGION_OPTIONS,
} from '../../ui/form/locale-options.ts';
import { PasswordField, TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { toOptions } from '../../ui/options.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { AccountPage } from './account-page.tsx';

type Mode = 'create' | 'join';

const MODE_OPTIONS = toOptions<Mode>({ create: 'New workspace', join: 'Join a team' });
const FIELDS_BY_MODE: Record<Mode, Fields> = {
  create: createWorkspaceFields,
  join: joinWorkspaceFields,
};

function getLocaleDefaults(deviceRegion: string | null): Record<string, string> {
  const region = deviceRegion !== null && isRegionCode(deviceRegion) ? deviceRegion : 'US';
  const timeZone = getDeviceTimeZone();
  return {
    region,
    currency: findRegionCurrency(region) ?? 'USD',
    timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
  };
}

export function SignUpScreen(): ReactNode {
  const client = useClient();
  const { inviteCode } = useLocalSearchParams<{ inviteCode?: string }>();
  const [mode, setMode] = useState<Mode>(inviteCode ? 'join' : 'create');
  const form = useForm({
    group: { fields: FIELDS_BY_MODE[mode] },
    initialValues: { ...getLocaleDefaults(client.ports.getRegion()), inviteCode },
    save: (values) => startSession(client, 'sign-up', values),
  });

  function selectRegionCurrency(region: string): void {
    const currency = findRegionCurrency(region);
    if (currency) form.setValue('currency', currency);
  }

  return (
    <AccountPage
      title="Create an account"
      message="Start a workspace for your business, or join your team's."
    >
      <SegmentedControl label="Workspace" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <TextField form={form} name="displayName" label="Your name" kind="name" autoComplete="name" />
      <TextField form={form} name="email" label="E-mail" kind="email" autoComplete="email" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint="At least 8 characters."
        isNew
      />
      {mode === 'join' && (
        <TextField
          form={form}
          name="inviteCode"
          label="Invite code"
          kind="code"
          hint="The Owner finds it under Members."
        />
      )}
      {mode === 'create' && (
        <>
          <TextField
            form={form}
            name="workspaceName"
            label="Business name"
            kind="name"
            autoComplete="organization"
          />
          <FieldRow>
            <ChoiceField
              form={form}
              name="region"
              label="Country"
              options={REGION_OPTIONS}
              onPick={selectRegionCurrency}
            />
            <ChoiceField form={form} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
          </FieldRow>
        </>
      )}
      <FormError form={form} />
      <SubmitButton form={form} label={mode === 'create' ? 'Create workspace' : 'Join workspace'} />
      <Button
        label="I already have an account"
        variant="text"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AccountPage>
  );
}
