import { defineEntity } from '../schema/entity.ts';
import {
  defineEnum,
  defineInteger,
  defineLink,
  defineParent,
  nameField,
} from '../schema/field-types.ts';
import { addComputedDefault, makeImmutable, makeOptional, makeReadOnly } from '../schema/field.ts';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

export const attachment = defineEntity({
  label: { singular: 'attachment', plural: 'attachments' },
  writableBy: 'members',
  fields: {
    parentType: makeImmutable(defineEnum(['lead', 'task', 'event', 'expense'])),
    parentId: makeImmutable(
      defineParent({ lead: 'leads', task: 'tasks', event: 'events', expense: 'expenses' }),
    ),
    fileName: nameField,
    mimeType: makeImmutable(nameField),
    sizeBytes: makeImmutable(defineInteger(1, MAX_ATTACHMENT_BYTES)),
    blobKey: makeImmutable(nameField),
    uploadedBy: makeReadOnly(
      addComputedDefault(makeOptional(defineLink('members')), ({ memberId }) => memberId),
    ),
  },
});
