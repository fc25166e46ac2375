import type { CheckInResult } from '@crm/domain/api/check-in';
import { describeSecondArrival, formatCheckIn } from '@crm/domain/format/check-in';
import type { Attendee, FunctionKey } from '@crm/domain/queries/attendance';
import { getZonedTime } from '@crm/domain/rules/time-zone';
import { useClient } from '../../data/client-context.tsx';
import { usePendingValues, writeOptimistically } from '../../data/optimistic-updates.ts';
import { useViewer } from '../../data/viewer.ts';
import { formatTime } from '../../ui/date-format.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { showToast } from '../../ui/toast.tsx';
import type { FunctionProps } from '../schedule/function-loader.tsx';
import { joinNames, type PartyAttendee } from '../seating/party-members.ts';

type CheckIn = Pick<Attendee, 'checkedInAt' | 'checkedInBy'>;

export interface Door {
  key: FunctionKey;
  checkInGuests: (guests: Attendee[]) => Promise<void>;
  undoCheckIn: (guest: Attendee) => Promise<unknown>;
  /** Gives "at 18:42 by Asha Kapoor" in the venue's zone, or null for a guest who is not in. */
  describeArrival: (checkIn: CheckIn) => string | null;
}

/** A pending check-in cannot use its invitation's id, because the invitation may not exist yet. */
function getPendingId(functionId: string, guest: Attendee): string {
  return `${functionId}/${guest.id}`;
}

/** Returns a guest and the rest of their party, with this device's unconfirmed check-ins and undos. */
export function useOptimisticParty(
  { functionId }: FunctionKey,
  guest: PartyAttendee,
): { guest: Attendee; companions: Attendee[] } {
  const companions = guest.partyMembers.filter(({ id }) => id !== guest.id);
  const [guestValues, ...companionValues] = usePendingValues(
    [guest, ...companions].map((member) => getPendingId(functionId, member)),
  );
  return {
    guest: { ...guest, ...guestValues },
    companions: companions.map((companion, index) => ({ ...companion, ...companionValues[index] })),
  };
}

export function isAwaited(guest: Attendee): boolean {
  return Boolean(guest.isExpected) && guest.checkedInAt === null;
}

/** `onCheckIn` is called as soon as a check-in is shown, before the server confirms it. */
export function useDoor(
  { event, eventFunction: { id: functionId, title } }: FunctionProps,
  onCheckIn: (guests: Attendee[]) => void,
): Door {
  const client = useClient();
  const { member, members } = useViewer();

  function describeArrival({ checkedInAt, checkedInBy }: CheckIn): string | null {
    if (checkedInAt === null) return null;
    const memberName = members.find(({ id }) => id === checkedInBy)?.displayName;
    return formatCheckIn(formatTime(getZonedTime(checkedInAt, event.timeZone)), memberName);
  }

  function reportSecondArrivals(guests: Attendee[], { alreadyCheckedIn }: CheckInResult): void {
    const sentences = guests.flatMap(({ id, name }) => {
      const invitation = alreadyCheckedIn.find(({ guestId }) => guestId === id);
      const arrival = invitation && describeArrival(invitation);
      return arrival ? [describeSecondArrival(name, arrival)] : [];
    });
    if (sentences.length > 0) showToast(sentences.join(' '));
  }

  async function checkInGuests(guests: Attendee[]): Promise<void> {
    const uninvitedGuests = guests.filter((guest) => !guest.isInvited);
    const inviteMissing = uninvitedGuests.length > 0;
    if (inviteMissing) {
      const isConfirmed = await confirmAction({
        title: `Not invited to ${title}`,
        message: `Checking ${joinNames(uninvitedGuests)} in also adds them to this function.`,
        confirmLabel: 'Check in anyway',
      });
      if (!isConfirmed) return;
    }
    onCheckIn(guests);
    const { body } = await writeOptimistically<CheckInResult>(client, {
      entityName: 'invitations',
      rows: guests.map((guest) => ({ id: getPendingId(functionId, guest) })),
      values: { checkedInAt: new Date().toISOString(), checkedInBy: member.id },
      apiRequest: {
        method: 'POST',
        path: `/v1/functions/${functionId}/check-in`,
        body: { guestIds: guests.map(({ id }) => id), inviteMissing },
      },
    });
    reportSecondArrivals(guests, body);
  }

  function undoCheckIn(guest: Attendee): Promise<unknown> {
    return writeOptimistically(client, {
      entityName: 'invitations',
      rows: [{ id: getPendingId(functionId, guest) }],
      values: { checkedInAt: null, checkedInBy: null },
      apiRequest: {
        method: 'POST',
        path: `/v1/functions/${functionId}/undo-check-in`,
        body: { guestIds: [guest.id] },
      },
    });
  }

  return { key: { eventId: event.id, functionId }, checkInGuests, undoCheckIn, describeArrival };
}
