import { defineEntity } from '../schema/entity.ts';
import {
  dateField,
  defineContainer,
  defineEnum,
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
import { labelsField } from '../schema/labels-field.ts';

export const RSVP_VALUES = ['pending', 'yes', 'no'] as const;
export type Rsvp = (typeof RSVP_VALUES)[number];

export const rsvpField: Field<Rsvp> = addDefault(defineEnum(RSVP_VALUES), 'pending');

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
