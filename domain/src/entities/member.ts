import { defineEntity } from '../schema/entity.ts';
import {
  booleanField,
  defineEnum,
  emailField,
  idField,
  instantField,
  nameField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';

export const member = defineEntity({
  label: { singular: 'member', plural: 'members' },
  writableBy: 'server',
  fields: {
    displayName: nameField,
    /** The account that signs in as this member; null after removal. */
    authUid: makeReadOnly(makeOptional(idField)),
    email: makeReadOnly(makeOptional(emailField)),
    role: makeReadOnly(defineEnum(['owner', 'member'])),
    /** A removed member's record is kept, so that their name stays on what they did. */
    removedAt: makeReadOnly(makeOptional(instantField)),
    /** Whether the member gets a mail when someone else assigns them a task. */
    isTaskMailEnabled: addDefault(booleanField, true),
  },
  searchFields: ['displayName'],
});
