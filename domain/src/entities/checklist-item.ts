import { defineEntity } from '../schema/entity.ts';
import { booleanField, countField, defineContainer, nameField } from '../schema/field-types.ts';
import { addDefault } from '../schema/field.ts';

export const checklistItem = defineEntity({
  label: { singular: 'checklist item', plural: 'checklist items' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    text: nameField,
    done: addDefault(booleanField, false),
    /** When omitted on create, the server appends the item. */
    order: addDefault(countField, 0),
  },
});
