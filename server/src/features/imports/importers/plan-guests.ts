import { createFieldError } from '@crm/domain/api/errors';
import { describeDuplicatePhone } from '@crm/domain/queries/guest-phones';
import type { RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import type { ImportPlan } from '../import-plan.ts';
import type { Draft } from '../importer.ts';
import { toMatchKey } from '../match-key.ts';
import {
  addGuestRecords,
  addInvitationRecords,
  findSavedPartyIds,
  type GuestValues,
} from './guest-records.ts';

type Identity = Pick<ValuesOf<'guests'>, 'name' | 'phone' | 'email'>;

/** `row` is the row that adds the guest; undefined when the guest is already saved. */
type PhoneHolder = Identity & { row?: number };

/** Counts saved guests by name and e-mail, so that each is the duplicate of at most one row. */
class UnmatchedGuests {
  readonly #countByKey = new Map<string, number>();

  addGuest({ name, email }: Identity): void {
    const key = toMatchKey(name, email);
    this.#countByKey.set(key, (this.#countByKey.get(key) ?? 0) + 1);
  }

  /** Returns false when no such guest is left. */
  takeGuest({ name, email }: Identity): boolean {
    const key = toMatchKey(name, email);
    const count = this.#countByKey.get(key) ?? 0;
    if (count > 0) this.#countByKey.set(key, count - 1);
    return count > 0;
  }
}

function haveSameName(left: Identity, right: Identity): boolean {
  return toMatchKey(left.name) === toMatchKey(right.name);
}

async function requireEvent({ store, options }: ImportPlan): Promise<RecordOf<'events'>> {
  const event = options.eventId && (await store.findRecord('events', options.eventId));
  if (!event) throw createFieldError('invalid', 'eventId', 'Choose the event for these guests.');
  return event;
}

/** Leaves a phone that a household shares on its first member. */
async function clearSharedPhones(drafts: Draft<GuestValues>[]): Promise<void> {
  const seenKeys = new Set<string>();
  await visitInChunks(drafts, ({ values }) => {
    if (values.party === null || values.phone === null) return;
    const key = `${values.phone} ${values.party.key}`;
    if (seenKeys.has(key)) values.phone = null;
    seenKeys.add(key);
  });
}

/** Finds the rows that repeat a saved guest: by phone and name, else by name and e-mail. */
async function findRepeatedGuests(
  guests: GuestValues[],
  savedGuests: Identity[],
  savedByPhone: Map<string | null, Identity>,
): Promise<Set<Identity>> {
  const repeatedGuests = new Set<Identity>();
  const matchedByPhone = new Set<Identity>();
  await visitInChunks(guests, (guest) => {
    const holder = savedByPhone.get(guest.phone);
    if (!holder || !haveSameName(holder, guest)) return;
    matchedByPhone.add(holder);
    repeatedGuests.add(guest);
  });

  const unmatched = new UnmatchedGuests();
  await visitInChunks(savedGuests, (guest) => {
    if (!matchedByPhone.has(guest)) unmatched.addGuest(guest);
  });
  // Rows without a phone match first, because an earlier import of this file certainly saved them.
  // A namesake with a new phone is another person, unless the e-mail address is the same too.
  const candidates = [
    ...guests.filter(({ phone }) => phone === null),
    ...guests.filter(
      ({ phone, email }) => phone !== null && (email !== null || savedByPhone.has(phone)),
    ),
  ];
  await visitInChunks(candidates, (guest) => {
    if (!repeatedGuests.has(guest) && unmatched.takeGuest(guest)) repeatedGuests.add(guest);
  });
  return repeatedGuests;
}

function describeConflict({ name, row }: PhoneHolder): string {
  return row === undefined
    ? describeDuplicatePhone(name)
    : `${name} in row ${row} has the same number.`;
}

/** Some lists give a party's size under "Party", which would put strangers in one household. */
function warnOfNumericParty(plan: ImportPlan, drafts: Draft<GuestValues>[]): void {
  const draft = drafts.find(({ values }) => /^\d$/.test(values.party?.name ?? ''));
  if (!draft) return;
  plan.addWarning(
    draft.row,
    'Guests with the same number under Party become one household, who answer together. If the number counts people, leave that column out.',
  );
}

export async function planGuests(plan: ImportPlan, drafts: Draft<GuestValues>[]): Promise<void> {
  const event = await requireEvent(plan);
  const savedGuests = await plan.store.db
    .selectFrom('guests')
    .select(['name', 'phone', 'email'])
    .where('eventId', '=', event.id)
    .execute();
  const holderByPhone = new Map<string | null, PhoneHolder>(
    savedGuests.filter(({ phone }) => phone !== null).map((guest) => [guest.phone, guest]),
  );
  await clearSharedPhones(drafts);
  const guests = drafts.map(({ values }) => values);
  const repeatedGuests = await findRepeatedGuests(guests, savedGuests, holderByPhone);

  const acceptedDrafts: Draft<GuestValues>[] = [];

  function addGuest(row: number, guest: GuestValues): void {
    if (guest.phone !== null) holderByPhone.set(guest.phone, { row, ...guest });
    acceptedDrafts.push({ row, values: guest });
  }

  await visitInChunks(drafts, ({ row, values: guest }) => {
    const { name, phone } = guest;
    if (repeatedGuests.has(guest)) return plan.skipDuplicate(row, name, undefined);
    const holder = holderByPhone.get(phone);
    if (!holder) return addGuest(row, guest);
    if (haveSameName(holder, guest)) return plan.skipDuplicate(row, name, holder.row);

    const conflict = describeConflict(holder);
    if (!plan.options.addWithoutPhone) return plan.skipRow(row, `${name}: ${conflict}`, true);
    plan.addWarning(row, `${name} is added without a phone number. ${conflict}`);
    addGuest(row, { ...guest, phone: null });
  });

  const savedPartyIdByKey = await findSavedPartyIds(plan, event.id, guests);
  const draftById = await addGuestRecords(plan, event.id, acceptedDrafts, savedPartyIdByKey);
  await addInvitationRecords(plan, event, draftById);
  await visitInChunks(acceptedDrafts, ({ row, values }) =>
    plan.acceptRow(row, { ...values, party: values.party?.name ?? null }),
  );
  warnOfNumericParty(plan, acceptedDrafts);
}
