import { defineEntity } from '../schema/entity.ts';
import { defineLink, instantField, nameField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { assignedMemberField, reminderMinutesField } from './shared-fields.ts';

export const appointment = defineEntity({
  label: { singular: 'appointment', plural: 'appointments' },
  writableBy: 'members',
  fields: {
    title: nameField,
    startAt: instantField,
    endAt: instantField,
    location: makeOptional(nameField),
    contactId: makeOptional(defineLink('contacts')),
    leadId: makeOptional(defineLink('leads')),
    eventId: makeOptional(defineLink('events')),
    assigneeId: assignedMemberField,
    reminderMinutes: reminderMinutesField,
  },
  searchFields: ['title', 'location'],
  check: ({ startAt, endAt }) =>
    endAt <= startAt ? { endAt: 'The end must be after the start.' } : null,
});
