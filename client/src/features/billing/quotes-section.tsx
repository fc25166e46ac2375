import { getQuoteState } from '@crm/domain/rules/document-states';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import { DocumentRow } from './document-row.tsx';

type QuoteParent = { leadId: string } | { eventId: string };

/** Newest first. */
function listQuotes(db: Reader, parent: QuoteParent, limit: number): Promise<RecordOf<'quotes'>[]> {
  return db
    .selectFrom('quotes')
    .selectAll()
    .where((eb) => eb.and(parent))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function QuotesSection({ parent }: { parent: QuoteParent }): ReactNode {
  const today = useWorkspaceToday();
  return (
    <ListSection
      title="Quotes"
      action={{ ...createAddAction('Add', 'quotes', parent), icon: undefined }}
      listRows={listQuotes}
      filter={parent}
      renderRow={(quote) => (
        <DocumentRow
          entityName="quotes"
          record={quote}
          state={getQuoteState(quote, today)}
          details={quote.version > 1 && `Version ${quote.version}`}
        />
      )}
      emptyMessage="No quotes yet. Once your client accepts one, its lines become the event’s services."
    />
  );
}
