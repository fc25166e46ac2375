import { DOCUMENT_STATE_LABELS, DOCUMENT_STATE_TONES } from '@crm/domain/format/documents';
import type { DocumentState } from '@crm/domain/rules/document-states';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';

export function DocumentBadge({ state }: { state: DocumentState }): ReactNode {
  return <Badge label={DOCUMENT_STATE_LABELS[state]} tone={DOCUMENT_STATE_TONES[state]} />;
}
