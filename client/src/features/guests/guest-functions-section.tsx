import { joinDetails } from '@crm/domain/format/labels';
import { isEveryoneInvitedTo, listGuestInvitations } from '@crm/domain/queries/invitations';
import { listEventFunctions } from '@crm/domain/queries/schedule';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { formatDate, formatTime } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import type { Guest } from './guest-queries.ts';
import { InvitationButton } from './invitation-button.tsx';
import { RowControl } from './row-control.tsx';

/** Hidden while everyone is invited to the only function, whose answer equals the guest's RSVP. */
export function GuestFunctionsSection({ guest }: { guest: Guest }): ReactNode {
  const functions = useLiveQuery(listEventFunctions, guest.eventId);
  const invitations = useLiveQuery(listGuestInvitations, [guest.id]);
  const isEveryoneInvited = useLiveQuery(isEveryoneInvitedTo, guest.eventId);
  if (!functions || !invitations || isEveryoneInvited === undefined) return null;
  if (isEveryoneInvited && functions.length < 2) return null;

  return (
    <Section title="Functions">
      <CardList>
        {functions.map((eventFunction) => (
          <ListRow
            key={eventFunction.id}
            title={eventFunction.title}
            subtitle={joinDetails(
              formatDate(eventFunction.date),
              formatTime(eventFunction.startTime),
            )}
            trailingControl={
              <RowControl>
                <InvitationButton
                  guest={guest}
                  eventFunction={eventFunction}
                  invitations={invitations}
                  isEveryoneInvited={isEveryoneInvited}
                />
              </RowControl>
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
