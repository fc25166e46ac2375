import { formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { formatExactMoney, formatMoney } from '@crm/domain/format/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AmountText } from '../../ui/amount-text.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { ProfitTiles } from '../events/profit-tiles.tsx';
import { createExportAction } from '../exports/export-actions.ts';
import { HeadCountNote } from './head-count-note.tsx';

type ServiceLine = RecordOf<'event-services'> & { vendorName: string | null };

function listServiceLines(db: Reader, eventId: string, limit: number): Promise<ServiceLine[]> {
  return db
    .selectFrom('event-services as line')
    .leftJoin('vendors', 'vendors.id', 'line.vendorId')
    .selectAll('line')
    .select('vendors.name as vendorName')
    .where('line.eventId', '=', eventId)
    .orderBy('line.createdAt')
    .orderBy('line.id')
    .limit(limit)
    .execute();
}

function formatVendor({ vendorName, vendorCost }: ServiceLine, currency: string): string | null {
  if (vendorName === null || vendorCost === null) return vendorName;
  return `${vendorName}, costs ${formatMoney(vendorCost, currency)}`;
}

function ServiceLines({ event }: EventTabProps): ReactNode {
  const { id: eventId, currency } = event;
  const lines = usePagedQuery(listServiceLines, eventId);
  const openLine = (line: ServiceLine): void => openEditForm('event-services', line.id);
  const columns: TableColumn<ServiceLine>[] = [
    { title: 'Service', flex: 3, renderCell: (line) => line.name },
    { title: 'Vendor', flex: 3, renderCell: (line) => formatVendor(line, currency) },
    { title: 'Quantity', isNumeric: true, renderCell: (line) => formatNumber(line.qty) },
    {
      title: 'Price',
      flex: 1.5,
      isNumeric: true,
      renderCell: (line) => formatExactMoney(line.price, currency),
    },
    {
      title: 'Total',
      flex: 1.5,
      isNumeric: true,
      renderCell: (line) => formatExactMoney(line.total, currency),
    },
  ];

  return (
    <RecordList
      {...lines}
      header={lines.rows?.length !== 0 && <ProfitTiles event={event} />}
      renderRow={(line) => (
        <ListRow
          title={line.name}
          subtitle={joinDetails(
            `${formatNumber(line.qty)} × ${formatMoney(line.price, currency)}`,
            formatVendor(line, currency),
          )}
          trailing={<AmountText amount={line.total} currency={currency} />}
          onPress={() => openLine(line)}
        />
      )}
      renderRowFooter={(line) => line.headCountFunctionId && <HeadCountNote line={line} />}
      table={{ columns, onRowPress: openLine }}
      emptyState={
        <EmptyState
          icon={Tag}
          title="No services yet"
          message="List what the client pays for, and which vendor provides it. The total is this event's revenue."
          actions={[createAddAction('Add the first service', 'event-services', { eventId })]}
        />
      }
    />
  );
}

export const serviceLinesTab: EventTab = {
  key: 'services',
  label: 'Vendors & Services',
  Content: ServiceLines,
  getActions: (event, client) => ({
    primaryAction: createAddAction('Add service', 'event-services', { eventId: event.id }),
    menuActions: [
      createExportAction(client, {
        entityName: 'event-services',
        event,
        listRows: (db, limit) => listServiceLines(db, event.id, limit),
      }),
    ],
  }),
};
