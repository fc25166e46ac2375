/** For the names that `toLabel` does not turn into a planner's words. */
const LABEL_BY_FIELD_NAME: Partial<Record<string, string>> = {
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

export function getFieldLabel(fieldName: string): string {
  return (
    LABEL_BY_FIELD_NAME[fieldName] ?? toLabel(fieldName.replace(/^is(?=[A-Z])|(Id|At|On)$/g, ''))
  );
}
