import type { CashReport } from '@crm/domain/queries/cash-report';
import { createSheet, type Sheet, toDateCell, toMoneyCells } from '../files/sheet.ts';

export function listCashSheets({ months, retained, receivables, payables }: CashReport): Sheet[] {
  return [
    createSheet(
      'Cash by month',
      ['Month', 'Currency', 'Received', 'Paid out', 'Net'],
      months.map((row) => [
        row.month,
        ...toMoneyCells(row.currency, row.received, row.paid, row.net),
      ]),
    ),
    createSheet(
      'Kept from cancelled events',
      ['Event', 'Currency', 'Kept, without tax'],
      retained.map((row) => [row.eventName, ...toMoneyCells(row.currency, row.amount)]),
    ),
    createSheet(
      'Still to collect',
      ['Client', 'Event', 'Currency', 'To collect', 'Overdue'],
      receivables.map((row) => [
        row.clientName,
        row.eventName,
        ...toMoneyCells(row.currency, row.toCollect, row.overdue),
      ]),
    ),
    createSheet(
      'Still to pay',
      ['Vendor', 'Event', 'Due on', 'Currency', 'Owed'],
      payables.map((row) => [
        row.vendorName,
        row.eventName,
        toDateCell(row.dueOn),
        ...toMoneyCells(row.currency, row.owed),
      ]),
    ),
  ];
}
