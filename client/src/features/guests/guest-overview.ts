import {
  type CountedFunction,
  countGuests,
  listCountedFunctions,
  type RsvpCounts,
} from '@crm/domain/queries/head-counts';
import { hasInvitations } from '@crm/domain/queries/invitations';
import type { Reader } from '@crm/domain/sql/reader';
import { findRecord } from '../../data/record-queries.ts';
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
  const [event, counts, facets, functions, hasStoredInvitations] = await Promise.all([
    findRecord(db, 'events', eventId),
    countGuests(db, eventId),
    loadGuestFacets(db, eventId),
    listCountedFunctions(db, eventId),
    hasInvitations(db, eventId),
  ]);
  const isEveryoneInvited = !hasStoredInvitations || event?.invitesEveryone === true;
  const showsFunctions = hasStoredInvitations && (functions.length > 1 || !isEveryoneInvited);
  return { eventId, counts, facets, functions, isEveryoneInvited, showsFunctions };
}
