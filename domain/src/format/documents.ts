import type { DocumentEntityName } from '../entities/billing-document.ts';
import type { DocumentState } from '../rules/document-states.ts';

export const DOCUMENT_STATE_LABELS: Record<DocumentState, string> = {
  draft: 'Draft',
  issued: 'Awaiting answer',
  accepted: 'Accepted',
  declined: 'Declined',
  replaced: 'Replaced',
  expired: 'Expired',
  due: 'Due',
  part_paid: 'Part paid',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void',
};

export const DOCUMENT_STATE_TONES = {
  draft: 'neutral',
  issued: 'info',
  accepted: 'success',
  declined: 'danger',
  replaced: 'warning',
  expired: 'warning',
  due: 'info',
  part_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'warning',
} as const satisfies Record<DocumentState, string>;

const NAMING = {
  quotes: { noun: 'Quote', numberPrefix: 'Q' },
  invoices: { noun: 'Invoice', numberPrefix: 'INV' },
};

/** Gives "INV-0042". */
export function formatDocumentNumber(entityName: DocumentEntityName, counter: number): string {
  return `${NAMING[entityName].numberPrefix}-${String(counter).padStart(4, '0')}`;
}

/** Gives "Invoice INV-0042", or "Draft invoice". */
export function formatDocumentTitle(
  entityName: DocumentEntityName,
  { number }: { number: string | null },
): string {
  const { noun } = NAMING[entityName];
  return number === null ? `Draft ${noun.toLowerCase()}` : `${noun} ${number}`;
}
