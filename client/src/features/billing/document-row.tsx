import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import { formatDocumentTitle } from '@crm/domain/format/documents';
import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import type { DocumentState } from '@crm/domain/rules/document-states';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { DocumentBadge } from './document-badge.tsx';

interface DocumentRowProps {
  entityName: DocumentEntityName;
  record: Pick<BillingDocument, 'id' | 'number' | 'total' | 'currency'>;
  state: DocumentState;
  /** Shown after the total. */
  details?: string | false;
}

export function DocumentRow({ entityName, record, state, details }: DocumentRowProps): ReactNode {
  return (
    <ListRow
      title={formatDocumentTitle(entityName, record)}
      subtitle={joinDetails(formatMoney(record.total, record.currency), details)}
      trailing={<DocumentBadge state={state} />}
      onPress={() => openRecord(entityName, record.id)}
    />
  );
}
