import type { Rsvp } from '../entities/guest.ts';
import { getZonedDate } from './time-zone.ts';

/** Yes if any invitation is yes, no if all are no. `invitations` must not be empty. */
export function deriveGuestRsvp(invitations: readonly { rsvp: Rsvp }[]): Rsvp {
  if (invitations.some(({ rsvp }) => rsvp === 'yes')) return 'yes';
  return invitations.every(({ rsvp }) => rsvp === 'no') ? 'no' : 'pending';
}

/**
 * Returns the invitations that must take `guestRsvp` when it is set directly on their guest.
 * A declined function stays declined, unless the guest had declined them all.
 */
export function listInvitationsToOverwrite<Invitation extends { rsvp: Rsvp }>(
  invitations: readonly Invitation[],
  guestRsvp: Rsvp,
): readonly Invitation[] {
  const derivedRsvp = deriveGuestRsvp(invitations);
  if (derivedRsvp === guestRsvp) return [];
  return derivedRsvp === 'no' ? invitations : invitations.filter(({ rsvp }) => rsvp !== 'no');
}

/** The deadline's own date is included, in the event's zone. */
export function isPastRsvpDeadline(
  { rsvpDeadline, timeZone }: { rsvpDeadline: string | null; timeZone: string },
  now: string,
): boolean {
  return rsvpDeadline !== null && getZonedDate(now, timeZone) > rsvpDeadline;
}
