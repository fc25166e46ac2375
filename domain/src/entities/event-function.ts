import { defineEntity } from '../schema/entity.ts';
import {
  booleanField,
  countField,
  defineContainer,
  nameField,
  timeField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional } from '../schema/field.ts';

export const eventFunction = defineEntity({
  label: { singular: 'function', plural: 'functions' },
  writableBy: 'members',
  fields: {
    eventDayId: defineContainer('event-days'),
    title: nameField,
    /** Local time at the venue, in the event's `timeZone`. */
    startTime: timeField,
    endTime: timeField,
    endsNextDay: addDefault(booleanField, false),
    venue: makeOptional(nameField),
    guestCount: addDefault(countField, 0),
  },
  check: ({ startTime, endTime, endsNextDay }) =>
    !endsNextDay && endTime <= startTime
      ? { endTime: 'The end time must be after the start time.' }
      : null,
});
