import { inviteSchema } from '@crm/domain/api/invitations';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { ScheduledFunction } from '@crm/domain/queries/schedule';
import { booleanField, defineJson } from '@crm/domain/schema/field-types';
import type { ReactNode } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { Checkbox } from '../../../ui/checkbox.tsx';
import { formatDate, formatTime } from '../../../ui/date-format.ts';
import { FieldFrame, type FieldProps, useField } from '../../../ui/form/field-frame.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { useForm, useFormValue } from '../../../ui/form/use-form.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Fill } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import type { GuestOverview } from '../guest-overview.ts';
import { changeInvitations, type InvitationAction } from '../invitation-writes.ts';

const FIELDS = {
  functionIds: defineJson(inviteSchema.entries.functionIds),
  uninviteOthers: booleanField,
};

function FunctionsField<V>({
  form,
  name,
  label,
  functions,
}: FieldProps<V> & { functions: ScheduledFunction[] }): ReactNode {
  const { value, setValue, error } = useField<string[]>(form, name);
  const selectedIds = value ?? [];
  return (
    <FieldFrame label={label} error={error}>
      {functions.length > 1 && (
        <Checkbox
          label="All functions"
          isChecked={selectedIds.length === functions.length}
          onChange={(isChecked) => setValue(isChecked ? functions.map(({ id }) => id) : [])}
        >
          <Text variant="strong">All functions</Text>
        </Checkbox>
      )}
      {functions.map(({ id, title, date, startTime }) => (
        <Checkbox
          key={id}
          label={title}
          isChecked={selectedIds.includes(id)}
          onChange={(isChecked) =>
            setValue(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id))
          }
        >
          <Fill>
            <Text>{title}</Text>
          </Fill>
          <Text variant="secondary">{joinDetails(formatDate(date), formatTime(startTime))}</Text>
        </Checkbox>
      ))}
    </FieldFrame>
  );
}

interface InviteDialogProps {
  action: InvitationAction;
  overview: GuestOverview;
  guestIds: string[];
  /** Receives a confirmation to show, or null when cancelled. */
  onClose: (message: string | null) => void;
}

export function InviteDialog({
  action,
  overview,
  guestIds,
  onClose,
}: InviteDialogProps): ReactNode {
  const client = useClient();
  const { eventId, counts, functions, isEveryoneInvited } = overview;
  const verb = action === 'invite' ? 'Invite' : 'Un-invite';
  const selectedGuests = formatCount(guestIds.length, 'guest');
  const otherCount = counts.all - guestIds.length;
  const canUninviteOthers = action === 'invite' && otherCount > 0;
  const form = useForm({
    group: { fields: FIELDS },
    initialValues: { functionIds: [], uninviteOthers: canUninviteOthers && isEveryoneInvited },
    async save(values) {
      await changeInvitations(client, eventId, action, { ...values, guestIds });
      return `${verb}d ${selectedGuests}.`;
    },
  });
  const uninvitesOthers = useFormValue(form, 'uninviteOthers');
  const uninvitedGuests = uninvitesOthers ? formatCount(otherCount, 'other guest') : selectedGuests;

  return (
    <FormDialog
      title={`${verb} ${selectedGuests}`}
      form={form}
      submitLabel={verb}
      onClose={onClose}
    >
      {canUninviteOthers && (
        <SwitchField
          form={form}
          name="uninviteOthers"
          label="Invite nobody else"
          hint={isEveryoneInvited ? 'So far, everyone is invited to everything.' : undefined}
        />
      )}
      {(uninvitesOthers || action === 'uninvite') && (
        <Notice
          tone="warning"
          message={`${uninvitedGuests} will not be invited to the functions that you tick. Their answers for those are removed.`}
        />
      )}
      <FunctionsField form={form} name="functionIds" label="Functions" functions={functions} />
    </FormDialog>
  );
}
