import { joinDetails } from '@crm/domain/format/labels';
import { formatExactMoney, formatMoney } from '@crm/domain/format/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AmountText } from '../../ui/amount-text.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { ProfitTiles } from '../events/profit-tiles.tsx';
import { createExportAction } from '../exports/export-actions.ts';
import { createReceiptsExportAction } from '../exports/export-archives.tsx';
import { ReceiptStatus } from './receipt-status.tsx';

type Expense = RecordOf<'expenses'> & { vendorName: string | null; receiptCount: number | null };

function listExpenses(db: Reader, eventId: string, limit: number): Promise<Expense[]> {
  return db
    .selectFrom('expenses')
    .leftJoin('vendors', 'vendors.id', 'expenses.vendorId')
    .selectAll('expenses')
    .select('vendors.name as vendorName')
    .select((eb) =>
      eb
        .selectFrom('attachments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('attachments.parentId', '=', 'expenses.id')
        .as('receiptCount'),
    )
    .where('expenses.eventId', '=', eventId)
    .orderBy('expenses.paidAt', 'desc')
    .orderBy('expenses.createdAt', 'desc')
    .limit(limit)
    .execute();
}

function formatOriginalAmount({ originalAmount, originalCurrency }: Expense): string | null {
  if (originalAmount === null || originalCurrency === null) return null;
  return `Paid as ${formatMoney(originalAmount, originalCurrency)}`;
}

function Expenses({ event }: EventTabProps): ReactNode {
  const { id: eventId, currency } = event;
  const expenses = usePagedQuery(listExpenses, eventId);
  const openExpense = (expense: Expense): void => openEditForm('expenses', expense.id);
  const columns: TableColumn<Expense>[] = [
    {
      title: 'Description',
      flex: 3,
      renderCell: (expense) => joinDetails(expense.description, formatOriginalAmount(expense)),
    },
    { title: 'Vendor', flex: 2, renderCell: (expense) => expense.vendorName },
    { title: 'Paid on', renderCell: (expense) => formatDate(expense.paidAt) },
    { title: 'Receipts', renderCell: (expense) => <ReceiptStatus record={expense} /> },
    {
      title: 'Amount',
      flex: 1.5,
      isNumeric: true,
      renderCell: (expense) => formatExactMoney(expense.amount, currency),
    },
  ];

  return (
    <RecordList
      {...expenses}
      header={expenses.rows?.length !== 0 && <ProfitTiles event={event} />}
      renderRow={(expense) => (
        <ListRow
          title={expense.description}
          subtitle={joinDetails(
            formatDate(expense.paidAt),
            expense.vendorName,
            formatOriginalAmount(expense),
          )}
          trailing={
            <>
              <ReceiptStatus record={expense} />
              <AmountText amount={expense.amount} currency={currency} />
            </>
          }
          onPress={() => openExpense(expense)}
        />
      )}
      table={{ columns, onRowPress: openExpense }}
      emptyState={
        <EmptyState
          icon={Receipt}
          title="No expenses yet"
          message="Log what you pay out for this event, to see its real profit."
          actions={[createAddAction('Log the first expense', 'expenses', { eventId })]}
        />
      }
    />
  );
}

export const expensesTab: EventTab = {
  key: 'expenses',
  label: 'Expenses',
  Content: Expenses,
  hasOwnCounts: true,
  getActions: (event, client) => ({
    primaryAction: createAddAction('Add expense', 'expenses', { eventId: event.id }),
    menuActions: [
      createExportAction(client, {
        entityName: 'expenses',
        event,
        listRows: (db, limit) => listExpenses(db, event.id, limit),
      }),
      createReceiptsExportAction(client, event),
    ],
  }),
};
