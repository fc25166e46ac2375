import { createFieldError } from '@crm/domain/api/errors';
import { describeDuplicatePhone } from '@crm/domain/queries/guest-phones';
import type { ValuesOf } from '@crm/domain/schema/registry';
import { type ImportPlan, visitInChunks } from '../import-plan.ts';
import type { Draft } from '../importer.ts';
import { toMatchKey } from '../match-key.ts';

type Identity = Pick<ValuesOf<'guests'>, 'name' | 'phone' | 'email'>;

export interface GuestValues extends Identity, Pick<ValuesOf<'guests'>, 'rsvp'> {
  /** The guests of one household share `key`; two households may share `name`. */
  party: { key: string; name: string } | null;
}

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

async function requireEventId({ store, options }: ImportPlan): Promise<string> {
  const event = options.eventId && (await store.findRecord('events', options.eventId));
  if (!event) throw createFieldError('invalid', 'eventId', 'Choose the event for these guests.');
  return event.id;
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

export async function planGuests(plan: ImportPlan, drafts: Draft<GuestValues>[]): Promise<void> {
  const eventId = await requireEventId(plan);
  const savedGuests = await plan.store.db
    .selectFrom('guests')
    .select(['name', 'phone', 'email'])
    .where('eventId', '=', eventId)
    .execute();
  const unmatched = new UnmatchedGuests();
  const holderByPhone = new Map<string | null, PhoneHolder>();

  function addGuest(row: number, { party, ...guest }: GuestValues): void {
    if (guest.phone !== null) holderByPhone.set(guest.phone, { row, ...guest });
    plan.addRecord('guests', { eventId, ...guest });
    plan.acceptRow(row, { ...guest, party: party?.name ?? null });
  }

  function planGuest({ row, values }: Draft<GuestValues>): void {
    const { name, phone, email } = values;
    const holder = holderByPhone.get(phone);
    if (holder && haveSameName(holder, values)) return plan.skipDuplicate(row, name, holder.row);
    // A namesake with a new phone is another person, unless the e-mail address is the same too.
    const mayMatchByName = phone === null || holder !== undefined || email !== null;
    if (mayMatchByName && unmatched.takeGuest(values))
      return plan.skipDuplicate(row, name, undefined);
    if (!holder) return addGuest(row, values);

    const conflict =
      holder.row === undefined
        ? describeDuplicatePhone(holder.name)
        : `${holder.name} in row ${holder.row} has the same number.`;
    if (!plan.options.addWithoutPhone) return plan.skipRow(row, `${name}: ${conflict}`, true);
    plan.addWarning(row, `${name} is added without a phone number. ${conflict}`);
    addGuest(row, { ...values, phone: null });
  }

  await clearSharedPhones(drafts);
  for (const guest of savedGuests) {
    if (guest.phone !== null) holderByPhone.set(guest.phone, guest);
  }
  // A saved guest that one row matches by phone cannot match another row by name.
  const matchedByPhone = new Set<Identity>();
  await visitInChunks(drafts, ({ values }) => {
    const holder = holderByPhone.get(values.phone);
    if (holder && haveSameName(holder, values)) matchedByPhone.add(holder);
  });
  await visitInChunks(savedGuests, (guest) => {
    if (!matchedByPhone.has(guest)) unmatched.addGuest(guest);
  });
  await visitInChunks(drafts, planGuest);
}
