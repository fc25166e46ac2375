import { getRsvpSubjectId } from '@crm/domain/queries/parties';
import type { RecordOf } from '@crm/domain/schema/registry';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useRecord } from '../../data/record-queries.ts';
import { Section } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { LinkCard } from '../links/link-card.tsx';
import { useSharedLinks } from '../links/shared-links.ts';
import { sendLinkByWhatsApp } from './send-links.ts';

/** A link from before the guest joined the party still works, so it must stay withdrawable. */
function EarlierLinkCard({ guestId }: { guestId: string }): ReactNode {
  const { data } = useSharedLinks({ kind: 'rsvp', targetId: guestId });
  if (!data || data.items.length === 0) return null;
  return (
    <LinkCard
      subject={{ kind: 'rsvp', targetId: guestId }}
      description="This guest's earlier link opens the same page."
    />
  );
}

export function RsvpLinkSection({ guest }: { guest: RecordOf<'guests'> }): ReactNode {
  const client = useClient();
  const { id, partyId, eventId } = guest;
  const event = useRecord('events', eventId);
  if (!event) return null;

  return (
    <Section title="RSVP link">
      <Column>
        <LinkCard
          subject={{ kind: 'rsvp', targetId: getRsvpSubjectId(guest) }}
          description={`Whoever has this link can answer for ${partyId ? 'the whole party' : 'this guest'}, and gets the pass for the door.`}
          createMainAction={() => ({
            label: 'WhatsApp',
            icon: MessageCircle,
            needsConnection: true,
            onPress: () => sendLinkByWhatsApp(client, event.name, guest),
          })}
        />
        {partyId !== null && <EarlierLinkCard guestId={id} />}
      </Column>
    </Section>
  );
}
