import { IMPORT_FIELD_LABELS } from '@crm/domain/api/imports';
import type { EntityName } from '@crm/domain/schema/registry';

type Labels = Partial<Record<string, string>>;

const IMPORT_LABELS_BY_ENTITY: Partial<Record<EntityName, Labels>> = IMPORT_FIELD_LABELS;

/** For the names that `toLabel` does not turn into a planner's words. */
const HEADER_BY_FIELD_NAME: Labels = {
  at: 'Date',
  body: 'Text',
  byMemberId: 'By',
  clientContactId: 'Client',
  durationMinutes: 'Duration (minutes)',
  email: 'E-mail',
  isTaskMailEnabled: 'E-mail about tasks',
  mimeType: 'File type',
  parentType: 'Belongs to',
  plusOneOfId: 'Plus-one of',
  qty: 'Quantity',
  reminderMinutes: 'Reminder (minutes before)',
  sizeBytes: 'Size (bytes)',
  taxRate: 'Tax rate (%)',
};

/** Gives "In progress" for `in_progress`, and "Guest count" for `guestCount`. */
export function toLabel(identifier: string): string {
  const words = identifier
    .split(/_|(?=[A-Z])/)
    .join(' ')
    .toLowerCase()
    .replace('rsvp', 'RSVP');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** An importable field takes the importer's label, so that the file imports again. */
export function getFieldHeader(entityName: EntityName, fieldName: string): string {
  return (
    IMPORT_LABELS_BY_ENTITY[entityName]?.[fieldName] ??
    HEADER_BY_FIELD_NAME[fieldName] ??
    toLabel(fieldName.replace(/^is(?=[A-Z])|(Id|At|On)$/g, ''))
  );
}
