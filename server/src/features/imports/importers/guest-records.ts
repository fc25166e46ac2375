import type { Rsvp } from '@crm/domain/entities/guest';
import { isEveryoneInvitedTo } from '@crm/domain/queries/invitations';
import { deriveGuestRsvp } from '@crm/domain/rules/rsvp';
import type { RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import {
  assertInvitationCountAllowed,
  ensureInvitations,
  listFunctionIds,
} from '../../guests/invitations.ts';
import type { ImportPlan } from '../import-plan.ts';
import type { Draft } from '../importer.ts';
import { toMatchKey } from '../match-key.ts';

export interface GuestValues
  extends
    Pick<ValuesOf<'guests'>, 'name' | 'phone' | 'email' | 'rsvp'>,
    Partial<Omit<ValuesOf<'guests'>, 'name' | 'phone' | 'email' | 'rsvp'>> {
  /** The guests of one household share `key`; two households may share `name`. */
  party: { key: string; name: string } | null;
  /** The name of the guest who brings this one. */
  plusOneOf: string | null;
  /** Has an entry for each function with a column. Null means not invited. */
  rsvpByFunctionId: Record<string, Rsvp | null>;
}

/** Maps a household's key to the saved party of that name which already holds one of its guests. */
export async function findSavedPartyIds(
  { store }: ImportPlan,
  eventId: string,
  guests: GuestValues[],
): Promise<Map<string, string>> {
  const savedMembers = await store.db
    .selectFrom('guests')
    .innerJoin('parties', 'parties.id', 'guests.partyId')
    .select(['guests.name', 'parties.name as partyName', 'parties.id as partyId'])
    .where('guests.eventId', '=', eventId)
    .execute();
  const partyIdByMember = new Map(
    savedMembers.map(({ name, partyName, partyId }) => [toMatchKey(name, partyName), partyId]),
  );
  const partyIdByKey = new Map<string, string>();
  await visitInChunks(guests, ({ name, party }) => {
    const partyId = party && partyIdByMember.get(toMatchKey(name, party.name));
    if (partyId) partyIdByKey.set(party.key, partyId);
  });
  return partyIdByKey;
}

/** Adds the guests and their missing parties to `plan`, and returns the drafts by their new ids. */
export async function addGuestRecords(
  plan: ImportPlan,
  eventId: string,
  drafts: Draft<GuestValues>[],
  savedPartyIdByKey: ReadonlyMap<string, string>,
): Promise<Map<string, Draft<GuestValues>>> {
  const partyIdByKey = new Map(savedPartyIdByKey);
  const hostIdByKey = new Map<string, string>();
  const draftById = new Map<string, Draft<GuestValues>>();

  function ensurePartyId({ key, name }: { key: string; name: string }): string {
    const partyId = partyIdByKey.get(key) ?? plan.addRecord('parties', { eventId, name });
    partyIdByKey.set(key, partyId);
    return partyId;
  }

  const hostsFirst = [
    ...drafts.filter(({ values }) => values.plusOneOf === null),
    ...drafts.filter(({ values }) => values.plusOneOf !== null),
  ];
  await visitInChunks(hostsFirst, ({ row, values }) => {
    const { party, plusOneOf, rsvpByFunctionId, ...guest } = values;
    const partyId = party && ensurePartyId(party);
    const plusOneOfId = plusOneOf && hostIdByKey.get(toMatchKey(plusOneOf, partyId));
    if (plusOneOfId === undefined) {
      plan.addWarning(row, `${guest.name} is added, but not as the plus-one of ${plusOneOf}.`);
    }
    const id = plan.addRecord('guests', { ...guest, eventId, partyId, plusOneOfId });
    hostIdByKey.set(toMatchKey(guest.name, partyId), id);
    draftById.set(id, { row, values });
  });
  return draftById;
}

/**
 * While the event invites everyone, the file un-invites only where it has an empty cell: saved
 * guests, and functions without a column, keep everyone invited. Sets each draft's `rsvp` to the
 * one that its invitations will give the saved guest.
 */
export async function addInvitationRecords(
  plan: ImportPlan,
  event: RecordOf<'events'>,
  draftById: Map<string, Draft<GuestValues>>,
): Promise<void> {
  const guests = [...draftById];
  if (!guests.some(([, { values }]) => Object.values(values.rsvpByFunctionId).some(Boolean))) {
    // Function columns that are wholly empty un-invite nobody.
    for (const [, { values }] of guests) values.rsvpByFunctionId = {};
    return;
  }

  const { db } = plan.store;
  const invitesEveryone = await isEveryoneInvitedTo(db, event.id);
  const functionIds = await listFunctionIds(db, event.id);
  assertInvitationCountAllowed(guests.length * functionIds.length);
  await visitInChunks(guests, ([guestId, { row, values: guest }]) => {
    const defaultRsvp = invitesEveryone ? guest.rsvp : null;
    const invitations = functionIds.flatMap((functionId) => {
      const { [functionId]: rsvp = defaultRsvp } = guest.rsvpByFunctionId;
      return rsvp ? [{ guestId, functionId, rsvp, createdBy: null }] : [];
    });
    if (invitations.length === 0) return;
    for (const invitation of invitations) plan.addRecord('invitations', invitation);

    const rsvp = deriveGuestRsvp(invitations);
    if (guest.rsvp !== 'pending' && guest.rsvp !== rsvp) {
      plan.addWarning(
        row,
        `The RSVP of ${guest.name} is "${guest.rsvp}", but the answers under the functions make it "${rsvp}".`,
      );
    }
    guest.rsvp = rsvp;
  });
  plan.beforeSave = async (transaction): Promise<void> => {
    await ensureInvitations(transaction, event.id);
    await transaction.updateRecord('events', { id: event.id, invitesEveryone: false });
  };
}
