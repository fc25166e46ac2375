import { defineEntity } from '../schema/entity.ts';
import {
  defineContainer,
  defineEnum,
  emailField,
  nameField,
  phoneField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional } from '../schema/field.ts';

export const RSVP_VALUES = ['pending', 'yes', 'no'] as const;
export type Rsvp = (typeof RSVP_VALUES)[number];

export const guest = defineEntity({
  label: { singular: 'guest', plural: 'guests' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    name: nameField,
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
    rsvp: addDefault(defineEnum(RSVP_VALUES), 'pending'),
  },
  searchFields: ['name', 'email', 'phone'],
});
