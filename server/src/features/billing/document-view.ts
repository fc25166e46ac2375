import type { BillingDocument } from '@crm/domain/queries/document-context';
import { buildDocumentView, type DocumentView } from '@crm/domain/queries/document-view';
import { getZonedDate } from '@crm/domain/rules/time-zone';
import type { Store } from '../../database/store.ts';
import { formatLongDate, formatLongInstant } from '../../format/format-date.ts';
import type { Services } from '../../services.ts';

/** Amounts are written as in the workspace's country, whoever reads them. */
export async function loadDocumentView(
  { clock }: Pick<Services, 'clock'>,
  store: Store,
  document: BillingDocument,
): Promise<DocumentView> {
  const workspace = await store.getWorkspace();
  const { region, timeZone } = workspace;
  return buildDocumentView(store.db, document, {
    workspace,
    today: getZonedDate(clock.now().toISOString(), timeZone),
    locale: `en-${region}`,
    formatDate: formatLongDate,
    formatInstant: (instant) => formatLongInstant(instant, timeZone),
  });
}
