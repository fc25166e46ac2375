import { defineEntity } from '../schema/entity.ts';
import {
  defineContainer,
  defineEnum,
  defineLink,
  instantField,
  notesField,
} from '../schema/field-types.ts';
import { addComputedDefault, addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';

const ACTIVITY_TYPES = ['call', 'email', 'meeting', 'note'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const activity = defineEntity({
  label: { singular: 'activity', plural: 'activities' },
  writableBy: 'members',
  fields: {
    leadId: defineContainer('leads'),
    type: addDefault(defineEnum(ACTIVITY_TYPES), 'note'),
    body: notesField,
    at: addComputedDefault(instantField, ({ now }) => now),
    byMemberId: makeReadOnly(
      addComputedDefault(makeOptional(defineLink('members')), ({ memberId }) => memberId),
    ),
  },
});
