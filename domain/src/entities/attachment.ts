import { MAX_ATTACHMENT_BYTES } from '../rules/attachment-files.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  defineEnum,
  defineInteger,
  defineLink,
  defineParent,
  nameField,
} from '../schema/field-types.ts';
import { addComputedDefault, makeImmutable, makeOptional, makeReadOnly } from '../schema/field.ts';

/** One line here gives an entity attachments, with their validation and cascaded deletion. */
export const ENTITY_BY_PARENT_TYPE = {
  lead: 'leads',
  task: 'tasks',
  event: 'events',
  expense: 'expenses',
  payment: 'payments',
  workspace: 'workspaces',
} as const;

export type AttachmentParentType = keyof typeof ENTITY_BY_PARENT_TYPE;

export interface AttachmentParent {
  parentType: AttachmentParentType;
  parentId: string;
}

export const attachment = defineEntity({
  label: { singular: 'attachment', plural: 'attachments' },
  writableBy: 'members',
  fields: {
    parentType: makeImmutable(
      defineEnum(Object.keys(ENTITY_BY_PARENT_TYPE) as AttachmentParentType[]),
    ),
    parentId: makeImmutable(defineParent(ENTITY_BY_PARENT_TYPE)),
    fileName: nameField,
    mimeType: makeImmutable(nameField),
    sizeBytes: makeImmutable(defineInteger(1, MAX_ATTACHMENT_BYTES)),
    blobKey: makeImmutable(nameField),
    uploadedBy: makeReadOnly(
      addComputedDefault(makeOptional(defineLink('members')), ({ memberId }) => memberId),
    ),
  },
});
