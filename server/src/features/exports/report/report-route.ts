import { sumBy } from '@crm/domain/collections';
import { LEAD_STAGES } from '@crm/domain/entities/lead';
import { EVENT_STATUS_LABELS, LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { buildCashReport } from '@crm/domain/queries/cash-report';
import type { Conversion } from '@crm/domain/queries/conversion';
import type { ProfitTotals } from '@crm/domain/queries/event-profit';
import { buildReport, type Report } from '@crm/domain/queries/report';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../../http/route.ts';
import { reportQuerySchema, resolveReportFilter } from '../../reports/report-route.ts';
import { type Cell, createSheet, type Sheet, toDateCell, toMoneyCells } from '../files/sheet.ts';
import { formatSchema, sendSheets } from '../send-export.ts';
import { listCashSheets } from './cash-sheets.ts';

const PROFIT_HEADERS = ['Currency', 'Revenue', 'Expenses', 'Profit'];
const CONVERSION_HEADERS = ['Won', 'Lost', 'Conversion'];

function toProfitCells({ currency, revenue, expenses, profit }: ProfitTotals): Cell[] {
  return toMoneyCells(currency, revenue, expenses, profit);
}

function toConversionCells({ won, lost, conversionRate }: Conversion): Cell[] {
  return [won, lost, conversionRate === null ? null : { kind: 'percent', ratio: conversionRate }];
}

function createProfitSheet({ events, totals }: Report): Sheet {
  const eventRows = events.map((event): Cell[] => [
    event.name,
    toDateCell(event.date),
    EVENT_STATUS_LABELS[event.status],
    ...toProfitCells(event),
  ]);
  const totalRows = totals.map((total) => ['Total', null, null, ...toProfitCells(total)]);
  return createSheet(
    'Profit per event',
    ['Event', 'Date', 'Status', ...PROFIT_HEADERS],
    [...eventRows, ...totalRows],
  );
}

function listLeadSheets(report: Report): Sheet[] {
  const { stages, conversionRate, conversionBySource, conversionByMember, lostReasons } = report;
  const won = sumBy(conversionBySource, (row) => row.won);
  const lost = sumBy(conversionBySource, (row) => row.lost);
  return [
    createSheet(
      'Leads per stage',
      ['Stage', 'Leads'],
      LEAD_STAGES.map((stage) => [LEAD_STAGE_LABELS[stage], stages[stage]]),
    ),
    createSheet(
      'Conversion by source',
      ['Source', ...CONVERSION_HEADERS],
      [
        ...conversionBySource.map((row) => [row.source ?? 'No source', ...toConversionCells(row)]),
        ['Total', ...toConversionCells({ won, lost, conversionRate })],
      ],
    ),
    createSheet(
      'Conversion by member',
      ['Member', ...CONVERSION_HEADERS],
      conversionByMember.map((row) => [row.displayName, ...toConversionCells(row)]),
    ),
    createSheet(
      'Why leads were lost',
      ['Reason', 'Leads'],
      lostReasons.map(({ reason, count }) => [reason, count]),
    ),
  ];
}

export const reportExportRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/exports/reports',
  summary: 'Export the report of an inclusive date range as a spreadsheet',
  query: v.object({ ...reportQuerySchema.entries, format: formatSchema }),
  responses: { 200: '*/*' },
  async handle(request) {
    const { from, to, format } = request.query;
    const filter = await resolveReportFilter(request);
    const report = await buildReport(request.store.db, filter);
    const cashReport = await buildCashReport(
      request.store.db,
      filter,
      request.services.clock.now(),
    );
    const sheets = [
      createProfitSheet(report),
      ...listLeadSheets(report),
      ...listCashSheets(cashReport),
    ];
    return sendSheets(request, `Report ${from} to ${to}`, format, sheets);
  },
});
