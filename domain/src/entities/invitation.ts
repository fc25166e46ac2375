import { defineEntity } from '../schema/entity.ts';
import { defineContainer, defineLink, instantField } from '../schema/field-types.ts';
import { makeOptional, makeReadOnly } from '../schema/field.ts';
import { rsvpField } from './guest.ts';

/** At most one exists for a guest and a function. */
export const invitation = defineEntity({
  label: { singular: 'invitation', plural: 'invitations' },
  writableBy: 'members',
  fields: {
    guestId: defineContainer('guests'),
    functionId: defineContainer('functions'),
    /** When omitted on a guest's first invitations, the server copies the guest's `rsvp`. */
    rsvp: rsvpField,
    tableId: makeOptional(defineLink('tables')),
    checkedInAt: makeReadOnly(makeOptional(instantField)),
    checkedInBy: makeReadOnly(makeOptional(defineLink('members'))),
  },
  derive({ rsvp }, previous) {
    const hasJustDeclined = rsvp === 'no' && previous !== null && previous.rsvp !== 'no';
    return hasJustDeclined ? { tableId: null } : {};
  },
});
