import { defineEntity } from '../schema/entity.ts';
import { defineEnum, defineParent, instantField, nameField } from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { assignedMemberField, reminderMinutesField } from './shared-fields.ts';

export const TASK_PARENT_ENTITIES = { lead: 'leads', event: 'events' } as const;

export const task = defineEntity({
  label: { singular: 'task', plural: 'tasks' },
  writableBy: 'members',
  fields: {
    title: nameField,
    parentType: defineEnum(['lead', 'event']),
    parentId: defineParent(TASK_PARENT_ENTITIES),
    dueAt: makeOptional(instantField),
    reminderMinutes: reminderMinutesField,
    assigneeId: assignedMemberField,
    status: addDefault(defineEnum(['open', 'done']), 'open'),
    completedAt: makeReadOnly(makeOptional(instantField)),
  },
  searchFields: ['title'],
  derive: ({ status, completedAt }, _previous, { now }) => ({
    completedAt: status === 'done' ? (completedAt ?? now) : null,
  }),
  check: ({ dueAt, reminderMinutes }) =>
    reminderMinutes !== null && dueAt === null
      ? { reminderMinutes: 'A reminder needs a due date and time.' }
      : null,
});
