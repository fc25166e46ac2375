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
  /** False where a function's counts would only repeat the event's. */
  showsFunctionTiles: boolean;
  /** False while the functions cannot differ in guests or answers, so the rows leave them out. */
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
  const showsFunctionTiles = counts.all > 0 && (functions.length > 1 || !isEveryoneInvited);
  const showsFunctions = showsFunctionTiles && hasStoredInvitations;
  return {
    eventId,
    counts,
    facets,
    functions,
    isEveryoneInvited,
    showsFunctionTiles,
    showsFunctions,
  };
}
