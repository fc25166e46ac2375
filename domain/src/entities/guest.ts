import * as v from 'valibot';
import { listDistinct } from '../collections.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  dateField,
  defineContainer,
  defineEnum,
  defineJson,
  defineLink,
  emailField,
  instantField,
  MAX_NAME_LENGTH,
  nameField,
  notesField,
  phoneField,
  timeField,
} from '../schema/field-types.ts';
import { addDefault, type Field, makeOptional } from '../schema/field.ts';

export const RSVP_VALUES = ['pending', 'yes', 'no'] as const;
export type Rsvp = (typeof RSVP_VALUES)[number];

const MAX_LABEL_COUNT = 30;

export const rsvpField: Field<Rsvp> = addDefault(defineEnum(RSVP_VALUES), 'pending');

/** A list of distinct names, such as tags or meal choices. */
export const labelsField: Field<string[]> = addDefault(
  defineJson(
    v.pipe(
      v.array(nameField.schema, 'Send a list of names.'),
      v.maxLength(MAX_LABEL_COUNT, `Use at most ${MAX_LABEL_COUNT}.`),
      v.transform((labels) => listDistinct(labels)),
    ),
  ),
  [],
);

/** A label in quotes, which may contain separators, or else the text up to the next separator. */
const LABEL_PATTERN = /\s*"((?:[^"]|""){1,500})"\s*(?=[,;]|$)|[^,;]+/g;

/** Parses the text form of a `labelsField` value, as typed in a form or a spreadsheet cell. */
export function splitLabels(text: string): string[] {
  return [...text.matchAll(LABEL_PATTERN)]
    .map(([label, quotedLabel]) => (quotedLabel?.replaceAll('""', '"') ?? label).trim())
    .filter((label) => label !== '');
}

/** The inverse of `splitLabels`. */
export function joinLabels(labels: readonly string[]): string {
  return labels
    .map((label) => (/[,;]|^"/.test(label) ? `"${label.replaceAll('"', '""')}"` : label))
    .join(', ');
}

/** The name of a plus-one whose own name is not known yet. */
export function formatPlusOneName(hostName: string): string {
  const name = `Guest of ${hostName}`;
  return name.length > MAX_NAME_LENGTH ? 'Guest' : name;
}

export const guest = defineEntity({
  label: { singular: 'guest', plural: 'guests' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    name: nameField,
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
    /** Once the guest has invitations, the server keeps this equal to `deriveGuestRsvp`. */
    rsvp: rsvpField,
    /** When the RSVP link whose subject is this guest was last mailed or shared. */
    rsvpSentAt: makeOptional(instantField),
    partyId: makeOptional(defineLink('parties')),
    /** The guest who brings this one. */
    plusOneOfId: makeOptional(defineLink('guests')),
    tags: labelsField,
    meal: makeOptional(nameField),
    dietaryNeeds: makeOptional(nameField),
    notes: makeOptional(notesField),
    room: makeOptional(nameField),
    /** Local date and time at the venue, in the event's `timeZone`. */
    arrivalDate: makeOptional(dateField),
    arrivalTime: makeOptional(timeField),
  },
  searchFields: ['name', 'email', 'phone'],
});
