import { defineEntity } from '../schema/entity.ts';
import { dateField, defineContainer } from '../schema/field-types.ts';

export const MAX_DAYS_PER_REQUEST = 366;

export const eventDay = defineEntity({
  label: { singular: 'day', plural: 'days' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    date: dateField,
  },
});
