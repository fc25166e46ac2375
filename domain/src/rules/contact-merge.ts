import { contact } from '../entities/contact.ts';
import type { RecordOf, ValuesOf } from '../schema/registry.ts';
import { type Actor, canDelete } from './permissions.ts';

type Contact = RecordOf<'contacts'>;

export type MergedField = Exclude<keyof ValuesOf<'contacts'>, 'distinctContactIds'>;
export const MERGED_FIELDS = Object.keys(contact.fields).filter(
  (name) => name !== 'distinctContactIds',
) as MergedField[];

const ADDRESS_FIELDS = ['phone', 'email'] as const;
const ADDRESS_LABELS = { phone: 'phone number', email: 'e-mail address' };
export type AddressField = (typeof ADDRESS_FIELDS)[number];
export type Addresses = Pick<Contact, AddressField>;

/** A merge deletes `duplicate` and moves its links to `survivor`. */
export interface MergePair {
  survivor: Contact;
  duplicate: Contact;
}

/**
 * For each conflicting field, the value that the user agreed to lose. Naming the discarded value,
 * not the kept one, means that a teammate's concurrent edit cannot be discarded unseen.
 */
export type DiscardedValues = Partial<Record<MergedField, string | null>>;

function isSameAddress(left: string | null, right: string | null): boolean {
  return left !== null && left.toLowerCase() === right?.toLowerCase();
}

export function describeAddressFields(fieldNames: AddressField[]): string {
  return fieldNames.map((name) => ADDRESS_LABELS[name]).join(' and ');
}

/** Gives, for example, "phone number and e-mail address"; empty when nothing is shared. */
export function describeSharedAddresses(left: Addresses, right: Addresses): string {
  return describeAddressFields(
    ADDRESS_FIELDS.filter((name) => isSameAddress(left[name], right[name])),
  );
}

/** Keeps `preferred` unless `actor` may delete only that one. Null when they may delete neither. */
export function resolveMergePair(
  actor: Actor,
  preferred: Contact,
  other: Contact,
): MergePair | null {
  if (canDelete(actor, 'contacts', other)) return { survivor: preferred, duplicate: other };
  if (canDelete(actor, 'contacts', preferred)) return { survivor: other, duplicate: preferred };
  return null;
}

/** The fields in which both contacts have a value, and the values differ. */
export function listMergeConflicts({ survivor, duplicate }: MergePair): MergedField[] {
  return MERGED_FIELDS.filter((name) => {
    if (survivor[name] === null || duplicate[name] === null) return false;
    if (name === 'email') return !isSameAddress(survivor.email, duplicate.email);
    return survivor[name] !== duplicate[name];
  });
}

/** The conflicting addresses for which `discardedValues` names neither contact's value. */
export function listUnresolvedAddresses(
  pair: MergePair,
  discardedValues: DiscardedValues,
): AddressField[] {
  const conflicts = listMergeConflicts(pair);
  return ADDRESS_FIELDS.filter(
    (name) =>
      conflicts.includes(name) &&
      discardedValues[name] !== pair.survivor[name] &&
      discardedValues[name] !== pair.duplicate[name],
  );
}

/** The survivor's values, with the duplicate's replacing those that are blank or discarded. */
export function buildMergedValues(
  pair: MergePair,
  discardedValues: DiscardedValues,
): Pick<Contact, MergedField> {
  const { survivor, duplicate } = pair;
  const conflicts = listMergeConflicts(pair);
  const entries = MERGED_FIELDS.map((name) => {
    const isDiscarded = conflicts.includes(name) && discardedValues[name] === survivor[name];
    return [name, isDiscarded ? duplicate[name] : (survivor[name] ?? duplicate[name])];
  });
  return Object.fromEntries(entries) as Pick<Contact, MergedField>;
}
