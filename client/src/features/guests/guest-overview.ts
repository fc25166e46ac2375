import {
  type CountedFunction,
  countGuests,
  listCountedFunctions,
  type RsvpCounts,
} from '@crm/domain/queries/head-counts';
import { hasInvitations, isEveryoneInvitedTo } from '@crm/domain/queries/invitations';
import type { Reader } from '@crm/domain/sql/reader';
import { type GuestFacets, loadGuestFacets } from './guest-queries.ts';

export interface GuestOverview {
  eventId: string;
  counts: RsvpCounts;
  facets: GuestFacets;
  functions: CountedFunction[];
  isEveryoneInvited: boolean;
  /** False while the functions cannot differ in guests or answers, so the list leaves them out. */
  showsFunctions: boolean;
}

export async function loadGuestOverview(db: Reader, eventId: string): Promise<GuestOverview> {
  const [isEveryoneInvited, counts, facets, functions, hasStoredInvitations] = await Promise.all([
    isEveryoneInvitedTo(db, eventId),
    countGuests(db, eventId),
    loadGuestFacets(db, eventId),
    listCountedFunctions(db, eventId),
    hasInvitations(db, eventId),
  ]);
  const showsFunctions = hasStoredInvitations && (functions.length > 1 || !isEveryoneInvited);
  return { eventId, counts, facets, functions, isEveryoneInvited, showsFunctions };
}
