import { defineEntity } from '../schema/entity.ts';
import { defineContainer, nameField } from '../schema/field-types.ts';

/** Guests who answer together, usually a household. Two parties may share a name. */
export const party = defineEntity({
  label: { singular: 'party', plural: 'parties' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    name: nameField,
  },
  searchFields: ['name'],
});
