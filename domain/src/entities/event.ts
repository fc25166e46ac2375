import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  booleanField,
  dateField,
  defineEnum,
  defineLink,
  nameField,
  timeZoneField,
} from '../schema/field-types.ts';
import { addComputedDefault, addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { labelsField } from '../schema/labels-field.ts';
import { assignedMemberField, workspaceCurrencyField } from './shared-fields.ts';

export const ACTIVE_EVENT_STATUSES = ['planned', 'confirmed', 'in_progress'] as const;
export const EVENT_STATUSES = [...ACTIVE_EVENT_STATUSES, 'completed', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const event = defineEntity({
  label: { singular: 'event', plural: 'events' },
  writableBy: 'members',
  fields: {
    name: nameField,
    status: addDefault(defineEnum(EVENT_STATUSES), 'planned'),
    clientContactId: makeOptional(defineLink('contacts')),
    /** When set, quotes and invoices are addressed to this company. */
    clientCompanyId: makeOptional(defineLink('companies')),
    /** The client's spending limit. It is never counted as revenue. */
    budget: addDefault(amountField, 0),
    currency: workspaceCurrencyField,
    timeZone: addComputedDefault(timeZoneField, ({ workspace }) => workspace.timeZone),
    ownerId: assignedMemberField,
    /** The last date, in `timeZone`, on which RSVP links accept answers. */
    rsvpDeadline: makeOptional(dateField),
    mealChoices: labelsField,
    /** While true, every guest is invited to every function; see `isImplicitlyInvited`. */
    invitesEveryone: makeReadOnly(addDefault(booleanField, false)),
    leadId: makeReadOnly(makeOptional(defineLink('leads'))),
    /** The range of the event's days, denormalised so that lists and reports can use an index. */
    firstDay: makeReadOnly(makeOptional(dateField)),
    lastDay: makeReadOnly(makeOptional(dateField)),
  },
  searchFields: ['name'],
});
