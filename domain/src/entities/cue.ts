import { MINUTES_PER_DAY } from '../rules/durations.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  booleanField,
  defineContainer,
  defineInteger,
  defineLink,
  nameField,
  notesField,
  timeField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional } from '../schema/field.ts';

export const cue = defineEntity({
  label: { singular: 'cue', plural: 'cues' },
  writableBy: 'members',
  fields: {
    functionId: defineContainer('functions'),
    title: nameField,
    /** Local time at the venue. It may lie outside the function's hours, as set-up does. */
    startTime: timeField,
    /** When omitted on create, the server infers it with `inferStartsNextDay`. */
    startsNextDay: addDefault(booleanField, false),
    /** Without it, a cue lasts until the function's next one. */
    durationMinutes: makeOptional(defineInteger(1, MINUTES_PER_DAY)),
    assigneeId: makeOptional(defineLink('members')),
    vendorId: makeOptional(defineLink('vendors')),
    /** For the team only: links and PDFs leave it out. */
    notes: makeOptional(notesField),
  },
});
