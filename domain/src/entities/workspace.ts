import { defineEntity } from '../schema/entity.ts';
import {
  currencyField,
  defineLink,
  nameField,
  regionField,
  timeZoneField,
} from '../schema/field-types.ts';
import { makeReadOnly } from '../schema/field.ts';

export const workspace = defineEntity({
  label: { singular: 'workspace', plural: 'workspaces' },
  writableBy: 'server',
  fields: {
    name: nameField,
    ownerId: makeReadOnly(defineLink('members')),
    currency: currencyField,
    timeZone: timeZoneField,
    /** The country in which phone numbers without a country code are parsed. */
    region: regionField,
  },
});
