import type { Rsvp } from '@crm/domain/entities/guest';
import { RSVP_LABELS } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { updateOptimistically, useOptimisticRow } from '../../data/optimistic-updates.ts';
import { BadgeButton } from '../../ui/badge-button.tsx';
import { Badge } from '../../ui/badge.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { toOptions } from '../../ui/options.ts';
import type { Tone } from '../../ui/theme.ts';
import type { Guest } from './guest-queries.ts';

const RSVP_TONES: Record<Rsvp, Tone> = { yes: 'success', pending: 'warning', no: 'neutral' };

export const RSVP_OPTIONS = toOptions(RSVP_LABELS);

export function RsvpBadge({ rsvp }: { rsvp: Rsvp }): ReactNode {
  return <Badge label={RSVP_LABELS[rsvp]} tone={RSVP_TONES[rsvp]} />;
}

export function RsvpButton({ guest }: { guest: Guest }): ReactNode {
  const client = useClient();
  const { name, rsvp } = useOptimisticRow(guest);
  const title = `RSVP of ${name}`;

  async function chooseRsvp(): Promise<void> {
    const option = await chooseOption({ title, options: RSVP_OPTIONS, selectedValue: rsvp });
    if (option && option.value !== rsvp)
      await updateOptimistically(client, 'guests', guest, { rsvp: option.value });
  }

  return (
    <BadgeButton label={`${title}: ${RSVP_LABELS[rsvp]}`} needsConnection onPress={chooseRsvp}>
      <RsvpBadge rsvp={rsvp} />
    </BadgeButton>
  );
}
