import type { Rsvp } from '@crm/domain/entities/guest';
import { RSVP_LABELS } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { updateOptimistically, useOptimisticRow } from '../../data/optimistic-updates.ts';
import { BadgeButton } from '../../ui/badge-button.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import type { Option } from '../../ui/options.ts';
import { Text } from '../../ui/text.tsx';
import type { Guest } from './guest-queries.ts';
import { changeInvitations } from './invitation-writes.ts';
import { RSVP_OPTIONS, RsvpBadge } from './rsvp-button.tsx';

const NOT_INVITED_LABEL = 'Not invited';
const OPTIONS: Option<Rsvp | null>[] = [...RSVP_OPTIONS, { value: null, label: NOT_INVITED_LABEL }];

interface CommonProps {
  guest: Guest;
  eventFunction: RecordOf<'functions'>;
}

interface AnswerButtonProps extends CommonProps {
  /** Null when the guest is not invited. */
  rsvp: Rsvp | null;
  saveRsvp: (rsvp: Rsvp) => Promise<void>;
}

function AnswerButton({ guest, eventFunction, rsvp, saveRsvp }: AnswerButtonProps): ReactNode {
  const client = useClient();
  const title = `${guest.name} at ${eventFunction.title}`;

  async function chooseAnswer(): Promise<void> {
    const option = await chooseOption({ title, options: OPTIONS, selectedValue: rsvp });
    if (!option || option.value === rsvp) return;
    const selection = { guestIds: [guest.id], functionIds: [eventFunction.id] };
    if (option.value) await saveRsvp(option.value);
    else await changeInvitations(client, guest.eventId, 'uninvite', selection);
  }

  return (
    <BadgeButton
      label={`${title}: ${rsvp ? RSVP_LABELS[rsvp] : NOT_INVITED_LABEL}`}
      needsConnection
      onPress={chooseAnswer}
    >
      {rsvp ? <RsvpBadge rsvp={rsvp} /> : <Text tone="muted">{NOT_INVITED_LABEL}</Text>}
    </BadgeButton>
  );
}

function StoredAnswerButton({
  invitation,
  ...props
}: CommonProps & { invitation: RecordOf<'invitations'> }): ReactNode {
  const client = useClient();
  return (
    <AnswerButton
      {...props}
      rsvp={useOptimisticRow(invitation).rsvp}
      saveRsvp={(rsvp) => updateOptimistically(client, 'invitations', invitation, { rsvp })}
    />
  );
}

interface InvitationButtonProps extends CommonProps {
  /** All of the guest's invitations. */
  invitations: readonly RecordOf<'invitations'>[];
  isEveryoneInvited: boolean;
}

/** Shows and changes one guest's invitation to one function. */
export function InvitationButton({
  invitations,
  isEveryoneInvited,
  ...props
}: InvitationButtonProps): ReactNode {
  const client = useClient();
  const { guest, eventFunction } = props;
  const invitation = invitations.find(({ functionId }) => functionId === eventFunction.id);
  if (invitation) return <StoredAnswerButton {...props} invitation={invitation} />;
  const selection = { guestIds: [guest.id], functionIds: [eventFunction.id] };
  return (
    <AnswerButton
      {...props}
      rsvp={isEveryoneInvited ? guest.rsvp : null}
      saveRsvp={(rsvp) =>
        changeInvitations(client, guest.eventId, 'invite', { ...selection, rsvp })
      }
    />
  );
}
