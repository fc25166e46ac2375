import type { CheckInResult } from '@crm/domain/api/check-in';
import { ApiError } from '@crm/domain/api/errors';
import { describeSecondArrival, formatCheckIn } from '@crm/domain/format/check-in';
import { getZonedDate, getZonedTime } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatLongDate } from '../../format/format-date.ts';
import type { Transaction } from '../../records/transaction.ts';

type Invitation = RecordOf<'invitations'>;
type CheckedInInvitation = Invitation & { checkedInAt: string };

function isCheckedIn(invitation: Invitation): invitation is CheckedInInvitation {
  return invitation.checkedInAt !== null;
}

async function createSecondArrivalError(
  transaction: Transaction,
  { guestId, checkedInAt, checkedInBy }: CheckedInInvitation,
): Promise<ApiError> {
  const guest = await transaction.getRecord('guests', guestId);
  const { timeZone } = await transaction.getRecord('events', guest.eventId);
  const member = checkedInBy ? await transaction.findRecord('members', checkedInBy) : null;
  const date = getZonedDate(checkedInAt, timeZone);
  const isToday = date === getZonedDate(transaction.now, timeZone);
  const time = getZonedTime(checkedInAt, timeZone) + (isToday ? '' : ` on ${formatLongDate(date)}`);
  const arrival = formatCheckIn(time, member?.displayName);
  return new ApiError('already_checked_in', describeSecondArrival(guest.name, arrival));
}

/** Checks in the guests who are not in yet. Throws `already_checked_in` when all of them are. */
export async function checkInGuests(
  transaction: Transaction,
  invitations: readonly Invitation[],
): Promise<CheckInResult> {
  const { now, memberId } = transaction;
  const alreadyCheckedIn = invitations.filter(isCheckedIn);
  const updates = invitations
    .filter((invitation) => !isCheckedIn(invitation))
    .map(({ id }) => ({ id, checkedInAt: now, checkedInBy: memberId }));
  if (updates.length === 0 && alreadyCheckedIn[0])
    throw await createSecondArrivalError(transaction, alreadyCheckedIn[0]);
  return { checkedIn: await transaction.updateRecords('invitations', updates), alreadyCheckedIn };
}

export async function undoCheckIns(
  transaction: Transaction,
  invitations: readonly { id: string }[],
): Promise<void> {
  await transaction.updateRecords(
    'invitations',
    invitations.map(({ id }) => ({ id, checkedInAt: null, checkedInBy: null })),
  );
}
